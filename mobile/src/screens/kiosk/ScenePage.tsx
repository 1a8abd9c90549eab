import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SceneBackground } from '../../components/art/SceneBackground';
import { createStyles } from '../../theme/createStyles';

/** A page over the theme's scene. Its content scrolls by itself and pads for the bottom inset. */
export function ScenePage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <SceneBackground />
      <View style={[styles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
}));
