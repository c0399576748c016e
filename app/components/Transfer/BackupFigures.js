import { t } from '../../utils/i18n';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

/** Takes counts of `projects`, `tasks` and `pictures`. */
export function BackupFigures(counts) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(counts).map(([name, count]) => (
        <View key={name} accessible className="grow items-center rounded-control bg-soft p-2">
          <Text variant="heading">{count}</Text>
          <Text variant="label" tone="quiet">
            {t(`transfer.backup.${name}`, { count })}
          </Text>
        </View>
      ))}
    </View>
  );
}
