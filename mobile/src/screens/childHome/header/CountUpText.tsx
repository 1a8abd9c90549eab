import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '../../../components/display/Text';
import { formatNumber } from '../../../domain/currency';
import { useTimeout } from '../../../utils/useTimeout';
import { listCountUpValues } from './countUpValues';

const FRAME_DURATION_MS = 75;

type TextProps = Omit<ComponentProps<typeof Text>, 'children'>;

/** A number that counts up or down to each new `value`, except under Reduce Motion. */
export function CountUpText({ value, ...textProps }: TextProps & { value: number }) {
  const isMotionReduced = useReducedMotion();
  const [range, setRange] = useState({ start: value, end: value });
  if (range.end !== value) setRange({ start: range.end, end: value });

  if (isMotionReduced || range.start === range.end) return <Text {...textProps}>{formatNumber(value)}</Text>;

  const handleEnd = () => setRange({ start: value, end: value });
  return <CountUpAnimation key={value} {...range} textProps={textProps} onEnd={handleEnd} />;
}

interface CountUpAnimationProps {
  start: number;
  end: number;
  textProps: TextProps;
  onEnd: () => void;
}

/** The UI thread cannot change a text, so every value is rendered once and it switches their opacity. */
function CountUpAnimation({ start, end, textProps, onEnd }: CountUpAnimationProps) {
  const values = listCountUpValues(start, end);
  const lastIndex = values.length - 1;
  const visibleIndex = useSharedValue(0);

  useEffect(() => {
    visibleIndex.set(
      withTiming(lastIndex, { duration: lastIndex * FRAME_DURATION_MS, easing: Easing.linear }),
    );
  }, [visibleIndex, lastIndex]);
  useTimeout(onEnd, values.length * FRAME_DURATION_MS);

  return (
    <View aria-hidden>
      <Text {...textProps} style={[textProps.style, styles.placeholder]}>
        {formatNumber(Math.max(start, end))}
      </Text>
      {values.map((value, index) => (
        <Frame key={value} index={index} visibleIndex={visibleIndex}>
          <Text {...textProps}>{formatNumber(value)}</Text>
        </Frame>
      ))}
    </View>
  );
}

interface FrameProps {
  index: number;
  visibleIndex: SharedValue<number>;
  children: ReactNode;
}

function Frame({ index, visibleIndex, children }: FrameProps) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.floor(visibleIndex.get()) === index ? 1 : 0,
  }));
  return <Animated.View style={[styles.frame, opacityStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  placeholder: { opacity: 0 },
  // Digits differ in width, so a frame that was only as wide as the placeholder could wrap.
  frame: { position: 'absolute', width: '200%' },
});
