import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

export function SectionTitle({ title, action, className = '' }) {
  return (
    <View className={`min-h-12 flex-row items-center gap-3 ${className}`}>
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </Text>
      {action && (
        <Tap className="shrink flex-row items-center justify-end gap-1.5" onPress={action.onPress}>
          {action.icon && <Icon name={action.icon} size={15} tone="accent-ink" />}
          <Text variant="smallStrong" tone="accent-ink" className="shrink">
            {action.title}
          </Text>
        </Tap>
      )}
    </View>
  );
}
