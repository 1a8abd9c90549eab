import { useWindowDimensions } from 'react-native';
import { LAYOUT } from './metrics';

/** True on a narrow phone or with large text, where the parts of a row should stack instead of shrinking. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LAYOUT.regularMinWidth;
}
