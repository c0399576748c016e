import { z } from 'zod';
import { emailAndCodeSchema, passkeyListSchema, userSchema } from '../../core/accounts/schemas.js';
import { id } from '../../core/records/fields.js';
import { redeemEmailCode } from '../auth/emailCodes.js';
import { refusal } from '../auth/messages.js';
import {
  beginRegistration,
  ceremonyOptionsSchema,
  checkRegistration,
  credentialSchema,
  savePasskey,
  takeCeremony,
} from '../auth/passkeys.js';
import { sendNotice } from '../sync/notices.js';
import { findUser, findUserByEmail, lockUser, presentUser } from './users.js';

const MAX_PASSKEYS = 20;
const userAnswer = { 200: userSchema };
const listAnswer = { 200: passkeyListSchema };

const passkeysOf = (db, userId) =>
  db.selectFrom('passkey').selectAll().where('userId', '=', userId).orderBy('createdAt').execute();

const setEmail = (trx, userId, email) =>
  trx.updateTable('user').set({ email }).where('id', '=', userId).execute();

/** The email address and the passkeys that an account signs in with. */
export async function waysInRoutes(app) {
  // Under the user's lock, so that two devices cannot each remove one of the last two.
  const changeWaysIn = (userId, change) =>
    app.db.transaction().execute(async (trx) => {
      await lockUser(trx, userId);
      await change(trx);
      const user = await findUser(trx, userId);
      const passkeys = await passkeysOf(trx, userId);
      if (!user.email && passkeys.length === 0) throw refusal(409, 'last_way_in');
      if (passkeys.length > MAX_PASSKEYS) {
        throw refusal(409, 'too_many_passkeys', { max: MAX_PASSKEYS });
      }
      await sendNotice(trx, [userId], { type: 'stale', topics: ['me', 'passkeys'] });
      return { user: presentUser(app, user), passkeys };
    });

  app.put(
    '/me/email',
    {
      schema: {
        summary: 'Add or change the email address, with a code mailed to it',
        body: emailAndCodeSchema,
        response: userAnswer,
      },
    },
    async (request) => {
      await redeemEmailCode(app, request);
      const { user } = await changeWaysIn(request.user.id, async (trx) => {
        const holder = await findUserByEmail(trx, request.body.email);
        if (holder && holder.id !== request.user.id) throw refusal(409, 'email_taken');
        await setEmail(trx, request.user.id, request.body.email);
      });
      return user;
    }
  );

  app.delete(
    '/me/email',
    { schema: { summary: 'Remove the email address', response: userAnswer } },
    async ({ user }) => (await changeWaysIn(user.id, (trx) => setEmail(trx, user.id, null))).user
  );

  app.get(
    '/me/passkeys',
    { schema: { summary: 'The account’s passkeys', response: listAnswer } },
    async ({ user }) => ({ passkeys: await passkeysOf(app.db, user.id) })
  );

  app.post(
    '/me/passkeys/options',
    {
      schema: {
        summary: 'WebAuthn options, to add a passkey',
        response: { 200: ceremonyOptionsSchema },
      },
    },
    (request) => beginRegistration(app, request, 'add', request.user)
  );

  app.post(
    '/me/passkeys',
    { schema: { summary: 'Add a passkey', body: credentialSchema, response: listAnswer } },
    async ({ user, body: { credential } }) => {
      const ceremony = await takeCeremony(app, credential, ['add']);
      if (ceremony.userId !== user.id) throw refusal(400, 'passkey_refused');
      const passkey = await checkRegistration(app, credential, ceremony);
      return changeWaysIn(user.id, (trx) => savePasskey(trx, passkey));
    }
  );

  app.delete(
    '/me/passkeys/:id',
    { schema: { summary: 'Remove a passkey', params: z.object({ id }), response: listAnswer } },
    ({ user, params }) =>
      changeWaysIn(user.id, async (trx) => {
        const { numDeletedRows } = await trx
          .deleteFrom('passkey')
          .where('id', '=', params.id)
          .where('userId', '=', user.id)
          .executeTakeFirst();
        if (!numDeletedRows) throw refusal(404, 'passkey_missing');
      })
  );
}
