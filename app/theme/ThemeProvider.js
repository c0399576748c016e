import { StatusBar } from 'expo-status-bar';
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from '../../core/theme/palette';
import { View } from '../components/ui/View';
import { vars } from './styling';

function makeTheme(name) {
  const colors = palettes[name];
  const variables = Object.entries(colors).map(([token, color]) => [`--${token}`, color]);
  return { isDark: name === 'dark', colors, variables: vars(Object.fromEntries(variables)) };
}

const THEMES = { cream: makeTheme('cream'), dark: makeTheme('dark') };
const ThemeContext = createContext(THEMES.cream);

/** `{ isDark, colors }`, for the places where a class name cannot go. */
export const useTheme = () => useContext(ThemeContext);

/** Declares the colour variables. An overlay needs its own, as a browser draws it outside the app. */
export function ThemeScope({ children }) {
  return (
    <View className="flex-1" style={useTheme().variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ choice, children }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'cream';
  const theme = THEMES[choice === 'system' ? system : choice];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
