import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { remember } from '../../../core/remember';
import { openProject } from '../../actions/projects';
import { StoredImage } from '../Picture/StoredImage';
import { BuildName } from '../Project/BuildName';
import { DeadlineBadge } from '../Project/DeadlineBadge';
import { ProgressDial } from '../Project/ProgressDial';
import { Card } from '../ui/Card';

const GAP = 10;
const widthOf = ({ project }) => (project.coverKey ? 298 : 230);
const COVER = { width: 60, alignSelf: 'stretch', borderRadius: 12 };

const BuildTile = memo(function BuildTile({ build }) {
  const { coverKey } = build.project;
  return (
    <Card
      small
      className="min-h-[105px] grow flex-row items-center gap-2"
      style={{ width: widthOf(build), marginRight: GAP }}
      onPress={() => openProject(build.project)}>
      {Boolean(coverKey) && <StoredImage imageKey={coverKey} thumb style={COVER} />}
      <View className="flex-1 gap-1.5 pl-1">
        <BuildName project={build.project} lines={1} />
        <DeadlineBadge build={build} />
      </View>
      <ProgressDial build={build} size={58} />
    </Card>
  );
});

const drawTile = ({ item }) => <BuildTile build={item} />;
const projectIdOf = ({ project }) => project.id;
const MARGINS = { paddingLeft: 16, paddingRight: 6 };

// Widths are known, so nothing is measured before the first tiles show, as FlashList would.
const placesOf = remember((builds) => {
  let offset = MARGINS.paddingLeft;
  return builds.map((build, index) => {
    const place = { index, offset, length: widthOf(build) + GAP };
    offset += place.length;
    return place;
  });
});
const placeOf = (builds, index) => placesOf(builds)[index];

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
