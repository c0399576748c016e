import { remember } from '../remember.js';
import { isDone } from '../tasks.js';
import { firstFew, TASK_ORDERS } from './order.js';

const NEXT_COUNT = 5;

const soonest = (tasks) => firstFew(tasks, TASK_ORDERS.due, NEXT_COUNT);
const soonestOpen = remember((tasks) => soonest(tasks.filter((t) => t.dueDate && !isDone(t))));

/** The next five open tasks with a due date, late ones first. */
export const dueNext = remember((builds) =>
  soonest(builds.flatMap(({ tasks }) => soonestOpen(tasks)))
);

export const isLate = (task, today) =>
  Boolean(task.dueDate) && task.dueDate < today && !isDone(task);

export const isOverdue = (project, today) =>
  Boolean(project.deadline) && project.deadline < today && !project.archived;

/** A new due date turns the reminder on, and clearing the date turns it off. */
export function reminderAfterDueChange({ dueDate, reminderMinutesBefore }, newDueDate) {
  if (!newDueDate) return null;
  return dueDate ? reminderMinutesBefore : 0;
}
