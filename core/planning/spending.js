import { toMils } from '../money/mils.js';
import { addSummaries } from '../progress.js';
import { remember } from '../remember.js';
import { isPaid } from '../tasks.js';
import { GROUP_KEYS, groupTasks } from './groups.js';
import { firstFew, sorted, TASK_ORDERS } from './order.js';

const BIGGEST_COUNT = 5;

const costs = (task) => toMils(task.cost) > 0;
const biggest = (tasks) => firstFew(tasks, TASK_ORDERS.cost, BIGGEST_COUNT);

// Worked out for each project and kept, so that the view across projects only adds them up.
const breakdownOf = remember((tasks) => {
  const priced = tasks.filter(costs);
  return {
    type: groupTasks(priced, 'type'),
    piece: groupTasks(priced, 'piece'),
    project: groupTasks(priced, 'project'),
    biggest: biggest(priced),
  };
});

/** Where the money of some builds goes, `by` type, piece or project. The dearest comes first. */
export function sharesOf(builds, by) {
  const shares = new Map();
  for (const { key, tasks, summary } of builds.flatMap((build) => breakdownOf(build.tasks)[by])) {
    if (!shares.has(key)) shares.set(key, { key, example: tasks[0], summaries: [] });
    shares.get(key).summaries.push(summary);
  }
  return [...shares.values()]
    .map(({ summaries, ...share }) => ({ ...share, ...addSummaries(summaries) }))
    .sort((a, b) => b.forecast - a.forecast || (a.key < b.key ? -1 : 1));
}

export const biggestCosts = (builds) =>
  biggest(builds.flatMap(({ tasks }) => breakdownOf(tasks).biggest));

const FIGURES = { spent: isPaid, toPay: (task) => !isPaid(task), forecast: () => true };

/** The tasks that make up a figure (`by` is "figure") or a share, dearest first. */
export function tasksBehind(builds, by, key) {
  const belongs = by === 'figure' ? FIGURES[key] : (task) => GROUP_KEYS[by]?.(task) === key;
  const tasks = builds.flatMap((build) => build.tasks.filter((t) => costs(t) && belongs?.(t)));
  return sorted(tasks, TASK_ORDERS.cost);
}
