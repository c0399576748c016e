import { encouragementFor } from '../../../core/planning/encouragement';
import { useToday } from '../../hooks/useToday';
import { t } from '../../utils/i18n';
import { Mascot } from '../ui/Mascot';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export function MascotBubble({ builds }) {
  const { line, mood, ...facts } = encouragementFor(builds, useToday());
  return (
    <View className="flex-row items-end gap-1">
      <Mascot mood={mood} size={76} />
      <View className="mb-2 min-h-16 flex-1 justify-center rounded-row rounded-bl-sm border border-line bg-soft px-3.5 py-2.5">
        <Text variant="small" dir="ltr">
          {t(`home.mascot.${line}`, facts)}
        </Text>
      </View>
    </View>
  );
}
