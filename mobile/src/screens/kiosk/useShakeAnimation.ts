import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

const SHAKE_OFFSETS = [-14, 12, -9, 6, -3, 0];
const STEP_TIMING = { duration: 60 };

export function useShakeAnimation() {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const startShake = () => {
    offset.set(withSequence(...SHAKE_OFFSETS.map((stepOffset) => withTiming(stepOffset, STEP_TIMING))));
  };

  return { shakeStyle, startShake };
}
