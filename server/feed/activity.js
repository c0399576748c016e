import { randomUUID } from 'node:crypto';
import { shareOf } from '../../core/feed/news.js';
import { summarize } from '../../core/progress.js';
import { friendIdsOf } from '../friends/queries.js';
import { sendNotice } from '../sync/notices.js';
import { findRecord, listTasks } from '../sync/records.js';
import { maskOffensive } from '../wordFilter.js';
import { refusal } from './refusals.js';

export const refreshFeeds = (trx, userIds) =>
  sendNotice(trx, userIds, { type: 'stale', topics: ['feed'] });

export const tellFriends = async (trx, actorId) =>
  refreshFeeds(trx, [actorId, ...(await friendIdsOf(trx, actorId))]);

/** Posts the items in order, and returns those that had not been posted before. */
export async function post(trx, actorId, items, now) {
  if (items.length === 0) return [];
  const stamp = (index) => new Date(now.getTime() + index).toISOString();
  return trx
    .insertInto('activity')
    .values(
      items.map((item, index) => ({
        ...item,
        text: maskOffensive(item.text),
        id: randomUUID(),
        actorId,
        createdAt: stamp(index),
      }))
    )
    .onConflict((conflict) => conflict.columns(['actorId', 'fact']).doNothing())
    .returningAll()
    .execute();
}

export async function shareProject(trx, actorId, projectId, now) {
  const project = await findRecord(trx, 'project', projectId);
  if (project?.ownerId !== actorId) throw refusal(404, 'project_not_found');
  const summary = summarize(await listTasks(trx, [projectId]));
  const day = now.toISOString().slice(0, 10);
  const fact = `shared ${projectId} ${summary.done}/${summary.total} ${day}`;
  const item = { ...shareOf(project, summary), fact, refId: projectId };
  const [activity] = await post(trx, actorId, [item], now);
  if (!activity) throw refusal(409, 'already_shared');
  await tellFriends(trx, actorId);
  return activity;
}
