import Svg, { Path } from 'react-native-svg';
import { fixedColors, gradients } from '../../../core/theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../ui/Icon';
import { View } from '../ui/View';

// Each family is an embroidered patch with its own outline: [colour, lobes, depth of a lobe].
const PATCHES = {
  tasks: ['accent', 12, 2],
  crafts: ['coral', 5, 4.5],
  builds: ['blue', 8, 3],
  planning: ['mint', 4, 4],
  friends: ['sunset', 6, 4],
};
const POINTS = 120;

function outline(lobes, depth) {
  const points = Array.from({ length: POINTS }, (_, index) => {
    const angle = (index / POINTS) * 2 * Math.PI;
    const radius = 48 - depth + depth * Math.cos(lobes * angle);
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const SHAPES = Object.fromEntries(
  Object.entries(PATCHES).map(([family, [gradient, lobes, depth]]) => [
    family,
    {
      path: outline(lobes, depth),
      cloth: gradients[gradient][0],
      edge: gradients[gradient].at(-1),
    },
  ])
);
const STITCHING = 'M0 -31A31 31 0 1 1 0 31A31 31 0 1 1 0 -31';

/** `outlined` gives it a white edge, for a coloured ground. */
export function AchievementBadge({ achievement, locked, outlined, size = 56 }) {
  const { colors } = useTheme();
  const { path, cloth, edge } = SHAPES[achievement.family];
  const rim = outlined ? fixedColors.paper : edge;
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Path
          d={path}
          fill={locked ? colors.other : cloth}
          stroke={locked ? colors.other : rim}
          strokeWidth={4}
          opacity={locked ? 0.2 : 1}
        />
        <Path
          d={STITCHING}
          fill="none"
          stroke={locked ? colors.page : fixedColors.paper}
          strokeWidth={2.5}
          strokeDasharray="6 6.17"
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute">
        <Icon name={achievement.icon} size={size * 0.36} tone={locked ? 'other' : 'on-accent'} />
      </View>
    </View>
  );
}
