import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TaskItem, TaskStatus } from '../../../domain/taskItems';
import { useBurstAnchor } from '../celebration/useBursts';
import { useChildHome } from '../ChildHomeProvider';
import { Tile } from '../tiles/Tile';
import type { TileAppearance } from '../tiles/tileProps';
import { describeTaskItem } from './describeTaskItem';
import { useTaskCompletion } from './useTaskCompletion';

const APPEARANCES: Record<TaskStatus, TileAppearance> = {
  available: 'available',
  pending: 'pending',
  done: 'done',
  doneBySibling: 'greyed',
};

interface TaskTileProps {
  item: TaskItem;
  siblingName: string | undefined;
}

export const TaskTile = memo(function TaskTile({ item, siblingName }: TaskTileProps) {
  const { child } = useChildHome();
  const { anchorRef, playBurst } = useBurstAnchor();
  const { isLocked, completeTask } = useTaskCompletion(item.task.id, playBurst);
  const { task, status, completions } = item;

  return (
    <View ref={anchorRef} collapsable={false} style={styles.anchor}>
      <Tile
        icon={task.icon}
        title={task.title}
        amount={task.value}
        appearance={APPEARANCES[status]}
        statuses={describeTaskItem(item, siblingName)}
        isLocked={isLocked}
        latestUsage={completions.filter(({ childId }) => childId === child.id).at(-1)}
        onPress={completeTask}
      />
    </View>
  );
});

const styles = StyleSheet.create({ anchor: { flexGrow: 1 } });
