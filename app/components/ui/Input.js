import { TextInput } from 'react-native';
import { classProps } from '../../theme/styling';
import { useTheme } from '../../theme/ThemeProvider';

const LOOK = 'min-w-0 font-regular text-[1rem] text-ink web:outline-none';

/** A bare text input in the theme's type and colours. */
export function Input({ className = '', style, ...props }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.quiet}
      cursorColor={colors['accent-ink']}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...classProps(`${LOOK} ${className}`, style)}
      {...props}
    />
  );
}
