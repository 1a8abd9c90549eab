import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 64;
const FADE_DISTANCE = 240;

interface SwipeToDismissProps {
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeToDismiss({ onDismiss, style, children }: SwipeToDismissProps) {
  const offset = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(offset.get()) / FADE_DISTANCE, 1),
    transform: [{ translateX: offset.get() }],
  }));

  const swipeGesture = Gesture.Pan()
    .withTestId('swipe-to-dismiss')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.set(translationX);
    })
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offset.set(withSpring(0));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={[style, swipeStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
