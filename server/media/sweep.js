import { subDays } from 'date-fns/subDays';
import { fileName, SIZES } from './fileStore.js';
import { addToStorageUsed, discardImages, lockUploaders } from './images.js';

const UNDO_DAYS = 30;
const BATCH = 200;

async function discardLongUnused(db, now) {
  const isStale = (eb) => eb('unusedSince', '<=', subDays(now, UNDO_DAYS).toISOString());
  const uploaders = await db
    .selectFrom('image')
    .select('uploaderId')
    .distinct()
    .where(isStale)
    .execute();
  for (const { uploaderId } of uploaders) {
    await db.transaction().execute(async (trx) => {
      await lockUploaders(trx, [uploaderId]);
      const gone = await discardImages(
        trx,
        (eb) => isStale(eb).and('uploaderId', '=', uploaderId),
        now
      );
      // An upload that was never attached has counted all along.
      const freed = gone.reduce((sum, { bytes, counted }) => sum + bytes * counted, 0);
      await addToStorageUsed(trx, uploaderId, -freed);
    });
  }
}

async function removeStrayFiles(db, files, now) {
  const strays = await db
    .selectFrom('strayFile')
    .select('fileId')
    .where('removeAfter', '<=', now.toISOString())
    .limit(BATCH)
    .execute();
  if (strays.length === 0) return;
  const fileIds = strays.map(({ fileId }) => fileId);
  for (const fileId of fileIds) {
    await Promise.all(SIZES.map((size) => files.remove(fileName(fileId, size))));
  }
  await db.deleteFrom('strayFile').where('fileId', 'in', fileIds).execute();
  await removeStrayFiles(db, files, now);
}

/** Removes images unused for 30 days, and files with no image. Any number of processes may run it. */
export async function sweep(db, files, now) {
  await discardLongUnused(db, now);
  await removeStrayFiles(db, files, now);
}
