import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../../theme/metrics';

const METRICS = {
  compact: { keyWidth: 80, keyHeight: 56, keyGap: 12, avatarSize: 56, titleVariant: 'sheetTitle' },
  regular: { keyWidth: 88, keyHeight: 76, keyGap: 14, avatarSize: 84, titleVariant: 'screenTitle' },
  tablet: { keyWidth: 116, keyHeight: 100, keyGap: 18, avatarSize: 128, titleVariant: 'display' },
} as const;

/** The sizes with which the whole PIN pad fits the window without scrolling. */
export function usePinPadMetrics() {
  const { width, height } = useWindowDimensions();
  const phoneMetrics = height < LAYOUT.regularMinHeight ? METRICS.compact : METRICS.regular;
  const isTablet = Math.min(width, height) >= LAYOUT.tabletMinWidth;
  return { ...(isTablet ? METRICS.tablet : phoneMetrics), isLandscape: width > height };
}
