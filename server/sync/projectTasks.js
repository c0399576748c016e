import { readCursor } from './cursor.js';
import { reportReplaced } from './judgeEdit.js';
import { LIVE, WITH_PROJECT } from './records.js';

const ofProject = (query, projectId) =>
  query.where('record.projectId', '=', projectId).where('record.kind', '=', 'task');

async function keysChangedSince(trx, userId, project) {
  const cursor = readCursor(project.baseCursor);
  if (!cursor) return new Set();
  const rows = await ofProject(trx.selectFrom('record'), project.projectId)
    .innerJoin('change', 'change.key', 'record.key')
    .select('record.key')
    .where('change.userId', '=', userId)
    .where('change.seq', '>', cursor.changes)
    .execute();
  return new Set(rows.map(({ key }) => key));
}

/** Deletes the tasks of each project that the batch deleted, and brings back a restored one's. */
export async function carryTasksAlong(trx, batch) {
  for (const { before, after: project } of batch.written()) {
    if (project.kind !== 'project' || (before?.state ?? LIVE) === project.state) continue;
    const [from, to] = project.state === LIVE ? [WITH_PROJECT, LIVE] : [LIVE, WITH_PROJECT];
    const unseen = await keysChangedSince(trx, batch.actorId, project);
    await batch.load((query) => ofProject(query, project.projectId));
    for (const task of batch.all('task', project.ownerId)) {
      if (task.state !== from || task.projectId !== project.projectId) continue;
      const overtaken = to !== LIVE && unseen.has(task.key) && task.deviceId !== batch.deviceId;
      if (overtaken) reportReplaced(batch, task);
      batch.put({ ...task, state: to });
    }
  }
}
