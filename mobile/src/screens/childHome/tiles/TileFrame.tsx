import { useState, type ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getCatalogIcon } from '../../../catalog/icons';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import type { TileLayoutProps } from './tileProps';

const EDGE_HEIGHT = 6;
const FACE_PADDING = 11;
const PRESS_CONFIG = { duration: 70 };

interface TileFrameProps extends Pick<
  TileLayoutProps,
  'icon' | 'appearance' | 'accessibilityLabel' | 'isDisabled' | 'onPress'
> {
  faceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A raised button whose face moves down over its edge while it is pressed or disabled. */
export function TileFrame({
  icon,
  appearance,
  accessibilityLabel,
  isDisabled,
  onPress,
  faceStyle,
  children,
}: TileFrameProps) {
  const styles = useStyles();
  const hue = useTheme().getHue(getCatalogIcon(icon).hue);
  const [isPressed, setIsPressed] = useState(false);
  const isRaised = appearance === 'available';
  const faceOffset = isRaised && (isPressed || isDisabled) ? EDGE_HEIGHT : 0;
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(faceOffset, PRESS_CONFIG) }],
  }));
  const appearanceStyle = isRaised
    ? [styles.raised, { backgroundColor: hue.tint }]
    : [styles.flat, styles[appearance]];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={styles.button}
    >
      {isRaised && <View style={[styles.edge, { backgroundColor: hue.solid }]} />}
      <Animated.View style={[styles.face, appearanceStyle, faceStyle, pressStyle]}>{children}</Animated.View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, getHue, radius }) => ({
  button: { flexGrow: 1, borderRadius: radius.childTile },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    bottom: 0,
    width: '100%',
    borderRadius: radius.childTile,
    opacity: 0.45,
  },
  face: {
    flexGrow: 1,
    padding: FACE_PADDING,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.childTile,
  },
  raised: { marginBottom: EDGE_HEIGHT },
  // A flat tile is as tall as a raised one with its edge, so completing a task moves no row.
  flat: { paddingBottom: FACE_PADDING + EDGE_HEIGHT },
  pending: {
    borderStyle: 'dashed',
    borderColor: getHue('gold').solid,
  },
  done: { borderColor: colors.border },
  greyed: { backgroundColor: colors.surfaceVariant },
}));
