import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export function SettingsGroup({ title, children }) {
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="label" tone="quiet" className="px-1">
        {title}
      </Text>
      <Card small>{children}</Card>
    </View>
  );
}
