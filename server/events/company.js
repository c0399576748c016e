import { PERSON_COLUMNS, friendIdsOf } from '../friends/queries.js';
import { findStored, LIVE, recordKey } from '../sync/records.js';

const liveRecords = async (db, keys) =>
  (await findStored(db, keys)).filter(({ state }) => state === LIVE);

/** The plans of those of these people who are going, by user id. */
export async function plansOfGoing(db, eventId, userIds) {
  const keys = userIds.map((userId) => recordKey('eventPlan', eventId, userId));
  const going = (await liveRecords(db, keys)).filter(({ record }) => record.going);
  return new Map(going.map(({ ownerId, record }) => [ownerId, record]));
}

async function costumesByUser(db, plans) {
  const keys = [...plans.values()]
    .flatMap(({ projectIds }) => projectIds)
    .map((id) => recordKey('project', id));
  const costumes = new Map([...plans.keys()].map((userId) => [userId, []]));
  for (const { ownerId, record } of await liveRecords(db, [...new Set(keys)])) {
    // A plan can name any id, so a project is shown only when its own owner brings it.
    if (!plans.get(ownerId)?.projectIds.includes(record.id)) continue;
    costumes.get(ownerId).push({ character: record.character, series: record.series });
  }
  return costumes;
}

/** The user's friends who are going, with their costumes, and those whom the user has invited. */
export async function companyAt(db, userId, eventId) {
  const friendIds = await friendIdsOf(db, userId);
  const costumes = await costumesByUser(db, await plansOfGoing(db, eventId, friendIds));
  const invitations = await db
    .selectFrom('invitation')
    .select(['inviteeId', 'status'])
    .where((eb) => eb.and({ inviterId: userId, eventId }))
    .execute();
  const answers = new Map(invitations.map(({ inviteeId, status }) => [inviteeId, status]));
  const ids = friendIds.filter((id) => costumes.has(id) || answers.has(id));
  if (ids.length === 0) return [];

  const people = await db
    .selectFrom('user')
    .select(PERSON_COLUMNS)
    .where('id', 'in', ids)
    .orderBy((eb) => eb.fn('lower', ['displayName']))
    .execute();
  return people
    .map((person) => ({
      ...person,
      status: costumes.has(person.id) ? 'going' : answers.get(person.id),
      costumes: costumes.get(person.id) ?? [],
    }))
    .sort((a, b) => costumes.has(b.id) - costumes.has(a.id));
}
