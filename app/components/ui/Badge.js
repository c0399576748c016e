import { View } from 'react-native';
import { Text } from './Text';

const TINTS = {
  'accent-ink': 'bg-soft',
  quiet: 'bg-chip',
  danger: 'bg-danger-soft',
  warn: 'bg-warn-soft',
  good: 'bg-good-soft',
};

export const tintOf = (tone) => TINTS[tone];

export function Badge({ text, tone = 'accent-ink' }) {
  return (
    <View className={`self-start rounded-badge px-2 py-1 ${tintOf(tone)}`}>
      <Text variant="label" tone={tone}>
        {text}
      </Text>
    </View>
  );
}
