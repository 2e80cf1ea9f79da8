import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';

import { useTheme } from '../../theme';

/** Gives the navigators the page color, which shows behind a screen while it slides. */
export function NavigationTheme({ children }) {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
