import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { currentPlan, limitsFor } from '../../core/plans.js';
import { lockUser } from '../me/users.js';
import { fileName, SIZES } from './fileStore.js';
import { addToStorageUsed, discardImages, findImage, reserveKeys } from './images.js';
import { refusal } from './messages.js';
import { reencode } from './reencode.js';

const inWords = (bytes) => (bytes < 1e9 ? `${bytes / 1e6} MB` : `${bytes / 1e9} GB`);

function checkQuota(app, user, bytes) {
  const { storageBytes } = limitsFor(user, app.now());
  if (user.storageUsedBytes + bytes <= storageBytes) return;
  throw refusal(413, 'quota', {
    limit: inWords(storageBytes),
    context: currentPlan(user, app.now()) === 'free' ? undefined : 'subscriber',
    details: { paywallUrl: `${app.config.publicUrl}/app/subscription?reason=storage` },
  });
}

/** Whether this upload repeats one that is already stored. */
function isRepeat(image, user) {
  if (image && image.uploaderId !== user.id) throw refusal(409, 'key_taken');
  return Boolean(image?.fileId);
}

/** Images kept for undo are free, so they get a quota of their own: the oldest go early. */
async function trimUndoCopies(trx, user, now) {
  const kept = await trx
    .selectFrom('image')
    .select(['bytes', 'unusedSince'])
    .where((eb) => eb.and({ uploaderId: user.id, counted: 0 }))
    .orderBy('unusedSince', 'desc')
    .execute();
  let room = limitsFor(user, now).storageBytes;
  const newestOver = kept.find(({ bytes }) => (room -= bytes) < 0);
  if (!newestOver) return;
  const isOver = (eb) =>
    eb.and({ uploaderId: user.id, counted: 0 }).and('unusedSince', '<=', newestOver.unusedSince);
  await discardImages(trx, isOver, now);
}

async function adoptFile(app, trx, { userId, key, fileId, bytes }) {
  const now = app.now();
  const user = await lockUser(trx, userId);
  if (!user) throw refusal(404, 'no_such_image');
  await reserveKeys(trx, [key], userId, now);
  const image = await findImage(trx, key);
  if (isRepeat(image, user)) return image.bytes;
  checkQuota(app, user, bytes);
  await trx
    .updateTable('image')
    .set({ fileId, bytes, counted: 1 })
    .where('key', '=', key)
    .execute();
  await trx.deleteFrom('strayFile').where('fileId', '=', fileId).execute();
  await addToStorageUsed(trx, userId, bytes);
  await trimUndoCopies(trx, user, now);
  return bytes;
}

/** Stores an image under `key` and returns its stored size. Repeating an upload changes nothing. */
export async function storeUpload(app, user, key, upload) {
  const existing = await findImage(app.db, key);
  if (isRepeat(existing, user)) return existing.bytes;
  const encoded = await reencode(upload);
  const bytes = encoded.full.length;
  checkQuota(app, user, bytes);

  // The files count as strays until the image adopts them, so a failure from here on leaks nothing.
  const fileId = randomUUID();
  const removeAfter = addHours(app.now(), 1).toISOString();
  await app.db.insertInto('strayFile').values({ fileId, removeAfter }).execute();
  await Promise.all(
    SIZES.map((size) => app.media.files.write(fileName(fileId, size), encoded[size]))
  );
  return app.db
    .transaction()
    .execute((trx) => adoptFile(app, trx, { userId: user.id, key, fileId, bytes }));
}
