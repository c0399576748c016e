import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import { gradients } from '../../../core/theme/palette';

const StyledGradient = cssInterop(LinearGradient, { className: 'style' });
const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient({ name = 'accent', className = '', ...props }) {
  return (
    <StyledGradient
      colors={gradients[name]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      className={`overflow-hidden ${className}`}
      {...props}
    />
  );
}
