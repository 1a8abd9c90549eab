import { useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { createStyles } from '../../theme/createStyles';
import { SPACING, TOUCH_SIZE } from '../../theme/metrics';
import { DropPlaceholder } from './DropPlaceholder';
import { ReorderableCell } from './ReorderableCell';
import { useRefreshProps } from './useRefreshControl';

/** The pan gesture covers only the column of handles, so that the rest of the list scrolls. */
const DRAG_AREA = { right: -SPACING.lg, width: TOUCH_SIZE.control };
const DROP_SPRING = { damping: 40, mass: 0.5, stiffness: 800, overshootClamping: true };

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', offset: -1 },
  { name: 'moveDown', label: 'Move down', offset: 1 },
];

/** The screen-reader alternative to dragging. A row spreads these onto its accessible element. */
export type MoveActionProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface ReorderableListProps<Item> {
  /** Must keep its identity between renders: a dropped order shows until `items` changes. */
  items: Item[];
  renderRow: (item: Item, moveActionProps: MoveActionProps) => ReactNode;
  /** Stores the order, and calls `onError` if it cannot. */
  onReorder: (orderedIds: string[], callbacks: { onError: () => void }) => void;
  onDragStep: () => void;
  onRefresh: () => Promise<unknown>;
  emptyState: ReactElement;
  footer: ReactElement | null;
  contentContainerStyle: StyleProp<ViewStyle>;
}

function reorderItems<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

export function ReorderableList<Item extends { id: string; title: string }>({
  items,
  renderRow,
  onReorder,
  onDragStep,
  onRefresh,
  emptyState,
  footer,
  contentContainerStyle,
}: ReorderableListProps<Item>) {
  const styles = useStyles();
  const [pendingOrder, setPendingOrder] = useState<{ source: Item[]; reordered: Item[] } | null>(null);
  const orderedItems = pendingOrder?.source === items ? pendingOrder.reordered : items;
  const [dragMove, setDragMove] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  // The card's rounded ends follow the order that a drop would give.
  const previewItems = dragMove
    ? reorderItems(orderedItems, dragMove.fromIndex, dragMove.toIndex)
    : orderedItems;
  const refreshProps = useRefreshProps(onRefresh);

  const handleDragStep = (fromIndex: number, toIndex: number) => {
    setDragMove({ fromIndex, toIndex });
    onDragStep();
  };

  const moveItem = (fromIndex: number, toIndex: number) => {
    if (fromIndex === toIndex) return;
    const reordered = reorderItems(orderedItems, fromIndex, toIndex);
    const orderedIds = reordered.map((item) => item.id);
    setPendingOrder({ source: items, reordered });
    onReorder(orderedIds, { onError: () => setPendingOrder(null) });
  };

  const buildMoveActionProps = (index: number): MoveActionProps => {
    const actions = MOVE_ACTIONS.filter(({ offset }) => orderedItems[index + offset] !== undefined);
    return {
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: ({ nativeEvent }) => {
        const action = actions.find(({ name }) => name === nativeEvent.actionName);
        if (!action) return;
        const toIndex = index + action.offset;
        moveItem(index, toIndex);
        AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${orderedItems.length}`);
      },
    };
  };

  const renderItem = ({ item, drag, isActive }: RenderItemParams<Item>) => (
    <ReorderableCell
      title={item.title}
      isFirst={item === previewItems[0]}
      isLast={item === previewItems.at(-1)}
      isDragged={isActive}
      onDragStart={drag}
    >
      {renderRow(item, buildMoveActionProps(orderedItems.indexOf(item)))}
    </ReorderableCell>
  );

  return (
    <DraggableFlatList
      data={orderedItems}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      activationDistance={1}
      dragHitSlop={DRAG_AREA}
      animationConfig={DROP_SPRING}
      renderPlaceholder={({ item }) => (
        <DropPlaceholder isFirst={item === previewItems[0]} isLast={item === previewItems.at(-1)} />
      )}
      onDragBegin={(index) => handleDragStep(index, index)}
      onPlaceholderIndexChange={(index) => dragMove && handleDragStep(dragMove.fromIndex, index)}
      onDragEnd={({ from, to }) => {
        setDragMove(null);
        moveItem(from, to);
      }}
      // The list scrolls through Gesture Handler, which on Android yields only to its own RefreshControl.
      refreshControl={<RefreshControl enabled={dragMove === null} {...refreshProps} />}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      containerStyle={styles.container}
      contentContainerStyle={[contentContainerStyle, styles.content]}
    />
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  // As wide as the page's column, so that `DRAG_AREA` lies over the handles on a tablet too.
  container: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: layout.formMaxWidth },
  // Room for the first cell's top border.
  content: { paddingTop: 1 },
  footer: { marginTop: spacing.md },
}));
