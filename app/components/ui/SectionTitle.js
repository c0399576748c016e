import { View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';

export function SectionTitle({ title, action, className = '' }) {
  return (
    <View className={`min-h-12 flex-row items-center gap-3 ${className}`}>
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </Text>
      {action && (
        <Tap className="shrink items-end justify-center" onPress={action.onPress}>
          <Text variant="smallStrong" tone="accent-ink">
            {action.title}
          </Text>
        </Tap>
      )}
    </View>
  );
}
