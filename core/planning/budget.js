import { toMils } from '../money/mils.js';
import { addSummaries, percentOf, summarize } from '../progress.js';

const budgetOf = (project) => (project.budget === null ? null : toMils(project.budget));

/** How spending stands against a budget. Without one, nothing is ever over. */
function standing({ spent, forecast }, budget) {
  if (budget === null) return { budget, overBy: 0, forecastOverBy: 0, spare: 0, percentUsed: null };
  return {
    budget,
    overBy: Math.max(spent - budget, 0),
    forecastOverBy: Math.max(forecast - budget, 0),
    spare: Math.max(budget - forecast, 0),
    percentUsed: budget === 0 && spent > 0 ? 100 : percentOf(spent, budget),
  };
}

const summaryOf = (builds) => addSummaries(builds.map(({ tasks }) => summarize(tasks)));

/**
 * The money of builds (`{ project, tasks }`) that share a currency. What is spent on a project
 * with no budget counts in the totals, but never against the other projects' budgets.
 */
export function purseOf(builds) {
  const budgeted = builds.filter(({ project }) => project.budget !== null);
  const budget = budgeted.reduce((sum, { project }) => sum + budgetOf(project), 0);
  const all = summaryOf(builds);
  const covered = summaryOf(budgeted);
  return {
    ...all,
    ...standing(covered, budgeted.length > 0 ? budget : null),
    currency: builds[0].project.currency,
    covered,
    unbudgeted: budgeted.length > 0 ? all.spent - covered.spent : 0,
  };
}

/** Currencies are never added together, so each has its own builds. The most used comes first. */
export function byCurrency(builds) {
  const groups = new Map();
  for (const build of builds) {
    const { currency } = build.project;
    if (!groups.has(currency)) groups.set(currency, []);
    groups.get(currency).push(build);
  }
  return [...groups]
    .map(([currency, members]) => ({ currency, builds: members }))
    .sort((a, b) => b.builds.length - a.builds.length || (a.currency < b.currency ? -1 : 1));
}
