import Feather from '@expo/vector-icons/Feather';
import { fixedColors } from '../../../core/theme/palette';
import { useTheme } from '../../theme/ThemeProvider';

export function Icon({ name, size = 20, tone = 'ink' }) {
  const color = useTheme().colors[tone] ?? fixedColors[tone];
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
