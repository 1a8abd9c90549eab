import type { StyleSheet } from 'react-native';
import type { Theme } from './buildTheme';
import { useTheme } from './ThemeProvider';

/** Returns a hook for a component's styles. `buildStyles` runs once per theme, not per instance. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
) {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
