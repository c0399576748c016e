import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { openProject } from '../../actions/projects';
import { StoredImage } from '../Picture/StoredImage';
import { DeadlineBadge } from '../Project/DeadlineBadge';
import { ProgressDial } from '../Project/ProgressDial';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const COVER = { width: 60, alignSelf: 'stretch', borderRadius: 12 };

const BuildTile = memo(function BuildTile({ build }) {
  const { character, series, coverKey } = build.project;
  return (
    <Card
      small
      className={`mr-2.5 min-h-[105px] grow flex-row items-center gap-2 ${coverKey ? 'w-[298px]' : 'w-[230px]'}`}
      onPress={() => openProject(build.project)}>
      {Boolean(coverKey) && <StoredImage imageKey={coverKey} thumb style={COVER} />}
      <View className="flex-1 gap-1.5 pl-1">
        <View>
          <Text variant="name" numberOfLines={1}>
            {character}
          </Text>
          {Boolean(series) && (
            <Text variant="small" tone="quiet" numberOfLines={1}>
              {series}
            </Text>
          )}
        </View>
        <DeadlineBadge build={build} />
      </View>
      <ProgressDial build={build} size={58} />
    </Card>
  );
});

const drawTile = ({ item }) => <BuildTile build={item} />;
const projectIdOf = ({ project }) => project.id;
const MARGINS = { paddingLeft: 16, paddingRight: 6 };
// Tiles are all one width, so nothing is measured before the first ones show, as FlashList would.
const TILE_PITCH = 240;
const placeOf = (_, index) => ({
  index,
  length: TILE_PITCH,
  offset: MARGINS.paddingLeft + TILE_PITCH * index,
});

export function BuildStrip({ builds }) {
  return (
    <View className="-mx-4">
      <FlatList
        horizontal
        data={builds}
        renderItem={drawTile}
        keyExtractor={projectIdOf}
        getItemLayout={placeOf}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={MARGINS}
      />
    </View>
  );
}
