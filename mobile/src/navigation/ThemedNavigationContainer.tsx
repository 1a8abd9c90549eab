import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import type { Theme } from '../theme/buildTheme';
import { useTheme } from '../theme/ThemeProvider';

function buildNavigationTheme({ colors, colorScheme }: Theme): NavigationTheme {
  const { primary, background, surface, text, border, danger } = colors;
  return {
    dark: colorScheme === 'dark',
    colors: { primary, background, card: surface, text, border, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
