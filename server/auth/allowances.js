import { normalizeIP } from '@fastify/rate-limit';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { hash } from './hash.js';
import { refusal } from './messages.js';

// A whole convention hall can share one IP address, so a client gets far more than a mailbox.
export const ALLOWANCES = {
  codesForAddress: { max: 6, minutes: 15 },
  codesForAddressDaily: { max: 24, minutes: 24 * 60 },
  codesFromClient: { max: 600, minutes: 15 },
  guessesFromClient: { max: 2000, minutes: 15 },
  passkeysFromClient: { max: 1200, minutes: 15 },
  receiptsFromUser: { max: 30, minutes: 15 },
};

export const clientOf = (request) => normalizeIP(request.ip);

const keyOf = (name, subject) => hash(`${name} ${subject}`);

/** Counts one use in the database, so that the limit holds across processes and restarts. */
export async function spendAllowance(app, name, subject) {
  const { max, minutes } = ALLOWANCES[name];
  const now = app.now();
  const freshEnd = addMinutes(now, minutes).toISOString();
  const ifLapsed = (eb, value) =>
    eb.case().when('allowance.expiresAt', '<=', now.toISOString()).then(value);

  const { used, expiresAt } = await app.db
    .insertInto('allowance')
    .values({ keyHash: keyOf(name, subject), used: 1, expiresAt: freshEnd })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet((eb) => ({
        used: ifLapsed(eb, 1)
          .else(eb('allowance.used', '+', 1))
          .end(),
        expiresAt: ifLapsed(eb, freshEnd).else(eb.ref('allowance.expiresAt')).end(),
      }))
    )
    .returning(['used', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (used > max) {
    const count = differenceInMinutes(expiresAt, now, { roundingMethod: 'ceil' });
    const headers = { 'retry-after': count * 60 };
    throw refusal(429, 'too_many_tries', { count }, { headers });
  }
}

export const refundAllowance = (app, name, subject) =>
  app.db
    .updateTable('allowance')
    .set((eb) => ({ used: eb('used', '-', 1) }))
    .where('keyHash', '=', keyOf(name, subject))
    .execute();
