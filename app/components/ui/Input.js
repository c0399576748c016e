import { TextInput } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/** A bare text input in the theme's type and colours. */
export function Input({ className = '', ...props }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.quiet}
      cursorColor={colors['accent-ink']}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      className={`min-w-0 font-regular text-[1rem] text-ink web:outline-none ${className}`}
      {...props}
    />
  );
}
