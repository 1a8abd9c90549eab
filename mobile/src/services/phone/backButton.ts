import { BackHandler } from 'react-native';
import type { Unsubscribe } from '../types';

export function interceptBackButton(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
