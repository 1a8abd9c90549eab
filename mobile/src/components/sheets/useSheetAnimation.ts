import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 160, easing: Easing.in(Easing.quad) };

/** A swipe starts on the handle or the title, so that it never competes with the content's scrolling. */
const SWIPE_AREA = { top: 0, height: 80 };
const SWIPE_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

export function useSheetAnimation() {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  /** 0 when the panel is below the window, 1 when it is fully open. */
  const openProgress = useSharedValue(0);
  /** A swipe in progress must not cancel the exit, because only a finished exit unmounts the sheet. */
  const isExiting = useSharedValue(false);

  useEffect(() => {
    openProgress.set(withTiming(1, ENTRY_TIMING));
  }, [openProgress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight.get() }],
  }));

  const measurePanel = (event: LayoutChangeEvent) => panelHeight.set(event.nativeEvent.layout.height);

  const animateEntry = () => openProgress.set(withTiming(1, ENTRY_TIMING));

  const animateExit = (onFinish: () => void) => {
    isExiting.set(true);
    openProgress.set(
      withTiming(0, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onFinish);
      }),
    );
  };

  const createSwipeGesture = (onDismiss: () => void) =>
    Gesture.Pan()
      .withTestId('sheet-swipe')
      .hitSlop(SWIPE_AREA)
      .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) => {
        if (isExiting.get()) return;
        openProgress.set(1 - Math.max(translationY, 0) / panelHeight.get());
      })
      .onEnd(({ translationY, velocityY }) => {
        if (isExiting.get()) return;
        if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
        else openProgress.set(withTiming(1, ENTRY_TIMING));
      });

  return { backdropStyle, panelStyle, measurePanel, animateEntry, animateExit, createSwipeGesture };
}
