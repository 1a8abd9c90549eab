import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../display/Icon';
import { RowCardCell } from './RowCardCell';

interface ReorderableCellProps {
  title: string;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  onDragStart: () => void;
  children: ReactNode;
}

/** A row with a drag handle. Screen readers skip the handle and use the row's move actions. */
export function ReorderableCell({
  title,
  isFirst,
  isLast,
  isDragged,
  onDragStart,
  children,
}: ReorderableCellProps) {
  const styles = useStyles();
  return (
    // A collapsed view would be created when the drag starts, which detaches the handle during the touch.
    <View collapsable={false} style={[isFirst && styles.first, isDragged && styles.dragged]}>
      <RowCardCell isFirst={isFirst} isLast={isLast}>
        <View style={styles.row}>
          <View style={styles.content}>{children}</View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID={`drag-handle-${title}`}
            onPressIn={onDragStart}
            style={styles.handle}
          >
            <Icon name="reorder-two-outline" size={22} color={isDragged ? 'primary' : 'textSecondary'} />
          </Pressable>
        </View>
      </RowCardCell>
    </View>
  );
}

const useStyles = createStyles(({ radius, shadows, spacing, touchSize }) => ({
  // Offsets the top border, so that no cell's measured height changes during a drag.
  first: { marginTop: -1 },
  dragged: {
    borderRadius: radius.card,
    boxShadow: shadows.floating,
    overflow: 'hidden',
    transform: [{ scale: 1.02 }],
  },
  row: { flexDirection: 'row', marginRight: -spacing.lg },
  content: { flex: 1 },
  handle: { alignItems: 'center', justifyContent: 'center', width: touchSize.icon, touchAction: 'none' },
}));
