import { z } from 'zod';
import { emailAndCodeSchema, emailSchema, signedInSchema } from '../../core/accounts/schemas.js';
import { createUser, presentUser } from '../me/users.js';
import { redeemEmailCode, sendEmailCode } from './emailCodes.js';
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
      schema: { summary: 'Mail a sign-in code', body: emailSchema, response: { 202: z.object() } },
    },
    async (request, reply) => {
      await sendEmailCode(app, request);
      return reply.code(202).send({});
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
    '/auth/sign-out',
    { schema: { summary: 'Revoke this token', response: { 200: z.object() } } },
    async (request) => {
      await endSession(app.db, bearerOf(request));
      return {};
    }
  );
}
