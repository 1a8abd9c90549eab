import { useState, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryContent, type QueryState } from '../../../components/feedback/QueryContent';
import { SnackbarOutlet } from '../../../components/snackbar/SnackbarOutlet';
import { createStyles } from '../../../theme/createStyles';
import { ConnectionBanner } from '../../sync/ConnectionBanner';
import { CollapsedHeader } from '../header/CollapsedHeader';
import { GridSkeleton } from './GridSkeleton';
import { useGridLayout, useHasSidebar } from './useGridLayout';

const HEADER_COLLAPSE_OFFSET = 24;
/** Lets the last row scroll clear of the snackbar. */
const SNACKBAR_CLEARANCE = 88;

export interface GridSection<Item> {
  key: string;
  heading?: ReactNode;
  items: Item[];
}

interface GridPageProps<Item> {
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
  getKey: (item: Item) => string;
  renderTile: (item: Item) => ReactNode;
}

/** Pads the last row with `undefined`, so that every row has `columnCount` cells. */
function splitIntoRows<Item>(items: Item[], columnCount: number): (Item | undefined)[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => items[rowIndex * columnCount + columnIndex]),
  );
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
  const isEmpty = sections.every(({ items }) => items.length === 0);
  const rowSpacing = { gap, paddingHorizontal: padding, paddingBottom: gap };

  const listHeader = (
    <>
      <View aria-hidden={isHeaderCollapsed}>{header}</View>
      <View style={[styles.introduction, { paddingHorizontal: padding }]}>
        <ConnectionBanner audience="child" />
        {introduction}
        <QueryContent query={query} skeleton={<GridSkeleton columnCount={columnCount} />}>
          {() => isEmpty && emptyState}
        </QueryContent>
      </View>
    </>
  );

  const renderRow = (cells: (Item | undefined)[]) => (
    <View style={[styles.row, rowSpacing]}>
      {cells.map((item, index) => (
        <View key={item ? getKey(item) : index} style={styles.cell}>
          {item && renderTile(item)}
        </View>
      ))}
    </View>
  );

  return (
    <View style={styles.page}>
      {hasSidebar && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
      <SectionList
        sections={sections.map((section) => ({
          ...section,
          data: splitIntoRows(section.items, columnCount),
        }))}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        windowSize={7}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > HEADER_COLLAPSE_OFFSET)}
        ListHeaderComponent={listHeader}
        renderSectionHeader={({ section }) =>
          section.heading ? <View style={rowSpacing}>{section.heading}</View> : null
        }
        renderItem={({ item }) => renderRow(item)}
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
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  footer: { paddingTop: spacing.sm, paddingBottom: SNACKBAR_CLEARANCE },
  snackbar: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.sm },
}));
