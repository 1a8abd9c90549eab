import { useEffect } from 'react';
import { useSharedValue, withSequence, withSpring, withTiming } from 'react-native-reanimated';

const RISE_CONFIG = { duration: 160 };
const RETURN_CONFIG = { duration: 700, dampingRatio: 0.35 };

/** Returns a shared value that rises to 1 and springs back to 0 for each new `triggerId`. */
export function usePulse(triggerId: string | undefined) {
  const pulse = useSharedValue(0);

  useEffect(() => {
    if (triggerId === undefined) return;
    pulse.set(withSequence(withTiming(1, RISE_CONFIG), withSpring(0, RETURN_CONFIG)));
  }, [pulse, triggerId]);

  return pulse;
}
