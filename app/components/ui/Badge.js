import { Text } from './Text';
import { View } from './View';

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

/** A number at the top corner of its parent, when there is something to count. */
export function CountDot({ count }) {
  if (!count) return null;
  return (
    <View className="absolute -right-0.5 -top-0.5 min-w-5 items-center rounded-full bg-accent px-1 py-0.5">
      <Text variant="tiny" tone="on-accent" maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
    </View>
  );
}
