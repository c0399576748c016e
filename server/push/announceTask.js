import { memberIdsOf } from '../../core/collaborators.js';
import { isDone } from '../../core/tasks.js';
import { findJoinedProject } from '../collaborators/queries.js';
import { refusal } from '../collaborators/refusals.js';
import { selectHiddenIds } from '../friends/queries.js';
import { sendNotice } from '../sync/notices.js';
import { findStored, LIVE, recordKey } from '../sync/records.js';

async function isNewVersion(trx, senderId, task) {
  const version = `${task.id} ${task.updatedAt}`;
  const written = await trx
    .insertInto('lastPush')
    .values({ senderId, projectId: task.projectId, version })
    .onConflict((conflict) =>
      conflict
        .columns(['senderId', 'projectId'])
        .doUpdateSet({ version })
        .where('lastPush.version', '!=', version)
    )
    .returning('version')
    .executeTakeFirst();
  return Boolean(written);
}

const findRecipients = (trx, senderId, project) =>
  trx
    .selectFrom('deviceToken')
    .select('userId')
    .distinct()
    .where('userId', 'in', memberIdsOf(project))
    .where('userId', '!=', senderId)
    .where('userId', 'not in', selectHiddenIds(trx, senderId))
    .execute();

function changeFor(userId, task) {
  if (isDone(task)) return 'done';
  return task.assigneeId === userId ? 'yours' : 'changed';
}

/** Tells the others on a task's project of the sender's edit. Resolves to how many were told. */
export async function announceTask(trx, sender, { taskId, more }) {
  const [stored] = await findStored(trx, [recordKey('task', taskId)]);
  const project =
    stored?.state === LIVE && (await findJoinedProject(trx, sender.id, stored.projectId));
  if (!project) throw refusal(404, 'task_not_found');

  const task = stored.record;
  if (stored.editorId !== sender.id || !(await isNewVersion(trx, sender.id, task))) return 0;
  const recipients = await findRecipients(trx, sender.id, project);
  for (const { userId } of recipients) {
    await sendNotice(trx, [userId], {
      type: 'task',
      projectId: project.id,
      taskId,
      title: task.title,
      senderName: sender.displayName,
      change: changeFor(userId, task),
      more,
    });
  }
  return recipients.length;
}
