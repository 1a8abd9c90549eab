import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { SHEET_TITLE_ID, useSheetControls, useUnsavedChanges } from './SheetContext';

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** An avatar or an icon tile before the title. */
  leading?: ReactNode;
  /** Shows a Back button instead of `leading`, for a later step. */
  onBack?: () => void;
  /** Stays above the scrolling content: a search field or a segmented control. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** When false, the content has no padding and must scroll by itself. */
  isScrollable?: boolean;
  /** Takes all the height that it can, so that filtering its content does not move the toolbar. */
  isFullHeight?: boolean;
  /** Makes the sheet ask before it is dismissed. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** One step of a `SheetFrame`. */
export function SheetContent({
  title,
  subtitle,
  leading,
  onBack,
  toolbar,
  footer,
  isScrollable = true,
  isFullHeight = false,
  hasUnsavedChanges = false,
  children,
}: SheetContentProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { requestClose } = useSheetControls();
  useUnsavedChanges(hasUnsavedChanges);

  return (
    <View style={[styles.content, isFullHeight && { height }]}>
      <View style={styles.header}>
        {onBack ? <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} /> : leading}
        <View style={styles.titles}>
          <Text id={SHEET_TITLE_ID} role="heading" variant="sheetTitle" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon="close" accessibilityLabel="Close" onPress={requestClose} />
      </View>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
