import { createContext, useContext, useMemo, type ReactNode } from 'react';
import type { ThemeName } from '../domain/entities';
import { buildTheme, DEFAULT_THEME_NAME, type ColorScheme, type Theme } from './buildTheme';

const ThemeContext = createContext(buildTheme(DEFAULT_THEME_NAME, 'light'));

interface ThemeProviderProps {
  name: ThemeName;
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ name, colorScheme, children }: ThemeProviderProps) {
  const theme = useMemo(() => buildTheme(name, colorScheme), [name, colorScheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
