import { memo } from 'react';
import { mascotSvg } from '../../../core/theme/mascot';
import { SvgXml } from './svg';
import { View } from './View';

/** Moods: happy, cheering, curious, determined. */
export const Mascot = memo(function Mascot({ mood = 'happy', size = 72 }) {
  return (
    <View aria-hidden>
      <SvgXml xml={mascotSvg(mood)} width={size} height={size} />
    </View>
  );
});
