import { tintOf } from './Badge';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

/** A tinted line that explains something, with at most one thing to do about it. */
export function Notice({ text, tone = 'accent-ink', icon = 'info', action, className = '' }) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row items-center gap-2.5 rounded-control px-3 ${tintOf(tone)} ${className}`}>
      <Icon name={icon} size={18} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2.5">
        <Text variant="small" className="min-w-0 shrink grow basis-32 py-2.5">
          {text}
        </Text>
        {action && (
          <Tap className="max-w-full justify-center" onPress={action.onPress}>
            <Text variant="smallStrong" tone={tone} className="text-right underline">
              {action.title}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}
