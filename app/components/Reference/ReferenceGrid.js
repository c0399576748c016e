import { t } from '../../utils/i18n';
import { PhotoTile } from '../Picture/PhotoTile';
import { List } from '../ui/List';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { referenceLabel, viewReferences } from './ReferenceViewer';

export function ReferenceGrid({ references, tagged, readOnly, ...list }) {
  const drawTile = ({ item, index }) => (
    <View className="p-1">
      <PhotoTile
        imageKey={item.storageKey}
        label={referenceLabel(item, index)}
        className="aspect-square items-start justify-end p-1.5"
        onPress={() => viewReferences({ references, startAt: index, readOnly })}>
        {tagged && (
          <View className="rounded-badge bg-card px-2 py-0.5">
            <Text variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`references.categories.${item.category}`)}
            </Text>
          </View>
        )}
      </PhotoTile>
    </View>
  );
  return (
    <View className="-mx-1 flex-1">
      <List underButton numColumns={3} data={references} renderItem={drawTile} {...list} />
    </View>
  );
}
