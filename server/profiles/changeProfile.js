import { usernameTakenMessage } from '../../core/profiles/schemas.js';
import { isDuplicate } from '../db/isDuplicate.js';
import { findUser, readUser } from '../me/users.js';
import { Refusal } from '../Refusal.js';
import { sendNotice } from '../sync/notices.js';
import { refuseOffensive } from '../wordFilter.js';
import { say } from './messages.js';
import { findProjects } from './queries.js';

/** Also tells the user's other devices, so that none goes on showing an old code. */
async function updateUser(trx, userId, columns) {
  const row = await trx
    .updateTable('user')
    .set(columns)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
  await sendNotice(trx, [userId], { type: 'stale', topics: ['me'] });
  return readUser(row);
}

async function checkOwned(db, userId, projectIds) {
  const projects = await findProjects(db, projectIds);
  if (projects.every(({ ownerId }) => ownerId === userId)) return;
  throw new Refusal(403, 'not_your_project', say('showcaseNotOwned'));
}

/** Applies all of a `PATCH /me` or none of it, and gives the user as they now are. */
export async function changeProfile(app, userId, changes) {
  if (Object.keys(changes).length === 0) return findUser(app.db, userId);
  const { socials, showcaseProjectIds, ...columns } = changes;
  const { displayName, username, bio } = changes;
  refuseOffensive({ displayName, username, bio });
  if (socials) columns.socials = JSON.stringify(socials);
  if (showcaseProjectIds) {
    await checkOwned(app.db, userId, showcaseProjectIds);
    columns.showcaseProjectIds = JSON.stringify([...new Set(showcaseProjectIds)]);
  }
  try {
    return await app.db.transaction().execute(async (trx) => {
      if ('avatarKey' in changes) await app.media.keepAvatar(trx, userId, changes.avatarKey);
      return updateUser(trx, userId, columns);
    });
  } catch (error) {
    // The index decides, so that of two people who race for a name exactly one gets it.
    if (!isDuplicate(error)) throw error;
    throw new Refusal(409, 'username_taken', usernameTakenMessage(username), {
      details: { field: 'username' },
    });
  }
}

/** A null slug turns the link off. The old one is forgotten, not marked. */
export const setShareSlug = (db, userId, shareSlug) =>
  db.transaction().execute((trx) => updateUser(trx, userId, { shareSlug }));
