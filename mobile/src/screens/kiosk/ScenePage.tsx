import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SceneBackground } from '../../components/art/SceneBackground';
import { createStyles } from '../../theme/createStyles';
import { LAYOUT } from '../../theme/metrics';

/** Keeps the artwork below the keys of a PIN pad. */
const SCENE_HEIGHT_RATIOS = { short: 0.12, regular: 0.21 };

/** A page over the theme's scene. Its content scrolls by itself and pads for the bottom inset. */
export function ScenePage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const sceneHeight = height * SCENE_HEIGHT_RATIOS[height < LAYOUT.regularMinHeight ? 'short' : 'regular'];

  return (
    <View style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <SceneBackground maxSceneHeight={sceneHeight} />
      <View style={styles.scrim} />
      <View style={[styles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  fill: { flex: 1 },
  // A gradient that fills the window is too bright for the dark scheme.
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
    opacity: colorScheme === 'dark' ? 0.35 : 0,
  },
}));
