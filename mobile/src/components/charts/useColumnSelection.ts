import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ChartLayout } from './chartLayout';

const DRAG_ACTIVATION_DISTANCE = 8;

/** A tap toggles the selection of a column and a horizontal drag moves it. A vertical drag scrolls the page. */
export function useColumnSelection({ getIndex }: ChartLayout) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_ACTIVATION_DISTANCE)
    .onEnd(({ x }) => setSelectedIndex((index) => (index === getIndex(x) ? null : getIndex(x))));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => setSelectedIndex(getIndex(x)));

  return { selectedIndex, gesture: Gesture.Race(dragGesture, tapGesture) };
}
