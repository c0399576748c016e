import { shiftDay } from '../days.js';
import { summarize } from '../progress.js';
import { purseOf } from './budget.js';
import { isLate, isOverdue } from './due.js';

const dueWithinAWeek = (today) => {
  const last = shiftDay(today, 7);
  return (task) => Boolean(task.dueDate) && task.dueDate >= today && task.dueDate <= last;
};

export const DUE_FILTERS = {
  late: (today) => (task) => isLate(task, today),
  week: dueWithinAWeek,
  undated: () => (task) => !task.dueDate,
};

export const BUILD_FILTERS = {
  unfinished: () => (build) => !summarize(build.tasks).finished,
  finished: () => (build) => summarize(build.tasks).finished,
  overdue: (today) => (build) => isOverdue(build.project, today),
  overBudget: () => (build) => purseOf([build]).overBy > 0,
};

function keepAny(items, names, filters, today) {
  if (names.length === 0) return items;
  const tests = names.map((name) => filters[name](today));
  return items.filter((item) => tests.some((test) => test(item)));
}

/** Chips within one row widen the result, and each further row narrows it. */
export function filterTasks(tasks, { types, due }, today) {
  const ofType = types.length > 0 ? tasks.filter((task) => types.includes(task.type)) : tasks;
  return keepAny(ofType, due, DUE_FILTERS, today);
}

export const filterBuilds = (builds, names, today) => keepAny(builds, names, BUILD_FILTERS, today);
