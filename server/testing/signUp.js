import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { startSession } from '../auth/sessions.js';
import { createUser, findUser, presentUser } from '../me/users.js';

/** Another device of an account: `{id, user, token}` and the test server's calls, signed in. */
export async function signInAgain(server, userId) {
  const { app } = server;
  const token = await startSession(app.db, userId, app.now());
  const withoutBody = (method) => (path, options) => server[method](path, { token, ...options });
  const withBody = (method) => (path, body, options) =>
    server[method](path, body, { token, ...options });
  return {
    id: userId,
    user: presentUser(app, await findUser(app.db, userId)),
    token,
    get: withoutBody('get'),
    delete: withoutBody('delete'),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
  };
}

/** A new signed-in account. `{ plan: 'pro' }` makes a subscriber; any `user` column can be set. */
export async function signUp(server, { email = `${randomUUID()}@example.com`, ...columns } = {}) {
  const { db, now } = server.app;
  const { id } = await createUser(db, now(), { email });
  const subscribed = columns.plan && columns.plan !== 'free';
  const planExpiresAt = subscribed ? addDays(now(), 30).toISOString() : null;
  await db
    .updateTable('user')
    .set({ planExpiresAt, ...columns })
    .where('id', '=', id)
    .execute();
  return signInAgain(server, id);
}
