import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

const KINDS = {
  primary: { Face: Gradient, face: '', tone: 'on-accent' },
  outline: { Face: View, face: 'border border-line bg-card', tone: 'ink' },
  danger: { Face: View, face: 'bg-danger-soft', tone: 'danger' },
  plain: { Face: View, face: '', tone: 'accent-ink' },
};

export function Button({ title, kind = 'primary', icon, small, busy, disabled, label, ...props }) {
  const { Face, face, tone } = KINDS[kind];
  const { colors } = useTheme();
  const size = small ? 'min-h-12 gap-1.5 px-3' : 'min-h-[52px] gap-2 px-5';
  return (
    <Tap label={label ?? title} disabled={disabled || busy} aria-busy={busy} {...props}>
      <Face
        className={`grow flex-row items-center justify-center rounded-control py-2 ${size} ${face} ${disabled ? 'opacity-50' : 'opacity-100'}`}>
        {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
        {icon && !busy && <Icon name={icon} size={small ? 16 : 18} tone={tone} />}
        <Text variant={small ? 'smallStrong' : 'strong'} tone={tone} className="shrink text-center">
          {title}
        </Text>
      </Face>
    </Tap>
  );
}
