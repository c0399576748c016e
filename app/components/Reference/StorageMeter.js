import { useStorage } from '../../hooks/useReferences';
import { locale } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

const NEARLY_FULL = 0.95;
const oneDecimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

export function storageSize(bytes) {
  const [unit, bytesInUnit] = bytes < 1e9 ? ['MB', 1e6] : ['GB', 1e9];
  return t(`references.storage.${unit}`, { size: oneDecimal.format(bytes / bytesInUnit) });
}

export function StorageMeter() {
  const { used, limit } = useStorage();
  const share = Math.min(1, used / limit);
  const summary = t('references.storage.used', {
    used: storageSize(used),
    limit: storageSize(limit),
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('references.storage.label')}
      aria-valuenow={Math.round(share * 100)}
      aria-valuetext={summary}
      className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="label" tone="quiet">
          {t('references.storage.label')}
        </Text>
        <Text variant="small" tone="quiet">
          {summary}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-chip">
        <View
          className={`h-2 rounded-full ${share < NEARLY_FULL ? 'bg-accent' : 'bg-danger'}`}
          style={{ width: `${share * 100}%`, minWidth: used > 0 ? 8 : 0 }}
        />
      </View>
    </View>
  );
}
