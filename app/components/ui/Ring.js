import { useTheme } from '../../theme/ThemeProvider';
import { percent as formatPercent } from '../../utils/format';
import { Arc } from './Arc';
import { Circle, Svg } from './svg';
import { Text } from './Text';
import { View } from './View';

function variantFor(size) {
  if (size >= 80) return 'name';
  return size > 56 ? 'smallStrong' : 'tiny';
}

/** `onGradient` draws it in dark ink, for a coloured card. */
export function Ring({ percent, label, size = 54, tone = 'accent', onGradient }) {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size / 10);
  const shape = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const length = 2 * Math.PI * shape.r;
  const filled = Math.min(percent, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      className="items-center justify-center"
      style={{ width: size, height: size }}>
      <View className="absolute -rotate-90">
        <Svg width={size} height={size} fill="none">
          <Circle
            {...shape}
            stroke={colors[onGradient ? 'on-accent' : 'chip']}
            opacity={onGradient ? 0.16 : 1}
          />
          <Arc
            {...shape}
            stroke={colors[onGradient ? 'on-accent' : tone]}
            strokeLinecap="round"
            strokeDasharray={`${length} ${length}`}
            opacity={filled === 0 ? 0 : 1}
            offset={length * (1 - filled / 100)}
          />
        </Svg>
      </View>
      <Text
        variant={variantFor(size)}
        tone={onGradient ? 'on-accent' : 'ink'}
        maxFontSizeMultiplier={1.2}>
        {formatPercent(percent)}
      </Text>
    </View>
  );
}
