import { addSummaries, summarize } from '../progress.js';
import { remember } from '../remember.js';
import { isPaid } from '../tasks.js';
import { byCurrency } from './budget.js';
import { sorted, TASK_ORDERS } from './order.js';

const toBuyIn = remember((tasks) =>
  sorted(
    tasks.filter((task) => task.status === 'to_buy'),
    TASK_ORDERS.due
  )
);

/** The same builds with only their To Buy tasks, leaving out those that need nothing. */
export const shoppingOf = (builds) =>
  builds
    .map(({ project, tasks }) => ({ project, tasks: toBuyIn(tasks) }))
    .filter(({ tasks }) => tasks.length > 0);

/** What has been ordered or bought of the list as it was when the trip began. */
export const boughtSince = (shopping, currentTask) =>
  shopping
    .flatMap(({ tasks }) => tasks.map(({ id }) => currentTask(id)))
    .filter((task) => task && isPaid(task));

/** `[{ currency, count, mils }]` for a shopping list. */
export const shoppingTotals = (shopping) =>
  byCurrency(shopping).map(({ currency, builds }) => {
    const { total, toPay } = addSummaries(builds.map(({ tasks }) => summarize(tasks)));
    return { currency, count: total, mils: toPay };
  });
