import { imageKeysOf } from '../../core/records/kinds.js';
import { lockOwners } from '../sync/records.js';
import { isInScope, ownedProjectIds } from './access.js';
import {
  addToStorageUsed,
  discardImages,
  findImage,
  lockUploaders,
  reserveKeys,
} from './images.js';
import { refusal } from './messages.js';

const imagesByKey = (trx, keys) =>
  trx.selectFrom('image').selectAll().where('key', 'in', keys).execute();

/** Locks whoever uploaded these images, and the actor, who may be about to reserve some. */
async function lockImages(trx, keys, actorId) {
  const uploaderIds = (await imagesByKey(trx, keys)).map((image) => image.uploaderId);
  await lockUploaders(trx, [actorId, ...uploaderIds]);
}

/** Counts each image against its uploader's quota exactly when something refers to it. */
async function recount(trx, keys, now) {
  const isUsed = (eb) =>
    eb.exists(
      eb
        .selectFrom('imageUse')
        .select('key')
        .whereRef('imageUse.key', '=', 'image.key')
        .where('active', '=', 1)
    );
  const these = trx
    .updateTable('image')
    .where('key', 'in', keys)
    .returning(['uploaderId', 'bytes']);
  await these.set({ unusedSince: null }).where(isUsed).execute();
  const revived = await these.set({ counted: 1 }).where('counted', '=', 0).where(isUsed).execute();
  const released = await these
    .set({ counted: 0, unusedSince: now.toISOString() })
    .where('unusedSince', 'is', null)
    .where((eb) => eb.not(isUsed(eb)))
    .execute();
  const growth = new Map();
  const add = (userId, bytes) => growth.set(userId, (growth.get(userId) ?? 0) + bytes);
  for (const { uploaderId, bytes } of revived) add(uploaderId, bytes);
  for (const { uploaderId, bytes } of released) add(uploaderId, -bytes);
  for (const [userId, bytes] of growth) await addToStorageUsed(trx, userId, bytes);
}

/** The uploader can attach an image, and so can members of a project where it has been attached. */
async function attachableKeys(trx, keys, actorId) {
  const rows = await trx
    .selectFrom('image')
    .select('key')
    .where('key', 'in', keys)
    .where((eb) =>
      eb('uploaderId', '=', actorId).or(
        eb.exists(
          eb
            .selectFrom('imageUse')
            .select('key')
            .whereRef('imageUse.key', '=', 'image.key')
            .where(isInScope(actorId))
        )
      )
    )
    .execute();
  return new Set(rows.map(({ key }) => key));
}

const saveUse = (trx, use) =>
  trx
    .insertInto('imageUse')
    .values({ ...use, active: 1 })
    .onConflict((conflict) =>
      conflict.columns(['key', 'holderKind', 'holderId', 'scopeId']).doUpdateSet({ active: 1 })
    )
    .execute();

const endUse = (trx, use) =>
  trx
    .updateTable('imageUse')
    .set({ active: 0 })
    .where((eb) => eb.and(use))
    .execute();

/** A key that the actor may not attach stays in their record, where it gives access to nothing. */
async function changeUses(trx, actorId, steps, now) {
  const keys = [...new Set(steps.map(({ use }) => use.key))];
  if (keys.length === 0) return;
  await lockImages(trx, keys, actorId);
  const startedKeys = steps.filter(({ starts }) => starts).map(({ use }) => use.key);
  await reserveKeys(trx, startedKeys, actorId, now);
  const attachable = await attachableKeys(trx, keys, actorId);
  for (const { use, starts } of steps) {
    if (!starts) await endUse(trx, use);
    else if (attachable.has(use.key)) await saveUse(trx, use);
  }
  await recount(trx, keys, now);
}

function usesOf(kind, record, actorId) {
  if (!record) return [];
  const scopeId = { project: record.id, task: record.projectId }[kind] ?? actorId;
  return imageKeysOf(kind, record).map((key) => ({
    key,
    holderKind: kind,
    holderId: record.id,
    scopeId,
  }));
}

function stepsBetween(before, after) {
  const missingFrom = (uses) => (use) =>
    !uses.some(({ key, scopeId }) => key === use.key && scopeId === use.scopeId);
  return [
    ...before.filter(missingFrom(after)).map((use) => ({ use, starts: false })),
    ...after.filter(missingFrom(before)).map((use) => ({ use, starts: true })),
  ];
}

const activeUses = (trx) =>
  trx
    .selectFrom('imageUse')
    .select(['key', 'holderKind', 'holderId', 'scopeId'])
    .where('active', '=', 1);

const hasImages = ({ kind, before, after }) =>
  [before, after].some((record) => record && imageKeysOf(kind, record).length > 0);

/** Follows synced records as they gain and lose images. Edits that touch none cost no query. */
export function trackRecords({ trx, actorId, changes }, now) {
  const steps = changes
    .filter(hasImages)
    .flatMap(({ kind, before, after, deleted }) =>
      stepsBetween(usesOf(kind, before, actorId), deleted ? [] : usesOf(kind, after, actorId))
    );
  return changeUses(trx, actorId, steps, now);
}

/** Makes `key` the user's avatar image, or none when it is null. */
export async function keepAvatar(trx, userId, key, now) {
  if (key) {
    const image = await findImage(trx, key);
    if (!image?.fileId || image.uploaderId !== userId) throw refusal(400, 'not_your_image');
  }
  const holder = { holderKind: 'avatar', holderId: userId, scopeId: userId };
  const before = await activeUses(trx)
    .where((eb) => eb.and(holder))
    .execute();
  await changeUses(trx, userId, stepsBetween(before, key ? [{ key, ...holder }] : []), now);
}

/** Discards all that a user uploaded, and frees what others had attached to the user's projects. */
export async function forgetAccount(trx, userId, now) {
  // In the order that a push takes them, so that the two cannot deadlock.
  await lockOwners(trx, [userId]);
  await lockUploaders(trx, [userId]);
  await discardImages(trx, (eb) => eb('uploaderId', '=', userId), now);
  const others = await activeUses(trx)
    .where((eb) => eb('scopeId', '=', userId).or('scopeId', 'in', ownedProjectIds(eb, userId)))
    .execute();
  await changeUses(trx, userId, stepsBetween(others, []), now);
}
