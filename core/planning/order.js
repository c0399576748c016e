import { toMils } from '../money/mils.js';
import { summarize } from '../progress.js';
import { remember } from '../remember.js';
import { fold } from './fold.js';

const NEVER = '9999-99-99';
const compare = (a, b) => (a < b ? -1 : Number(a > b));

const ascending = (keyOf) => (a, b) => compare(keyOf(a), keyOf(b));
const descending = (keyOf) => (a, b) => compare(keyOf(b), keyOf(a));

const byAge = (a, b) => compare(a.createdAt ?? '', b.createdAt ?? '') || compare(a.id, b.id);
const thenOldest = (order) => (a, b) => order(a, b) || byAge(a, b);
const thenNewest = (order) => (a, b) => order(a, b) || byAge(b.project, a.project);

export const TASK_ORDERS = {
  due: thenOldest(ascending((task) => task.dueDate ?? NEVER)),
  added: byAge,
  name: thenOldest(ascending(remember((task) => fold(task.title)))),
  cost: thenOldest(descending((task) => toMils(task.cost))),
};

export const BUILD_ORDERS = {
  deadline: thenNewest(ascending(({ project }) => project.deadline ?? NEVER)),
  newest: thenNewest(() => 0),
  name: thenNewest(ascending(({ project }) => fold(project.character))),
  progress: thenNewest(descending(({ tasks }) => summarize(tasks).percent)),
};

export const sorted = (items, order) => [...items].sort(order);

/** The first `count` of `sorted(items, order)`, without sorting the rest. */
export function firstFew(items, order, count) {
  const best = [];
  for (const item of items) {
    let place = best.length;
    while (place > 0 && order(item, best[place - 1]) < 0) place -= 1;
    if (place < count) best.splice(place, 0, item);
    if (best.length > count) best.pop();
  }
  return best;
}
