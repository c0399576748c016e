import { randomUUID } from 'node:crypto';
import { inChunks } from '../db/inChunks.js';
import { pairOf } from '../friends/queries.js';

export const insertMany = (db, table, rows) =>
  inChunks(rows, (some) => db.insertInto(table).values(some).execute());

/** Many accounts at once, as strangers or as one user's friends. Returns their ids. */
export async function seedPeople(db, count, { friendOf } = {}) {
  const createdAt = new Date().toISOString();
  const ids = Array.from({ length: count }, () => randomUUID());
  const userFor = (id, index) => ({
    id,
    username: `maker_${id.slice(-12)}`,
    displayName: `Maker ${index + 1}`,
    createdAt,
  });
  const friendshipWith = (id) => ({
    id: randomUUID(),
    pair: pairOf(id, friendOf),
    requesterId: id,
    addresseeId: friendOf,
    status: 'accepted',
    createdAt,
  });
  await insertMany(db, 'user', ids.map(userFor));
  if (friendOf) await insertMany(db, 'friendship', ids.map(friendshipWith));
  return ids;
}
