import { randomUUID } from 'node:crypto';
import { MAX_FRIENDS } from '../../core/friends/schemas.js';
import { findUser } from '../me/users.js';
import { sendNotice } from '../sync/notices.js';
import { findPerson, notFound } from './people.js';
import { isBlocked, pairOf } from './queries.js';
import { refusal } from './refusals.js';

export const announce = (trx, userIds) =>
  sendNotice(trx, userIds, { type: 'stale', topics: ['friends', 'feed', 'people'] });

// Requests and blocks between two people queue on their one row. A pair with no history gets a
// declined row, which stands for "no tie".
const lockPair = (app, trx, requesterId, addresseeId) =>
  trx
    .insertInto('friendship')
    .values({
      id: randomUUID(),
      pair: pairOf(requesterId, addresseeId),
      requesterId,
      addresseeId,
      status: 'declined',
      createdAt: app.now().toISOString(),
    })
    .onConflict((conflict) =>
      conflict.column('pair').doUpdateSet((eb) => ({ status: eb.ref('friendship.status') }))
    )
    .returningAll()
    .executeTakeFirstOrThrow();

const update = (trx, id, changes) =>
  trx.updateTable('friendship').set(changes).where('id', '=', id).returningAll();

async function checkRoom(trx, userId) {
  const { count } = await trx
    .selectFrom('friendship')
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) =>
      eb.or([
        eb('requesterId', '=', userId).and('status', 'in', ['pending', 'accepted']),
        eb.and({ addresseeId: userId, status: 'accepted' }),
      ])
    )
    .executeTakeFirstOrThrow();
  if (count > MAX_FRIENDS) throw refusal(409, 'too_many_friends', { max: MAX_FRIENDS });
}

/** Asking someone who has already asked you accepts their request. */
export async function requestFriendship(app, trx, userId, whom) {
  const person = await findPerson(trx, userId, whom);
  if (person.id === userId) throw refusal(400, 'yourself');
  const { id, status, requesterId } = await lockPair(app, trx, userId, person.id);
  if (await isBlocked(trx, userId, person.id)) throw notFound(whom);
  if (status === 'accepted') throw refusal(409, 'already_friends');
  if (status === 'pending' && requesterId === userId) throw refusal(409, 'already_requested');

  const createdAt = app.now().toISOString();
  const changes =
    status === 'pending'
      ? { status: 'accepted' }
      : { status: 'pending', requesterId: userId, addresseeId: person.id, createdAt };
  const friendship = await update(trx, id, changes).executeTakeFirstOrThrow();
  await checkRoom(trx, userId);
  await announce(trx, [userId, person.id]);
  return friendship;
}

/** `side` is the column that must name the user: only the addressee answers, only the requester cancels. */
export async function closeRequest(trx, userId, id, { side, status }) {
  const friendship = await update(trx, id, { status })
    .where(side, '=', userId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (!friendship) throw refusal(404, 'request_not_found');
  if (status === 'accepted') await checkRoom(trx, userId);
  await announce(trx, [friendship.requesterId, friendship.addresseeId]);
  return friendship;
}

async function part(app, trx, userIds) {
  await trx
    .deleteFrom('friendship')
    .where('pair', '=', pairOf(...userIds))
    .execute();
  await app.lifecycle.emitSerial('friendshipEnded', { trx, userIds });
  await announce(trx, userIds);
}

async function lockPairWith(app, trx, userId, otherId) {
  if (otherId === userId) throw refusal(400, 'yourself');
  if (!(await findUser(trx, otherId))) throw refusal(404, 'person_not_found');
  return lockPair(app, trx, userId, otherId);
}

export async function removeFriend(app, trx, userId, friendId) {
  const { status } = await lockPairWith(app, trx, userId, friendId);
  if (status !== 'accepted') throw refusal(404, 'not_friends');
  await part(app, trx, [userId, friendId]);
}

export async function block(app, trx, blockerId, blockedId) {
  await lockPairWith(app, trx, blockerId, blockedId);
  await trx
    .insertInto('block')
    .values({ blockerId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await part(app, trx, [blockerId, blockedId]);
}

export async function unblock(app, trx, blockerId, blockedId) {
  await trx
    .deleteFrom('block')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
  await announce(trx, [blockerId]);
}
