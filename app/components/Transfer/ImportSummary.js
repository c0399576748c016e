import { money } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

function Figure({ label, value, className }) {
  return (
    <View accessible className={className}>
      <Text variant="label" tone="on-accent">
        {label}
      </Text>
      <Text variant="title" tone="on-accent">
        {value}
      </Text>
    </View>
  );
}

export function ImportSummary({ review, currency }) {
  const isConfirmed =
    review.unclear.length + review.warnings.length === 0 &&
    review.rows.some((row) => row.agrees && row.kind === 'total');
  return (
    <Gradient className="gap-1 rounded-card px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-6">
        <Figure label={t('transfer.import.tasks')} value={review.ready.length} />
        <Figure
          className="items-end"
          label={t('transfer.import.total')}
          value={money(review.total, currency)}
        />
      </View>
      {isConfirmed && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="check-circle" size={15} tone="on-accent" />
          <Text variant="small" tone="on-accent" className="flex-1">
            {t('transfer.import.agrees')}
          </Text>
        </View>
      )}
    </Gradient>
  );
}
