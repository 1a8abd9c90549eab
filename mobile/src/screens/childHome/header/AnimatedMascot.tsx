import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Mascot, type MascotPose } from '../../../components/art/Mascot';
import { useLatestBurstId } from '../celebration/useBursts';
import { usePulse } from './usePulse';

interface AnimatedMascotProps {
  pose: MascotPose;
  size: number;
}

/** Jumps and cheers while a burst plays, and otherwise holds `pose`. */
export function AnimatedMascot({ pose, size }: AnimatedMascotProps) {
  const burstId = useLatestBurstId();
  const pulse = usePulse(burstId);
  const jumpStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -16 * pulse.get() }, { rotate: `${8 * pulse.get()}deg` }],
  }));

  return (
    <Animated.View style={jumpStyle}>
      <Mascot pose={burstId === undefined ? pose : 'cheer'} size={size} />
    </Animated.View>
  );
}
