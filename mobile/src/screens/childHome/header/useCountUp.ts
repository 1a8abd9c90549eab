import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_INTERVAL_MS = 55;
/** The fraction of the remaining difference that each step covers. */
const STEP_FRACTION = 0.25;

/** Returns a whole number that steps toward `target`, or `target` itself under Reduce Motion. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);

  useEffect(() => {
    if (isMotionReduced || value === target) return;
    const difference = target - value;
    const step = Math.sign(difference) * Math.ceil(Math.abs(difference) * STEP_FRACTION);
    const timer = setTimeout(() => setValue(value + step), STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isMotionReduced, target, value]);

  return isMotionReduced ? target : value;
}
