import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';

const DARK_COLOR = '#14111C';
const GRADIENT_START = { x: 0.3, y: 0 };
const GRADIENT_END = { x: 0.7, y: 1.2 };
const RING_RADII = [70, 120, 170, 220];

/** The theme's colour and concentric rings, instead of its scene. */
export function TeenBackground() {
  const styles = useStyles();
  const { gradient } = useTheme();
  return (
    <LinearGradient
      colors={[gradient[0], DARK_COLOR]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={StyleSheet.absoluteFill}
    >
      {RING_RADII.map((radius) => (
        <View
          key={radius}
          style={[styles.ring, { width: 2 * radius, height: 2 * radius, margin: -radius }]}
        />
      ))}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  ring: {
    position: 'absolute',
    right: spacing.xl,
    bottom: 0,
    borderWidth: 1,
    borderColor: colors.onScene,
    borderRadius: radius.full,
    opacity: 0.1,
  },
}));
