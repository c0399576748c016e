import { hash, randomUUID } from 'node:crypto';
import { nameKey } from '../../core/events/place.js';
import { FLAGS_TO_HIDE } from '../../core/events/schemas.js';
import { sendNotice } from '../sync/notices.js';
import { refuseOffensive } from '../wordFilter.js';
import { refusal } from './refusals.js';
import { pointOf } from './sphere.js';

const skipRepeats = (conflict) => conflict.doNothing();

/** Tells devices that who is going, or who is invited, has changed. */
export const announce = (trx, userIds) =>
  sendNotice(trx, userIds, { type: 'stale', topics: ['eventFriends'] });

export const presentEvent = (row, user) => ({
  ...row,
  isMine: Boolean(user) && row.submitterId === user.id,
});

async function listedOnly(query, id) {
  const event = await query.where('id', '=', id).where('hidden', '=', 0).executeTakeFirst();
  if (!event) throw refusal(404, 'event_not_found');
  return event;
}

export const findEvent = (db, id) => listedOnly(db.selectFrom('event').selectAll(), id);

/** Makes flags, invitations and a withdrawal of one event take turns. */
export const lockEvent = (trx, id) =>
  listedOnly(trx.updateTable('event').set({ hidden: 0 }).returningAll(), id);

export function rowFor(submitterId, details) {
  const { name, city, startDate, endDate, lat } = details;
  const cityKey = nameKey(city);
  return {
    ...details,
    ...(lat === null ? { x: null, y: null, z: null } : pointOf(details)),
    id: randomUUID(),
    submitterId,
    endDate: endDate ?? startDate,
    cityKey,
    fingerprint: hash('sha256', JSON.stringify([nameKey(name), cityKey, startDate]), 'base64url'),
  };
}

export async function insertEvents(db, rows) {
  await db.insertInto('event').values(rows).onConflict(skipRepeats).execute();
  const cities = rows.map(({ cityKey }) => ({ cityKey }));
  await db.insertInto('eventCity').values(cities).onConflict(skipRepeats).execute();
}

/** The same submission again gives the same event. */
export async function submitEvent(trx, userId, details) {
  const { name, venue, city, country, description } = details;
  refuseOffensive({ name, venue, city, country, description });
  const row = rowFor(userId, details);
  await insertEvents(trx, [row]);
  const event = await trx
    .selectFrom('event')
    .selectAll()
    .where('fingerprint', '=', row.fingerprint)
    .executeTakeFirstOrThrow();
  if (event.hidden) throw refusal(409, 'event_hidden');
  const isSame = ['submitterId', ...Object.keys(details)].every((key) => event[key] === row[key]);
  if (!isSame) throw refusal(409, 'already_listed', { eventId: event.id });
  return event;
}

async function dropInvitations(trx, eventId) {
  const dropped = await trx
    .deleteFrom('invitation')
    .where('eventId', '=', eventId)
    .returning('inviteeId')
    .execute();
  await announce(
    trx,
    dropped.map(({ inviteeId }) => inviteeId)
  );
}

export async function flagEvent(trx, userId, eventId) {
  await lockEvent(trx, eventId);
  await trx.insertInto('eventFlag').values({ eventId, userId }).onConflict(skipRepeats).execute();
  const flags = await trx
    .selectFrom('eventFlag')
    .select('userId')
    .where('eventId', '=', eventId)
    .execute();
  if (flags.length < FLAGS_TO_HIDE) return;
  await trx.updateTable('event').set({ hidden: 1 }).where('id', '=', eventId).execute();
  await dropInvitations(trx, eventId);
}

export async function withdrawEvent(trx, userId, eventId) {
  const { submitterId } = await lockEvent(trx, eventId);
  if (submitterId !== userId) throw refusal(404, 'event_not_found');
  await dropInvitations(trx, eventId);
  await trx.deleteFrom('event').where('id', '=', eventId).execute();
}
