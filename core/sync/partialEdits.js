// A partial edit holds only the fields of a task that differ from the version it was made on.
import { isDone } from '../tasks.js';

/** The status for a partial edit that the server cannot complete. Its sender sends it whole. */
export const SEND_WHOLE = 428;

const isSame = (one, other) =>
  one === other || (typeof one === 'object' && JSON.stringify(one) === JSON.stringify(other));

export function changedFields(base, task) {
  const changed = { id: task.id, updatedAt: task.updatedAt };
  for (const field in task) if (!isSame(base[field], task[field])) changed[field] = task[field];
  // The server would fill in a done task's, if it were left out.
  if (isDone(task)) changed.completedAt = task.completedAt;
  return changed;
}
