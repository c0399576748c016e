import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { CODE_LENGTH, CODE_MINUTES } from '../../core/accounts/schemas.js';
import { clientOf, refundAllowance, spendAllowance } from './allowances.js';
import { hash } from './hash.js';
import { refusal } from './messages.js';

export const MAX_GUESSES = 5;
const ADDRESS_ALLOWANCES = ['codesForAddress', 'codesForAddressDaily'];

const hashCode = (email, code) => hash(`${email} ${code}`);

/** Mails a new code, which replaces the address's last one. */
export async function sendEmailCode(app, request) {
  const { email } = request.body;
  await spendAllowance(app, 'codesFromClient', clientOf(request));
  for (const name of ADDRESS_ALLOWANCES) await spendAllowance(app, name, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await app.mailer.sendCode(email, code);
  } catch (error) {
    // Retrying through a mail outage must not lock the address out.
    for (const name of ADDRESS_ALLOWANCES) await refundAllowance(app, name, email);
    throw error;
  }

  const fresh = {
    codeHash: hashCode(email, code),
    guesses: 0,
    expiresAt: addMinutes(app.now(), CODE_MINUTES).toISOString(),
  };
  await app.db
    .insertInto('emailCode')
    .values({ addressHash: hash(email), ...fresh })
    .onConflict((conflict) => conflict.column('addressHash').doUpdateSet(fresh))
    .execute();
}

/** Uses up the code, or refuses. A guess is counted before it is compared, so races gain nothing. */
export async function redeemEmailCode(app, request) {
  const { email, code } = request.body;
  await spendAllowance(app, 'guessesFromClient', clientOf(request));

  const waiting = await app.db
    .updateTable('emailCode')
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where('addressHash', '=', hash(email))
    .where('guesses', '<', MAX_GUESSES)
    .where('expiresAt', '>', app.now().toISOString())
    .returning('guesses')
    .executeTakeFirst();
  if (!waiting) throw refusal(400, 'spent_code');

  const { numDeletedRows } = await app.db
    .deleteFrom('emailCode')
    .where('addressHash', '=', hash(email))
    .where('codeHash', '=', hashCode(email, code))
    .executeTakeFirst();
  if (!numDeletedRows) {
    throw refusal(400, waiting.guesses < MAX_GUESSES ? 'wrong_code' : 'spent_code');
  }
}
