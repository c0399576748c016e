import { userSchema } from '../../core/accounts/schemas.js';
import { presentUser } from './users.js';
import { waysInRoutes } from './waysIn.js';

const response = { 200: userSchema };

export default async function meRoutes(app) {
  await app.register(waysInRoutes);

  app.get('/me', { schema: { summary: 'The signed-in user', response } }, async (request) =>
    presentUser(app, request.user)
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account with its records and files', response } },
    async (request) => {
      const userId = request.user.id;
      await app.db.transaction().execute(async (trx) => {
        await app.lifecycle.emitSerial('accountDeleting', { trx, userId });
        await trx.deleteFrom('user').where('id', '=', userId).execute();
      });
      return presentUser(app, request.user);
    }
  );
}
