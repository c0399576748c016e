export const PERSON_COLUMNS = ['user.id', 'user.username', 'user.displayName', 'user.avatarKey'];

export const pairOf = (oneId, otherId) => [oneId, otherId].sort().join(' ');

export const findFriendship = (db, oneId, otherId) =>
  db
    .selectFrom('friendship')
    .selectAll()
    .where('pair', '=', pairOf(oneId, otherId))
    .executeTakeFirst();

export const areFriends = async (db, oneId, otherId) =>
  (await findFriendship(db, oneId, otherId))?.status === 'accepted';

/** A subquery of ids, for `where(column, 'in', …)`. */
export function selectFriendIds(db, userId) {
  const accepted = db.selectFrom('friendship').where('status', '=', 'accepted');
  return accepted
    .select('addresseeId as id')
    .where('requesterId', '=', userId)
    .unionAll(accepted.select('requesterId as id').where('addresseeId', '=', userId));
}

export const friendIdsOf = async (db, userId) =>
  (await selectFriendIds(db, userId).execute()).map(({ id }) => id);

/** A subquery of everyone whom this user has blocked, or who has blocked them. */
export function selectHiddenIds(db, userId) {
  const blocks = db.selectFrom('block');
  return blocks
    .select('blockedId as id')
    .where('blockerId', '=', userId)
    .unionAll(blocks.select('blockerId as id').where('blockedId', '=', userId));
}

/** True whichever of the two did the blocking. */
export async function isBlocked(db, oneId, otherId) {
  const block = await db
    .selectFrom('block')
    .select('blockerId')
    .where((eb) =>
      eb.or([
        eb.and({ blockerId: oneId, blockedId: otherId }),
        eb.and({ blockerId: otherId, blockedId: oneId }),
      ])
    )
    .executeTakeFirst();
  return Boolean(block);
}

const tiesWhere = (db, userId, mine, theirs) =>
  db
    .selectFrom('friendship')
    .innerJoin('user', 'user.id', theirs)
    .select([...PERSON_COLUMNS, 'friendship.id as friendshipId', 'status'])
    .where(mine, '=', userId)
    .where('status', 'in', ['pending', 'accepted'])
    .orderBy('friendship.createdAt', 'desc')
    .execute();

export async function circleOf(db, userId) {
  const [sent, received, blocked] = await Promise.all([
    tiesWhere(db, userId, 'requesterId', 'addresseeId'),
    tiesWhere(db, userId, 'addresseeId', 'requesterId'),
    db
      .selectFrom('block')
      .innerJoin('user', 'user.id', 'blockedId')
      .select(PERSON_COLUMNS)
      .where('blockerId', '=', userId)
      .execute(),
  ]);
  const isPending = ({ status }) => status === 'pending';
  return {
    friends: [...sent, ...received].filter((tie) => !isPending(tie)),
    incoming: received.filter(isPending),
    outgoing: sent.filter(isPending),
    blocked,
  };
}
