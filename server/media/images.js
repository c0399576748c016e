import { lockUser } from '../me/users.js';
import { sendNotice } from '../sync/notices.js';

export const findImage = (db, key) =>
  db.selectFrom('image').selectAll().where('key', '=', key).executeTakeFirst();

/** An image, its uses and its share of the quota change only under its uploader's lock. */
export async function lockUploaders(trx, userIds) {
  for (const userId of [...new Set(userIds)].sort()) await lockUser(trx, userId);
}

/** Whoever names a key first, in a record or an upload, is the only one who can upload to it. */
export async function reserveKeys(trx, keys, uploaderId, now) {
  if (keys.length === 0) return;
  const unusedSince = now.toISOString();
  await trx
    .insertInto('image')
    .values([...keys].sort().map((key) => ({ key, uploaderId, bytes: 0, counted: 1, unusedSince })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function addToStorageUsed(trx, userId, bytes) {
  if (bytes === 0) return;
  await trx
    .updateTable('user')
    .set((eb) => ({ storageUsedBytes: eb('storageUsedBytes', '+', bytes) }))
    .where('id', '=', userId)
    .execute();
  await sendNotice(trx, [userId], { type: 'stale', topics: ['me'] });
}

/** Deletes the images that match, and leaves their files to the sweep. Returns what it deleted. */
export async function discardImages(trx, filter, now) {
  await trx
    .insertInto('strayFile')
    .columns(['fileId', 'removeAfter'])
    .expression(
      trx
        .selectFrom('image')
        .select((eb) => ['fileId', eb.val(now.toISOString()).as('removeAfter')])
        .where(filter)
        .where('fileId', 'is not', null)
    )
    .execute();
  return trx.deleteFrom('image').where(filter).returning(['bytes', 'counted']).execute();
}
