import LottieView from 'lottie-react-native';
import type { AnimationPlayerProps } from '../types';

export function AnimationPlayer({ source, resizeMode, style }: AnimationPlayerProps) {
  return <LottieView source={source} resizeMode={resizeMode} style={style} autoPlay loop={false} />;
}
