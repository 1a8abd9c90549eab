import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { QueryState } from '../../../components/feedback/QueryContent';
import { SnackbarOutlet } from '../../../components/snackbar/SnackbarOutlet';
import { createStyles } from '../../../theme/createStyles';
import { ConnectionBanner } from '../../sync/ConnectionBanner';
import { CollapsedHeader } from '../header/CollapsedHeader';
import { GridError } from './GridError';
import { GridRow, type GridRowProps } from './GridRow';
import { buildGridRows, type GridSection } from './gridRows';
import { GridSkeleton } from './GridSkeleton';
import { useGridLayout, useHasSidebar } from './useGridLayout';

const HEADER_COLLAPSE_OFFSET = 24;
/** Lets the last row scroll clear of the snackbar. */
const SNACKBAR_CLEARANCE = 88;

interface GridPageProps<Item> extends Pick<GridRowProps<Item>, 'getKey' | 'renderTile'> {
  header: ReactNode;
  /** The header's main figure, which stays on screen once the header has scrolled away. */
  collapsedSummary: ReactNode;
  /** Above the grid. */
  introduction: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
  query: QueryState<unknown>;
  sections: GridSection<Item>[];
  minTileWidth: number;
}

/** The frame of a child's tab: a header that scrolls away above a virtualised grid. */
export function GridPage<Item>({
  header,
  collapsedSummary,
  introduction,
  footer,
  emptyState,
  query,
  sections,
  minTileWidth,
  getKey,
  renderTile,
}: GridPageProps<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSidebar = useHasSidebar();
  const { columnCount, gap, padding } = useGridLayout(minTileWidth);
  const [isScrolled, setIsScrolled] = useState(false);
  const isHeaderCollapsed = isScrolled && !hasSidebar;
  const rows = buildGridRows(sections, columnCount);
  const rowSpacing = { gap, paddingHorizontal: padding, paddingBottom: gap };
  const fallback = query.isError ? <GridError /> : <GridSkeleton columnCount={columnCount} />;

  const listHeader = (
    <>
      <View collapsable={false} aria-hidden={isHeaderCollapsed}>
        {header}
      </View>
      <View style={[styles.introduction, { paddingHorizontal: padding }]}>
        <ConnectionBanner audience="child" />
        {introduction}
        {query.data === undefined ? fallback : rows.length === 0 && emptyState}
      </View>
    </>
  );

  return (
    <View style={styles.page}>
      {hasSidebar && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
      <FlatList
        data={rows}
        initialNumToRender={12}
        windowSize={7}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > HEADER_COLLAPSE_OFFSET)}
        ListHeaderComponent={listHeader}
        renderItem={({ item: cells }) => (
          <GridRow cells={cells} style={rowSpacing} getKey={getKey} renderTile={renderTile} />
        )}
        ListFooterComponent={<View style={[rowSpacing, styles.footer]}>{footer}</View>}
      />
      {isHeaderCollapsed && <CollapsedHeader>{collapsedSummary}</CollapsedHeader>}
      <View pointerEvents="box-none" style={styles.snackbar}>
        <SnackbarOutlet />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, gradient, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: gradient[0] },
  introduction: { gap: spacing.md, paddingVertical: spacing.md },
  footer: { paddingTop: spacing.sm, paddingBottom: SNACKBAR_CLEARANCE },
  snackbar: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.sm },
}));
