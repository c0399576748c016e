import { memo } from 'react';
import { openProject } from '../../actions/projects';
import { StoredImage } from '../Picture/StoredImage';
import { BuildName } from '../Project/BuildName';
import { DeadlineBadge } from '../Project/DeadlineBadge';
import { ProgressDial } from '../Project/ProgressDial';
import { Card } from '../ui/Card';
import { Strip } from '../ui/Strip';
import { View } from '../ui/View';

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

const drawTile = (build) => <BuildTile build={build} />;
const projectIdOf = ({ project }) => project.id;
const roomFor = (build) => widthOf(build) + GAP;

export function BuildStrip({ builds }) {
  return <Strip items={builds} draw={drawTile} keyOf={projectIdOf} widthOf={roomFor} />;
}
