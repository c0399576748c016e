import { randomInt, randomUUID } from 'node:crypto';
import { currentPlan } from '../../core/plans.js';
import { profileLink } from '../../core/profiles/links.js';
import { newShareSlug } from '../profiles/slugs.js';

const FABRICS = ['satin', 'velvet', 'tulle', 'chiffon', 'brocade', 'linen', 'organza', 'silk'];
const CREATURES = ['moth', 'fox', 'crane', 'otter', 'wren', 'lynx', 'koi', 'tanuki', 'newt'];

const pick = (choices) => choices[randomInt(choices.length)];

/** Never made from the email address, which must stay private. */
export const newUsername = () => `${pick(FABRICS)}_${pick(CREATURES)}${randomInt(100, 100_000)}`;

export const readUser = (row) =>
  row && {
    ...row,
    socials: JSON.parse(row.socials),
    showcaseProjectIds: JSON.parse(row.showcaseProjectIds),
  };

const findBy = async (db, column, value) =>
  readUser(await db.selectFrom('user').selectAll().where(column, '=', value).executeTakeFirst());

export const findUser = (db, id) => findBy(db, 'id', id);
export const findUserByEmail = (db, email) => findBy(db, 'email', email);

/** Holds the user's row until the transaction ends. SQLite has no `FOR UPDATE`. */
export async function lockUser(trx, id) {
  const row = await trx
    .updateTable('user')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return readUser(row);
}

/** Draws another username when the first is taken. An address that has an account gets that one. */
export async function createUser(db, now, { id = randomUUID(), email = null, username }) {
  const name = username ?? newUsername();
  const row = await db
    .insertInto('user')
    .values({
      id,
      email,
      username: name,
      displayName: name,
      shareSlug: newShareSlug(),
      createdAt: now.toISOString(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (row) return readUser(row);
  const existing = await (email ? findUserByEmail(db, email) : findUser(db, id));
  return existing ?? createUser(db, now, { id, email });
}

/** The user as only they may see it. */
export function presentUser(app, { trialStartedAt, ...user }) {
  const plan = currentPlan(user, app.now());
  return {
    ...user,
    shareUrl: user.shareSlug && profileLink(app.config.publicUrl, user.shareSlug),
    shareUrlIsLocal: app.config.isPrivate,
    plan,
    planExpiresAt: plan === 'free' ? null : user.planExpiresAt,
    trialUsed: trialStartedAt !== null,
  };
}
