import { hash } from '../auth/hash.js';

export const MAX_DEVICES = 20;

/** A token belongs to whoever registered it last, and a user keeps their newest few. */
export async function registerDevice(db, userId, { token, platform }, now) {
  const fields = { userId, platform, registeredAt: now.toISOString() };
  await db
    .insertInto('deviceToken')
    .values({ token: hash(token), ...fields })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(fields))
    .execute();
  const newest = db
    .selectFrom('deviceToken')
    .select('token')
    .where('userId', '=', userId)
    .orderBy('registeredAt', 'desc')
    .limit(MAX_DEVICES);
  await db
    .deleteFrom('deviceToken')
    .where('userId', '=', userId)
    .where('token', 'not in', newest)
    .execute();
}
