import { View } from 'react-native';
import { Text } from '../ui/Text';

/** The character, with the series beneath it. */
export function BuildName({ project, variant = 'name', lines = 2, className }) {
  return (
    <View className={className}>
      <Text variant={variant} numberOfLines={lines}>
        {project.character}
      </Text>
      {Boolean(project.series) && (
        <Text variant="small" tone="quiet" numberOfLines={1}>
          {project.series}
        </Text>
      )}
    </View>
  );
}
