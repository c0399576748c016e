import { subDays } from 'date-fns/subDays';
import { newsAmong, textOf, turnsIn } from '../../core/feed/news.js';
import { summarize } from '../../core/progress.js';
import { inChunks } from '../db/inChunks.js';
import { findRecord, listTasks } from '../sync/records.js';
import { post, tellFriends } from './activity.js';

// An upload can come in many small batches, each of which looks like ordinary work.
export const MAX_UPDATES_A_DAY = 30;

// A project or a task has one id for everyone, but many people share an event's or a badge's.
const isPersonal = ({ kind }) => kind === 'achievement' || kind === 'event_going';

/** Hides the items about what is no longer so, or shows them again. True if any changed. */
async function follow(trx, actorId, turns, holds) {
  const withdrawn = holds ? 0 : 1;
  let changed = false;
  for (const personal of [true, false]) {
    const ids = turns
      .filter((turn) => turn.holds === holds && isPersonal(turn) === personal)
      .map(({ record }) => record.id);
    await inChunks(ids, async (someIds) => {
      const { numUpdatedRows } = await trx
        .updateTable('activity')
        .set({ withdrawn })
        .where('refId', 'in', someIds)
        .where('withdrawn', '!=', withdrawn)
        .$if(personal, (update) => update.where('actorId', '=', actorId))
        .executeTakeFirst();
      changed ||= numUpdatedRows > 0;
    });
  }
  return changed;
}

async function roomLeft(trx, actorId, now) {
  const { count } = await trx
    .selectFrom('activity')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('actorId', '=', actorId)
    .where('withdrawn', '=', 0)
    .where('createdAt', '>', subDays(now, 1).toISOString())
    .executeTakeFirstOrThrow();
  return Math.max(0, MAX_UPDATES_A_DAY - count);
}

const itemFor = (turn, project, actorId) => ({
  kind: turn.kind,
  refId: turn.record.id,
  fact: `${turn.kind} ${turn.record.id}`,
  text: textOf(turn, project, actorId),
});

async function projectsOf(trx, news) {
  const ids = new Set(news.map(({ record }) => record.projectId).filter(Boolean));
  const projects = await Promise.all([...ids].map((id) => findRecord(trx, 'project', id)));
  return projects.filter(Boolean);
}

/** A finished build is its owner's news, whoever ticked the last task. */
async function postFinished(trx, projects, now) {
  const posted = [];
  for (const project of projects) {
    if (!summarize(await listTasks(trx, [project.id])).finished) continue;
    const item = itemFor({ kind: 'project_finished', record: project });
    posted.push(...(await post(trx, project.ownerId, [item], now)));
  }
  return posted;
}

async function postNews(trx, actorId, news, now) {
  if (news.length === 0) return [];
  const projects = await projectsOf(trx, news);
  const projectOf = ({ record }) => projects.find(({ id }) => id === record.projectId);
  const items = news.map((turn) => itemFor(turn, projectOf(turn), actorId));
  const posted = await post(trx, actorId, items.slice(0, await roomLeft(trx, actorId, now)), now);
  const afterThose = new Date(now.getTime() + posted.length);
  return [...posted, ...(await postFinished(trx, projects, afterThose))];
}

/** Keeps the feed in step with a batch of written records. */
export async function deriveActivity({ trx, actorId, changes }, now) {
  const turns = turnsIn(changes);
  const hidSome = await follow(trx, actorId, turns, false);
  const showedSome = await follow(trx, actorId, turns, true);
  const posted = await postNews(trx, actorId, newsAmong(turns, now), now);

  const actorIds = new Set(posted.map((activity) => activity.actorId));
  if (hidSome || showedSome) actorIds.add(actorId);
  for (const id of actorIds) await tellFriends(trx, id);
}
