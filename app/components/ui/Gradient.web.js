import { gradients } from '../../../core/theme/palette';
import { View } from './View';

// CSS needs no measuring, which would draw each gradient twice.
export function Gradient({ name = 'accent', className = '', ...props }) {
  const backgroundImage = `linear-gradient(to bottom right, ${gradients[name].join()})`;
  return <View className={`overflow-hidden ${className}`} style={{ backgroundImage }} {...props} />;
}
