import {
  areFriends,
  PERSON_COLUMNS,
  selectFriendIds,
  selectHiddenIds,
} from '../friends/queries.js';
import { pageOf } from './paging.js';
import { refusal } from './refusals.js';

const FEED_PAGE = 20;
const COMMENT_PAGE = 50;

async function peopleById(db, ids) {
  if (ids.length === 0) return new Map();
  const people = await db
    .selectFrom('user')
    .select(PERSON_COLUMNS)
    .where('id', 'in', ids)
    .execute();
  return new Map(people.map((person) => [person.id, person]));
}

export async function withAuthors(db, comments) {
  const authors = await peopleById(db, comments.map(({ authorId }) => authorId).filter(Boolean));
  return comments.map((comment) => ({ ...comment, author: authors.get(comment.authorId) ?? null }));
}

const commentsSeenBy = (db, viewerId) =>
  db
    .selectFrom('comment')
    .where((eb) =>
      eb('authorId', 'is', null).or('authorId', 'not in', selectHiddenIds(db, viewerId))
    );

async function latestComments(db, viewerId, activityIds) {
  const byActivity = (over) => over.partitionBy('activityId');
  const newestFirst = (over) => byActivity(over).orderBy('createdAt', 'desc');
  const ranked = commentsSeenBy(db, viewerId)
    .selectAll()
    .select(({ fn }) => fn.countAll().over(byActivity).as('total'))
    .select(({ fn }) => fn.agg('row_number').over(newestFirst).as('place'))
    .where('activityId', 'in', activityIds);
  const rows = await db
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('place', '=', 1)
    .execute();
  return new Map((await withAuthors(db, rows)).map((comment) => [comment.activityId, comment]));
}

export async function presentActivities(db, viewerId, rows) {
  if (rows.length === 0) return [];
  const column = (name) => rows.map((row) => row[name]);
  const [actors, latest] = await Promise.all([
    peopleById(db, column('actorId')),
    latestComments(db, viewerId, column('id')),
  ]);
  return rows
    .filter((row) => actors.has(row.actorId))
    .map((row) => ({
      ...row,
      actor: actors.get(row.actorId),
      commentCount: latest.get(row.id)?.total ?? 0,
      latestComment: latest.get(row.id) ?? null,
    }));
}

const standing = (db) => db.selectFrom('activity').where('withdrawn', '=', 0);

/** The viewer's own updates are in it too, as that is where their friends' comments are. */
export async function feedOf(db, viewerId, cursor) {
  const actorIds = selectFriendIds(db, viewerId).unionAll(
    db.selectFrom('user').select('id').where('id', '=', viewerId)
  );
  const query = standing(db).selectAll().where('actorId', 'in', actorIds);
  const page = await pageOf(query, 'activity', { cursor, size: FEED_PAGE });
  return { items: await presentActivities(db, viewerId, page.rows), cursor: page.cursor };
}

/** To anyone but its owner and their friends, an update looks like one that never existed. */
export async function findActivity(db, viewerId, id) {
  const activity = await standing(db).selectAll().where('id', '=', id).executeTakeFirst();
  const isOwn = activity?.actorId === viewerId;
  if (isOwn || (activity && (await areFriends(db, viewerId, activity.actorId)))) return activity;
  throw refusal(404, 'activity_not_found');
}

export async function commentsOn(db, viewerId, activityId, cursor) {
  const found = await findActivity(db, viewerId, activityId);
  const [activity] = await presentActivities(db, viewerId, [found]);
  const query = commentsSeenBy(db, viewerId).selectAll().where('activityId', '=', activityId);
  const page = await pageOf(query, 'comment', { cursor, size: COMMENT_PAGE });
  return { activity, items: await withAuthors(db, page.rows), cursor: page.cursor };
}

export async function findComment(db, viewerId, id) {
  const query = commentsSeenBy(db, viewerId).selectAll().where('id', '=', id);
  const comment = await query.executeTakeFirst();
  if (!comment) throw refusal(404, 'comment_not_found');
  return { comment, activity: await findActivity(db, viewerId, comment.activityId) };
}
