import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useWindowDimensions } from 'react-native';

/** Android's threshold between phones and tablets. */
const MIN_ROTATABLE_SIZE = 600;

/** Phones stay in portrait and tablets rotate, which an Android manifest cannot express. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { width, height } = useWindowDimensions();
  const isPhone = Math.min(width, height) < MIN_ROTATABLE_SIZE;
  return { headerShown: false, orientation: isPhone ? 'portrait_up' : undefined };
}
