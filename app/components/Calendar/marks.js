import { useTheme } from '../../theme/ThemeProvider';
import { View } from '../ui/View';

export const DEADLINE_ICON = 'flag';
export const EVENT_ICON = 'map-pin';

/** A task type's dot: filled while there is work left, a ring once it is all done. */
export function TypeDot({ type, done }) {
  const color = useTheme().colors[type];
  return (
    <View
      testID={`dot-${type}`}
      className="h-[7px] w-[7px] rounded-full border-[1.5px]"
      style={{ borderColor: color, backgroundColor: done ? undefined : color }}
    />
  );
}
