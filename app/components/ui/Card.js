import { Tap } from './Tap';
import { View } from './View';

export function Card({ small, className = '', ...props }) {
  const Frame = props.onPress ? Tap : View;
  const shape = small ? 'rounded-row border p-3' : 'rounded-card border-thick p-4';
  return <Frame className={`border-line bg-card ${shape} ${className}`} {...props} />;
}
