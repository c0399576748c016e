import { limitsFor } from '../../core/plans.js';
import { friendIdsOf, selectFriendIds } from '../friends/queries.js';
import { plansOfGoing } from './company.js';
import { announce, lockEvent } from './events.js';
import { refusal } from './refusals.js';

const LATEST_ZONE_MS = 12 * 3_600_000;

/** The day in the last time zone, so that nothing is called over while it is still on. */
export const earliestToday = (now) => new Date(now - LATEST_ZONE_MS).toISOString().slice(0, 10);

/** Friends who are going, or whom this user has already asked, are left alone. */
export async function invite(app, trx, user, eventId, userIds) {
  if (!limitsFor(user, app.now()).fullSocial) throw refusal(403, 'subscribers_only');
  const event = await lockEvent(trx, eventId);
  if (event.endDate < earliestToday(app.now())) throw refusal(409, 'event_over');
  const friendIds = new Set(await friendIdsOf(trx, user.id));
  if (!userIds.every((id) => friendIds.has(id))) throw refusal(403, 'not_friends');

  const going = await plansOfGoing(trx, eventId, userIds);
  const rows = userIds
    .filter((id) => !going.has(id))
    .map((inviteeId) => ({ inviteeId, eventId, inviterId: user.id, status: 'invited' }));
  if (rows.length === 0) return;
  const added = await trx
    .insertInto('invitation')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('inviteeId')
    .execute();
  await announce(trx, [user.id, ...added.map(({ inviteeId }) => inviteeId)]);
}

export async function decline(trx, inviteeId, eventId) {
  const declined = await trx
    .updateTable('invitation')
    .set({ status: 'declined' })
    .where((eb) => eb.and({ inviteeId, eventId }))
    .returning('inviterId')
    .execute();
  if (declined.length === 0) throw refusal(404, 'invitation_not_found');
  await announce(trx, [inviteeId, ...declined.map(({ inviterId }) => inviterId)]);
}

/** Unanswered invitations, one for each event, soonest first. */
export async function invitationsOf(db, userId, today) {
  const rows = await db
    .selectFrom('invitation')
    .innerJoin('event', 'event.id', 'eventId')
    .innerJoin('user', 'user.id', 'inviterId')
    .selectAll('event')
    .select(['inviterId', 'username', 'displayName', 'avatarKey'])
    .where((eb) => eb.and({ inviteeId: userId, status: 'invited' }))
    .where('endDate', '>=', today)
    // An invitation can be written at the very moment that a friendship ends.
    .where('inviterId', 'in', selectFriendIds(db, userId))
    .orderBy('startDate')
    .execute();
  const byEvent = new Map();
  for (const { inviterId: id, username, displayName, avatarKey, ...event } of rows) {
    if (!byEvent.has(event.id)) byEvent.set(event.id, { event, from: [] });
    byEvent.get(event.id).from.push({ id, username, displayName, avatarKey });
  }
  return [...byEvent.values()];
}
