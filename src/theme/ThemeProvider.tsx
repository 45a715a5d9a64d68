import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { CHART_COLORS, COLORS, type ColorScheme, type Colors } from './tokens';

type ThemePreference = ColorScheme | 'system';

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createVariables(colors: Colors) {
  const entries = Object.entries(colors).map(([name, hexColor]) => [
    `--color-${name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`,
    toRgbChannels(hexColor),
  ]);
  return vars(Object.fromEntries(entries));
}

function createTheme(scheme: ColorScheme) {
  return {
    scheme,
    colors: COLORS[scheme],
    chartColors: CHART_COLORS[scheme],
    /** Style that defines the CSS variables behind the Tailwind color classes. */
    variables: createVariables(COLORS[scheme]),
  };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

interface ThemeProviderProps {
  preference?: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference = 'system', children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  return (
    <ThemeContext.Provider value={theme}>
      <View style={theme.variables} className="flex-1 bg-background">
        {children}
      </View>
    </ThemeContext.Provider>
  );
}
