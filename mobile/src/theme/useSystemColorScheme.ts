import { useColorScheme } from 'react-native';
import type { ColorScheme } from './buildTheme';

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}
