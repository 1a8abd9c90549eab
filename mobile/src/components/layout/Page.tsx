import { useContext, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { SnackbarOutlet } from '../snackbar/SnackbarOutlet';
import { PageBannerContext } from './PageBannerContext';
import { PageScrollContext } from './PageScrollContext';
import { useBottomInset, usePageColumnStyle, usePageContentStyle } from './usePageContentStyle';
import { useRefreshControl } from './useRefreshControl';

/** Space kept below the focused input, so that its error stays visible above the keyboard. */
const FOCUSED_INPUT_CLEARANCE = 56;

interface PageProps {
  /** Stays above the scrolling content. Pass a fragment to add a filter or a banner below the title. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** When false, the content has no padding: its list takes `usePageContentStyle()`. */
  isScrollable?: boolean;
  /** Allows several columns on a tablet. */
  isWide?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Page({
  header,
  footer,
  floatingAction,
  isScrollable = true,
  isWide = false,
  onRefresh,
  children,
}: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const columnStyle = usePageColumnStyle(isWide);
  const contentStyle = usePageContentStyle({ isWide, hasFloatingAction: Boolean(floatingAction) });
  const refreshControl = useRefreshControl(onRefresh);
  const banner = useContext(PageBannerContext);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const safeAreaStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const bodyInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.page, safeAreaStyle]}>
      {header && (
        <View style={[columnStyle, styles.header]}>
          {header}
          {banner}
        </View>
      )}
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            bottomOffset={footerHeight + FOCUSED_INPUT_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[contentStyle, styles.content]}
          >
            <PageScrollContext value={scrollRef}>{children}</PageScrollContext>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <KeyboardStickyView
          pointerEvents="box-none"
          offset={{ opened: bottomInset }}
          style={[columnStyle, styles.overlay, { marginBottom: bodyInset }]}
        >
          <SnackbarOutlet />
          {floatingAction}
        </KeyboardStickyView>
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[columnStyle, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1 },
  content: { gap: spacing.md },
  overlay: { position: 'absolute', bottom: spacing.lg, gap: spacing.md },
  footer: { backgroundColor: colors.background },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
}));
