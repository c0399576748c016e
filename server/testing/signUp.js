import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { startSession } from '../auth/sessions.js';
import { createUser, findUser, presentUser } from '../me/users.js';

/** Another device of an account. `call('POST', '/sync', body)` gives Fastify's inject answer. */
export async function signInAgain(app, userId) {
  const token = await startSession(app.db, userId, app.now());
  const headers = { authorization: `Bearer ${token}` };
  return {
    id: userId,
    user: presentUser(await findUser(app.db, userId), app.now()),
    token,
    headers,
    call: (method, url, payload, extraHeaders) =>
      app.inject({ method, url, payload, headers: { ...headers, ...extraHeaders } }),
  };
}

/** A new signed-in account. `{ plan: 'pro' }` makes a subscriber; any `user` column can be set. */
export async function signUp(app, { email = `${randomUUID()}@example.com`, ...columns } = {}) {
  const { id } = await createUser(app.db, app.now(), { email });
  const subscribed = columns.plan && columns.plan !== 'free';
  const planExpiresAt = subscribed ? addDays(app.now(), 30).toISOString() : null;
  await app.db
    .updateTable('user')
    .set({ planExpiresAt, ...columns })
    .where('id', '=', id)
    .execute();
  return signInAgain(app, id);
}
