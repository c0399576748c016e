import { openingStatus } from '../tasks.js';
import { sorted, TASK_ORDERS } from './order.js';

const UNSTAMPED = { createdAt: null, updatedAt: null };
const OPENING_STATUS = { to_buy: 'to_buy', ordered: 'to_buy', to_make: 'to_make' };

/** The same job, not yet begun, so that its cost is not counted as spent twice. */
export const copyTask = (task, id) => ({
  ...task,
  ...UNSTAMPED,
  id,
  status: OPENING_STATUS[task.status] ?? openingStatus(task.type),
  completedAt: null,
  assigneeId: null,
  imageKeys: [],
});

/** A fresh plan: the pieces, costs, notes and links, without the progress, dates or pictures. */
export function copyBuild({ project, tasks }, character, newId) {
  const { series, budget, currency } = project;
  const copy = { id: newId(), character, series, budget, currency };
  const undated = { projectId: copy.id, dueDate: null, reminderMinutesBefore: null };
  return {
    project: copy,
    tasks: sorted(tasks, TASK_ORDERS.added).map((task) => ({
      ...copyTask(task, newId()),
      ...undated,
    })),
  };
}
