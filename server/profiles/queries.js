import { profilePath } from '../../core/profiles/links.js';
import { summarize } from '../../core/progress.js';
import { readUser } from '../me/users.js';
import { findRecord, listTasks } from '../sync/records.js';
import { maskOffensive } from '../wordFilter.js';

export const findUserBySlug = async (db, shareSlug) =>
  readUser(
    await db.selectFrom('user').selectAll().where('shareSlug', '=', shareSlug).executeTakeFirst()
  );

export async function isUsernameFree(db, username, userId) {
  const holder = await db
    .selectFrom('user')
    .select('id')
    .where('username', '=', username)
    .executeTakeFirst();
  return !holder || holder.id === userId;
}

/** The live projects with these ids, in that order, whoever owns them. */
export async function findProjects(db, ids) {
  const projects = await Promise.all(ids.map((id) => findRecord(db, 'project', id)));
  return projects.filter(Boolean);
}

/** Ownership is checked on every reading, because an id can be chosen before its project syncs. */
export async function findShowcased(db, user) {
  const projects = await findProjects(db, user.showcaseProjectIds);
  return projects.filter(({ ownerId }) => ownerId === user.id);
}

/**
 * Everything that others may see of a user, named field by field. Picture paths hold the slug, so
 * a reader who did not come `viaLink` gets none.
 */
export async function publicProfileOf(db, user, { viaLink = true } = {}) {
  const { id, username, displayName, avatarKey, bio, socials, shareSlug } = user;
  const pathOf = (key) => (viaLink && key ? `${profilePath(shareSlug)}/pictures/${key}` : null);
  const buildOf = async (project) => ({
    character: maskOffensive(project.character),
    series: project.series && maskOffensive(project.series),
    percent: summarize(await listTasks(db, [project.id])).percent,
    coverPath: pathOf(project.coverKey),
  });
  const showcase = await Promise.all((await findShowcased(db, user)).map(buildOf));
  return {
    id,
    username,
    displayName,
    avatarKey,
    avatarPath: pathOf(avatarKey),
    bio,
    socials,
    showcase,
  };
}
