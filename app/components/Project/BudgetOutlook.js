import { shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Text } from '../ui/Text';

export function SpentOfBudget({ purse, variant = 'heading' }) {
  const { spent, budget, overBy, currency } = purse;
  return (
    <Text variant={variant} tone={overBy > 0 ? 'danger' : 'ink'}>
      {shortMoney(spent, currency)}
      <Text variant="small" tone="quiet">
        {budget === null
          ? t('spending.spentSuffix')
          : t('spending.ofBudget', { budget: shortMoney(budget, currency) })}
      </Text>
    </Text>
  );
}

function outlookOf({ budget, forecast, overBy, forecastOverBy, spare }) {
  if (budget === null || forecast === 0) return null;
  if (overBy > 0) return { line: 'over', mils: overBy, tone: 'danger' };
  if (forecastOverBy > 0) return { line: 'forecastOver', mils: forecastOverBy, tone: 'warn' };
  return { line: spare > 0 ? 'under' : 'exact', mils: spare, tone: 'good' };
}

/** Red once spending passes the budget, and amber when only the forecast does. */
export function BudgetOutlook({ purse }) {
  const outlook = outlookOf(purse);
  if (!outlook) return null;
  return (
    <Text variant="smallStrong" tone={outlook.tone}>
      {t(`spending.outlook.${outlook.line}`, { amount: shortMoney(outlook.mils, purse.currency) })}
    </Text>
  );
}
