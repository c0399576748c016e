import { Switch } from 'react-native';
import { fixedColors } from '../../../core/theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { tintOf } from './Badge';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

/** A row of a menu or of settings. `end` is what stands at its right: a chevron by default. */
export function MenuRow({ icon, title, detail, danger, end, ...props }) {
  const Frame = props.onPress ? Tap : View;
  const tone = danger ? 'danger' : 'accent-ink';
  const chevron = props.onPress && <Icon name="chevron-right" size={18} tone="quiet" />;
  return (
    <Frame className="flex-row items-center gap-3 py-2" {...props}>
      {icon && (
        <View className={`h-10 w-10 items-center justify-center rounded-full ${tintOf(tone)}`}>
          <Icon name={icon} size={18} tone={tone} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="strong" tone={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {end === undefined ? chevron : end}
    </Frame>
  );
}

export function SwitchRow({ value, onChange, ...row }) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      aria-label={row.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.control, true: colors.accent }}
      thumbColor={fixedColors.paper}
      activeThumbColor={fixedColors.paper}
      hitSlop={12}
    />
  );
  return <MenuRow {...row} end={toggle} />;
}
