import { toMils } from '../../core/money/mils';
import { shoppingTotals } from '../../core/planning/shopping';
import { money } from './format';
import { t } from './i18n';

export const totalsText = (shopping) =>
  shoppingTotals(shopping)
    .map(({ mils, currency }) => money(mils, currency))
    .join(' + ');

function line({ title, cost, link }, currency) {
  const mils = toMils(cost);
  return ['[ ]', title, mils > 0 && `- ${money(mils, currency)}`, link].filter(Boolean).join(' ');
}

/** The shopping list as plain text, for a message or a notes app. */
export function shoppingText(shopping) {
  const sections = shopping.map(({ project, tasks }) =>
    [`${project.character}:`, ...tasks.map((task) => line(task, project.currency))].join('\n')
  );
  return [...sections, t('shopping.total', { total: totalsText(shopping) })].join('\n\n');
}
