import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import approvalSparkles from '../../../../assets/animations/approval-sparkles.json';
import tileConfetti from '../../../../assets/animations/tile-confetti.json';
import { CoinAmount } from '../../../components/display/CoinAmount';
import { useServices } from '../../../services/ServicesContext';
import { createStyles } from '../../../theme/createStyles';
import { useTimeout } from '../../../utils/useTimeout';
import { useChildHome } from '../ChildHomeProvider';
import type { Burst } from '../overlayStore';

const DURATION_MS = 1500;
const CONFETTI_SIZE = 380;
const SPARKLES_SIZE = 240;

export function BurstAnimation({ burst }: { burst: Burst }) {
  const styles = useStyles();
  const { AnimationPlayer } = useServices();
  const { overlayStore } = useChildHome();
  const isMotionReduced = useReducedMotion();
  const { transaction, x, y } = burst;
  const isPending = transaction.status === 'pending';
  const size = isPending ? SPARKLES_SIZE : CONFETTI_SIZE;
  const frameStyle = { left: x - size / 2, top: y - size / 2, width: size, height: size };

  useTimeout(() => overlayStore.getState().removeBurst(burst), DURATION_MS);

  if (isMotionReduced) return null;

  return (
    <View aria-hidden testID="tile-celebration" pointerEvents="none" style={[styles.burst, frameStyle]}>
      <AnimationPlayer
        source={isPending ? approvalSparkles : tileConfetti}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      {!isPending && transaction.amount > 0 && <RisingAmount amount={transaction.amount} />}
    </View>
  );
}

function RisingAmount({ amount }: { amount: number }) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.02, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: interpolate(progress.get(), [0, 0.1, 1], [0, -40, -110]) },
      { scale: interpolate(progress.get(), [0, 0.04, 0.12, 1], [0.4, 1.25, 1, 1]) },
    ],
  }));

  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);

  return (
    <Animated.View style={[styles.amount, riseStyle]}>
      <CoinAmount isSigned amount={amount} size="large" />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  burst: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  amount: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));
