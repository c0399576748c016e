import { money, shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { BudgetBar } from '../Project/BudgetBar';
import { BudgetOutlook, SpentOfBudget } from '../Project/BudgetOutlook';
import { Card } from '../ui/Card';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export function SpendingSummary({ purse, onOpen }) {
  const { currency, unbudgeted } = purse;
  return (
    <Card className="gap-2.5">
      <SpentOfBudget purse={purse} variant="title" />
      <BudgetBar purse={purse} className="h-3.5" />
      <BudgetOutlook purse={purse} />
      {unbudgeted > 0 && (
        <Text variant="small" tone="quiet">
          {t('spending.unbudgeted', { amount: shortMoney(unbudgeted, currency) })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {['spent', 'toPay', 'forecast'].map((figure) => (
          <Tap
            key={figure}
            className="grow rounded-control bg-soft px-2.5 py-2"
            onPress={() => onOpen('figure', figure)}>
            <Text variant="label" tone="quiet">
              {t(`spending.figure.${figure}`)}
            </Text>
            <Text variant="strong">{money(purse[figure], currency)}</Text>
          </Tap>
        ))}
      </View>
    </Card>
  );
}
