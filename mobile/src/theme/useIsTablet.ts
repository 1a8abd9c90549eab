import { useWindowDimensions } from 'react-native';
import { LAYOUT } from './metrics';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= LAYOUT.tabletMinWidth;
}
