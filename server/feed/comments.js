import { randomUUID } from 'node:crypto';
import { canDeleteComment } from '../../core/feed/schemas.js';
import { refuseOffensive } from '../wordFilter.js';
import { refreshFeeds } from './activity.js';
import { findActivity, findComment, withAuthors } from './queries.js';
import { refusal } from './refusals.js';

async function tellParticipants(trx, activity) {
  const comments = await trx
    .selectFrom('comment')
    .select('authorId')
    .distinct()
    .where('activityId', '=', activity.id)
    .where('authorId', 'is not', null)
    .execute();
  await refreshFeeds(trx, [activity.actorId, ...comments.map(({ authorId }) => authorId)]);
}

export async function addComment(trx, { id = randomUUID(), activityId, authorId, ...rest }) {
  refuseOffensive({ body: rest.body });
  const activity = await findActivity(trx, authorId, activityId);
  await trx
    .insertInto('comment')
    .values({ id, activityId, authorId, ...rest })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const stored = await trx
    .selectFrom('comment')
    .selectAll()
    .where((eb) => eb.and({ id, activityId, authorId }))
    .executeTakeFirst();
  if (!stored) throw refusal(409, 'comment_id_taken');
  await tellParticipants(trx, activity);
  return (await withAuthors(trx, [stored]))[0];
}

export async function deleteComment(trx, userId, id) {
  const { comment, activity } = await findComment(trx, userId, id);
  if (!canDeleteComment(comment, activity, userId)) throw refusal(403, 'not_your_comment');
  await removeComment(trx, id);
}

/** Removes a comment, whoever wrote it. Resolves to whether there was one. */
export async function removeComment(trx, id) {
  const activity = await trx
    .selectFrom('comment')
    .innerJoin('activity', 'activity.id', 'comment.activityId')
    .select(['activity.id', 'activity.actorId'])
    .where('comment.id', '=', id)
    .executeTakeFirst();
  if (!activity) return false;
  await trx.deleteFrom('comment').where('id', '=', id).execute();
  await tellParticipants(trx, activity);
  return true;
}
