import { useTheme } from '../../theme/ThemeProvider';

export function DayInput({ label, value, onChange, disabled }) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value ?? ''}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        background: 'none',
        border: 'none',
        outline: 'none',
        font: '1rem Poppins_400Regular',
        color: value ? colors.ink : colors.quiet,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
