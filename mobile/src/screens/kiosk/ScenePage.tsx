import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SceneBackground } from '../../components/art/SceneBackground';
import { createStyles } from '../../theme/createStyles';

/** Keeps the artwork below the keys of a PIN pad. */
const SCENE_HEIGHT_RATIO = 0.21;

/** A page over the theme's scene. Its content scrolls by itself and pads for the bottom inset. */
export function ScenePage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();

  return (
    <View style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <SceneBackground maxSceneHeight={height * SCENE_HEIGHT_RATIO} />
      <View style={[styles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
}));
