import { percentOf } from '../../../core/progress';
import { TYPE_ICONS } from '../../constants/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { percent, shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Circle, Svg } from '../ui/svg';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

const SIZE = 108;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 43, strokeWidth: 22 };
const LENGTH = 2 * Math.PI * RING.r;

function Donut({ shares, whole }) {
  const { colors } = useTheme();
  const gap = shares.length > 1 ? 2 : 0;
  const lengths = shares.map(({ forecast }) => (LENGTH * forecast) / whole);
  return (
    <View aria-hidden className="-rotate-90">
      <Svg width={SIZE} height={SIZE} fill="none">
        {shares.map(({ key }, index) => (
          <Circle
            key={key}
            {...RING}
            stroke={colors[key]}
            strokeDasharray={`${Math.max(lengths[index] - gap, 1)} ${LENGTH}`}
            strokeDashoffset={-lengths.slice(0, index).reduce((sum, length) => sum + length, 0)}
          />
        ))}
      </Svg>
    </View>
  );
}

export function TypeChart({ shares, purse, onOpen }) {
  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2">
      <Donut shares={shares} whole={purse.forecast} />
      <View className="min-w-48 max-w-full flex-1">
        {shares.map(({ key, forecast }) => (
          <Tap
            key={key}
            className="flex-row flex-wrap content-center items-center justify-end gap-x-2"
            onPress={() => onOpen('type', key)}>
            <Icon name={TYPE_ICONS[key]} size={16} tone={key} />
            <Text variant="smallStrong" tone={key} className="grow">
              {t(`task.type.${key}`)}
            </Text>
            <Text variant="smallStrong">{shortMoney(forecast, purse.currency)}</Text>
            <Text variant="small" tone="quiet" className="min-w-9 text-right">
              {percent(percentOf(forecast, purse.forecast))}
            </Text>
          </Tap>
        ))}
      </View>
    </Card>
  );
}
