import { readCursor } from './cursor.js';
import { reportReplaced } from './judgeEdit.js';
import { LIVE, WITH_PROJECT } from './records.js';

/** Deletes the tasks of each project that the batch deleted, and brings back a restored one's. */
export async function carryTasksAlong(batch) {
  for (const { before, after: project } of batch.written()) {
    if (project.kind !== 'project' || (before?.state ?? LIVE) === project.state) continue;
    const { projectId, ownerId, baseCursor } = project;
    const [from, to] = project.state === LIVE ? [WITH_PROJECT, LIVE] : [LIVE, WITH_PROJECT];
    const seenUpTo = readCursor(baseCursor)?.own ?? Infinity;
    await batch.load((query) =>
      query.where('projectId', '=', projectId).where('kind', '=', 'task')
    );
    for (const task of batch.all('task', ownerId)) {
      if (task.state !== from || task.projectId !== projectId) continue;
      const overtaken = to !== LIVE && task.seq > seenUpTo && task.deviceId !== batch.deviceId;
      if (overtaken) reportReplaced(batch, task);
      batch.put({ ...task, state: to });
    }
  }
}
