import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { ThemeName } from '../../domain/entities';
import { THEME_COLORS } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { SCENE_VIEW_BOX, SCENES } from './scenes';

interface SceneBackgroundProps {
  /** Defaults to the current theme. */
  themeName?: ThemeName;
  maxSceneHeight?: number;
}

/** Fills its parent with the theme's gradient, and draws the theme's scene along the bottom edge. */
export const SceneBackground = memo(function SceneBackground({
  themeName,
  maxSceneHeight = 340,
}: SceneBackgroundProps) {
  const theme = useTheme();
  const name = themeName ?? theme.name;
  const Scene = SCENES[name];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <LinearGradient colors={THEME_COLORS[name].headerGradient} style={StyleSheet.absoluteFill} />
      <View style={[styles.scene, { maxHeight: maxSceneHeight }]}>
        <Svg width="100%" height="100%" viewBox={SCENE_VIEW_BOX} preserveAspectRatio="xMaxYMax meet">
          <Scene />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
  scene: { height: '100%' },
});
