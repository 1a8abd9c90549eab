import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_BUTTON_CLEARANCE } from '../controls/FloatingButton';

/** Returns the bottom safe-area inset, or 0 where a tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;
  return hasTabBar ? 0 : bottom;
}

/** Returns the centred, padded column that a page's header, content and footer share. */
export function usePageColumnStyle(isWide: boolean): ViewStyle {
  const { layout, spacing } = useTheme();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: isWide ? layout.wideMaxWidth : layout.formMaxWidth,
    paddingHorizontal: spacing.lg,
  };
}

/** Returns the `contentContainerStyle` for a list inside a `Page` with `isScrollable={false}`. */
export function usePageContentStyle({ isWide = false, hasFloatingAction = false } = {}): ViewStyle {
  const { spacing } = useTheme();
  const paddingBottom = useBottomInset() + (hasFloatingAction ? FLOATING_BUTTON_CLEARANCE : spacing.xl);
  return { ...usePageColumnStyle(isWide), flexGrow: 1, paddingBottom };
}
