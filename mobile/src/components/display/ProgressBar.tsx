import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

const SPRING_CONFIG = { duration: 500, dampingRatio: 0.7 };

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  /** A colour value; the theme's primary by default. */
  color?: string;
  trackColor?: string;
  height?: number;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color,
  trackColor,
  height = 8,
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  const animatedPercentage = useSharedValue(percentage);
  const widthStyle = useAnimatedStyle(() => ({ width: `${Math.max(animatedPercentage.get(), 0)}%` }));

  useEffect(() => {
    animatedPercentage.set(withSpring(percentage, SPRING_CONFIG));
  }, [animatedPercentage, percentage]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { height, backgroundColor: trackColor ?? colors.surfaceVariant }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color ?? colors.primary }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.full },
}));
