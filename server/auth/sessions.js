import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { builtOnce } from '../db/builtOnce.js';
import { readUser } from '../me/users.js';
import { hash } from './hash.js';
import { refusal } from './messages.js';

// Some people plan for one convention a year, and should still be signed in for the next.
const IDLE_DAYS = 400;
const RENEW_EVERY_DAYS = 30;

export const bearerOf = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

export async function startSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('session')
    .values({ tokenHash: hash(token), userId, expiresAt: addDays(now, IDLE_DAYS).toISOString() })
    .execute();
  return token;
}

const findSession = builtOnce((db, tokenHash, now) =>
  db
    .selectFrom('session')
    .innerJoin('user', 'user.id', 'session.userId')
    .selectAll('user')
    .select('session.expiresAt')
    .where('session.tokenHash', '=', tokenHash)
    .where('session.expiresAt', '>', now)
);

export async function userOfSession(db, token, now) {
  const tokenHash = hash(token);
  const [found] = await findSession(db, tokenHash, now.toISOString());
  if (!found) return null;

  const { expiresAt, ...row } = found;
  if (new Date(expiresAt) < addDays(now, IDLE_DAYS - RENEW_EVERY_DAYS)) {
    await db
      .updateTable('session')
      .set({ expiresAt: addDays(now, IDLE_DAYS).toISOString() })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return readUser(row);
}

/** For a request that has waited, since its token may have been revoked meanwhile. */
export async function requireStillSignedIn(app, request) {
  const user = await userOfSession(app.db, bearerOf(request), app.now());
  if (!user) throw refusal(401, 'signed_out');
}

export const endSession = (db, token) =>
  db.deleteFrom('session').where('tokenHash', '=', hash(token)).execute();
