import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { RowCard } from '../layout/RowCard';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  children: ReactNode;
}

/** Pulses the `SkeletonBlock`s inside it, and reads as "Loading". */
export function Skeleton({ children }: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({ height, width = '100%', borderRadius }: SkeletonBlockProps) {
  const { colors, radius } = useTheme();
  return (
    <View
      style={{ height, width, borderRadius: borderRadius ?? radius.control, backgroundColor: colors.border }}
    />
  );
}

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({ rowCount = 5 }: ListSkeletonProps) {
  const styles = useStyles();
  return (
    <Skeleton>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={44} height={44} />
            <View style={styles.lines}>
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
        ))}
      </RowCard>
    </Skeleton>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
