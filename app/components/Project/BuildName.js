import { Text } from '../ui/Text';
import { View } from '../ui/View';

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
