import { CountDot } from './Badge';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { View } from './View';

const KINDS = {
  outline: { Face: View, face: 'border border-line bg-card', tone: 'ink' },
  primary: { Face: Gradient, face: '', tone: 'on-accent' },
  plain: { Face: View, face: '', tone: 'quiet' },
};

export function IconButton({ icon, kind = 'outline', count, className = '', ...props }) {
  const { Face, face, tone } = KINDS[kind];
  return (
    <Tap className={`items-center justify-center ${className}`} {...props}>
      <Face className={`h-11 w-11 items-center justify-center rounded-control ${face}`}>
        <Icon name={icon} tone={tone} />
      </Face>
      <CountDot count={count} />
    </Tap>
  );
}
