import { isBlocked } from '../friends/queries.js';
import { findImage } from './images.js';

export const ownedProjectIds = (db, userId) =>
  db.selectFrom('record').select('id').where('ownerId', '=', userId).where('kind', '=', 'project');

const sharedProjectIds = (db, userId) =>
  db.selectFrom('projectMember').select('projectId').where('userId', '=', userId);

/** A filter for the uses that are in projects which this user owns or works on. */
export const isInScope = (userId) => (eb) =>
  eb('holderKind', 'in', ['project', 'task']).and(
    eb('scopeId', 'in', ownedProjectIds(eb, userId)).or(
      'scopeId',
      'in',
      sharedProjectIds(eb, userId)
    )
  );

const activeUsesOf = (db, key) =>
  db.selectFrom('imageUse').select('holderId').where('key', '=', key).where('active', '=', 1);

async function maySee(db, userId, { key, uploaderId }) {
  if (userId === uploaderId) return true;
  const uses = activeUsesOf(db, key);
  if (await uses.where(isInScope(userId)).executeTakeFirst()) return true;
  const isAvatar = await uses.where('holderKind', '=', 'avatar').executeTakeFirst();
  return Boolean(isAvatar) && !(await isBlocked(db, userId, uploaderId));
}

/** An image is open to its uploader and its project's members, and an avatar to anyone unblocked. */
export async function findVisibleImage(db, userId, key) {
  const image = await findImage(db, key);
  return image && (await maySee(db, userId, image)) ? image : undefined;
}

/** The image, if it is this user's avatar or this project's cover. */
export async function findHeldImage(db, holderId, key) {
  const use = await activeUsesOf(db, key)
    .where('holderId', '=', holderId)
    .where('holderKind', 'in', ['avatar', 'project'])
    .executeTakeFirst();
  return use && findImage(db, key);
}
