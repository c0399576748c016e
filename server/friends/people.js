import { sql } from 'kysely';
import { tidySlug } from '../../core/profiles/links.js';
import { findUser, readUser } from '../me/users.js';
import { findUserBySlug, publicProfileOf } from '../profiles/queries.js';
import { findFriendship, isBlocked, PERSON_COLUMNS, selectHiddenIds } from './queries.js';
import { refusal } from './refusals.js';

const MAX_RESULTS = 20;
const NAME_ONLY = { avatarPath: null, bio: '', socials: [], showcase: [] };

async function findByUsername(db, username) {
  const query = db.selectFrom('user').selectAll().where('username', '=', username);
  return readUser(await query.executeTakeFirst());
}

function lookUp(db, { shareSlug, username, userId }) {
  if (shareSlug) return findUserBySlug(db, tidySlug(shareSlug));
  return username ? findByUsername(db, username) : findUser(db, userId);
}

export const notFound = (whom) =>
  refusal(404, whom.shareSlug ? 'link_not_found' : 'person_not_found');

/** Across a block, a person looks like one who never existed. */
export async function findPerson(db, viewerId, whom) {
  const person = await lookUp(db, whom);
  if (!person || (await isBlocked(db, viewerId, person.id))) throw notFound(whom);
  return person;
}

async function hasLetIn(db, person, viewerId) {
  if (person.id === viewerId) return true;
  const friendship = await findFriendship(db, person.id, viewerId);
  const isAsking = friendship?.status === 'pending' && friendship.requesterId === person.id;
  return isAsking || friendship?.status === 'accepted';
}

/** A username alone shows a stranger only the name and avatar, or turning a link off would hide nothing. */
export async function profileFor(db, viewerId, whom) {
  const person = await findPerson(db, viewerId, whom);
  if (whom.shareSlug) return publicProfileOf(db, person);
  if (await hasLetIn(db, person, viewerId)) return publicProfileOf(db, person, { viaLink: false });
  const { id, username, displayName, avatarKey } = person;
  return { id, username, displayName, avatarKey, ...NAME_ONLY };
}

/** The people whose username starts with `term`, an exact match first. */
export function findByUsernameStart(db, viewerId, term) {
  if (!/^\w+$/.test(term)) return [];
  // LIKE would read every user. The range uses the index, and the substring settles what a
  // collation that skips underscores lets through.
  const last = term.padEnd(21, 'z');
  return db
    .selectFrom('user')
    .select(PERSON_COLUMNS)
    .where((eb) => eb.between('username', term, last))
    .where(sql`substr("username", 1, ${term.length})`, '=', term)
    .where('id', '!=', viewerId)
    .where('id', 'not in', selectHiddenIds(db, viewerId))
    .orderBy('username')
    .limit(MAX_RESULTS)
    .execute();
}
