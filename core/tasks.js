export const TASK_TYPES = ['buy', 'craft', 'sew', 'wig', 'makeup', 'prop', 'other'];
export const TASK_STATUSES = ['to_buy', 'to_make', 'ordered', 'in_progress', 'done'];

export const isDone = (task) => task.status === 'done';
export const isPaid = (task) => task.status === 'ordered' || task.status === 'done';

/** Where a task of this type starts, and returns to when it is unticked. */
export const openingStatus = (type) => (type === 'buy' ? 'to_buy' : 'to_make');

export function withStatus(task, status, now) {
  const completedAt = status === 'done' ? (task.completedAt ?? now.toISOString()) : null;
  return { ...task, status, completedAt };
}

const NEXT_STATUS = {
  to_buy: 'ordered',
  to_make: 'in_progress',
  ordered: 'done',
  in_progress: 'done',
};

/** The usual step forward. A finished task has none. */
export const nextStatus = (task) => NEXT_STATUS[task.status];
