import { toMils } from './money/mils.js';
import { remember } from './remember.js';
import { isDone, isPaid } from './tasks.js';

export const percentOf = (part, whole) => (whole === 0 ? 0 : Math.round((part * 100) / whole));

function summaryOf({ total, done, spent, toPay }) {
  return {
    total,
    done,
    percent: percentOf(done, total),
    finished: total > 0 && done === total,
    spent,
    toPay,
    forecast: spent + toPay,
  };
}

/** Progress and money (in mils) of some tasks in one currency. */
export const summarize = remember((tasks) => {
  const counts = { total: tasks.length, done: 0, spent: 0, toPay: 0 };
  for (const task of tasks) {
    if (isDone(task)) counts.done += 1;
    counts[isPaid(task) ? 'spent' : 'toPay'] += toMils(task.cost);
  }
  return summaryOf(counts);
});

export function addSummaries(summaries) {
  const counts = { total: 0, done: 0, spent: 0, toPay: 0 };
  for (const summary of summaries) {
    counts.total += summary.total;
    counts.done += summary.done;
    counts.spent += summary.spent;
    counts.toPay += summary.toPay;
  }
  return summaryOf(counts);
}
