import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  codeSentSchema,
  emailAndCodeSchema,
  emailSchema,
  guestOverflowSchema,
  guestStashSchema,
  signedInSchema,
} from '../../core/accounts/schemas.js';
import { createUser, findUser, newUsername, presentUser } from '../me/users.js';
import { redeemEmailCode, sendEmailCode } from './emailCodes.js';
import { guestOverflow } from './guestUpgrade.js';
import {
  beginRegistration,
  beginSignIn,
  ceremonyOptionsSchema,
  checkRegistration,
  checkSignIn,
  credentialSchema,
  savePasskey,
  takeCeremony,
} from './passkeys.js';
import { bearerOf, endSession, startSession } from './sessions.js';

const config = { public: true };

export default async function authRoutes(app) {
  const signIn = async (user) => ({
    token: await startSession(app.db, user.id, app.now()),
    user: presentUser(app, user),
  });

  app.post(
    '/auth/email-code',
    {
      config,
      schema: {
        summary: 'Mail a sign-in code',
        body: emailSchema,
        response: { 202: codeSentSchema },
      },
    },
    async (request, reply) => {
      await sendEmailCode(app, request);
      return reply.code(202).send({ printed: !app.config.auth.smtpUrl });
    }
  );

  app.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Sign in with a mailed code, creating the account if it is new',
        body: emailAndCodeSchema,
        response: { 200: signedInSchema },
      },
    },
    async (request) => {
      await redeemEmailCode(app, request);
      return signIn(await createUser(app.db, app.now(), { email: request.body.email }));
    }
  );

  app.post(
    '/auth/passkey/options',
    {
      config,
      schema: {
        summary: 'WebAuthn options, to create an account or to sign in',
        body: z.object({ purpose: z.enum(['create', 'sign-in']) }),
        response: { 200: ceremonyOptionsSchema },
      },
    },
    (request) =>
      request.body.purpose === 'create'
        ? beginRegistration(app, request, 'create', { id: randomUUID(), username: newUsername() })
        : beginSignIn(app, request)
  );

  app.post(
    '/auth/passkey',
    {
      config,
      schema: {
        summary: 'Answer those options with a passkey',
        body: credentialSchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body: { credential } }) => {
      const ceremony = await takeCeremony(app, credential, ['create', 'sign-in']);
      if (ceremony.purpose === 'sign-in') {
        return signIn(await findUser(app.db, await checkSignIn(app, credential, ceremony)));
      }
      const passkey = await checkRegistration(app, credential, ceremony);
      const user = await app.db.transaction().execute(async (trx) => {
        const { userId: id, username } = ceremony;
        const created = await createUser(trx, app.now(), { id, username });
        await savePasskey(trx, passkey);
        return created;
      });
      return signIn(user);
    }
  );

  app.post(
    '/auth/guest-upgrade',
    {
      schema: {
        summary: 'How much of what a guest is about to upload is over the plan',
        body: guestStashSchema,
        response: { 200: guestOverflowSchema },
      },
    },
    (request) => guestOverflow(app, request.user, request.body)
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke this token', response: { 200: z.object() } } },
    async (request) => {
      await endSession(app.db, bearerOf(request));
      return {};
    }
  );
}
