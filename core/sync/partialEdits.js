// A partial edit holds only the fields of a task that differ from the version it was made on.

/** The status for a partial edit that the server cannot complete. Its sender sends it whole. */
export const SEND_WHOLE = 428;

// The server fills in a `completedAt` that is left out.
const ALWAYS_SENT = ['id', 'updatedAt', 'completedAt'];

const isSame = (one, other) =>
  one === other || (typeof one === 'object' && JSON.stringify(one) === JSON.stringify(other));

export function changedFields(base, task) {
  const changed = {};
  for (const field in task) {
    if (ALWAYS_SENT.includes(field) || !isSame(base[field], task[field])) {
      changed[field] = task[field];
    }
  }
  return changed;
}
