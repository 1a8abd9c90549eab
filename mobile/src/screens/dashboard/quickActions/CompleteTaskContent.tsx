import { useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useSheetSubmit } from '../../../components/sheets/useSheetSubmit';
import { addDays, type LocalDate } from '../../../domain/calendar';
import type { Child } from '../../../domain/entities';
import { findPause } from '../../../domain/pauses';
import { useCompleteTask, useTaskItems } from '../../../queries/tasks';
import { useToday } from '../../../queries/time';
import { ChildSheetContent } from '../../children/ChildSheetContent';
import { describeResumption } from '../../children/pauseText';
import { useChildStatusActions } from '../../children/useChildStatusActions';
import { DayPicker } from './DayPicker';
import { SheetList } from './SheetList';
import { TaskItemRow } from './TaskItemRow';
import type { QuickActionProps } from './types';

export function CompleteTaskContent({ child, onSaved, onManageItems }: QuickActionProps) {
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(useToday(), -dayOffset);
  const itemsQuery = useTaskItems(child.id, date);
  const submitCompletion = useSheetSubmit(useCompleteTask(), onSaved);

  return (
    <ChildSheetContent
      child={child}
      title="Complete a task"
      toolbar={<DayPicker dayOffset={dayOffset} onChange={setDayOffset} />}
      isScrollable={false}
    >
      <SheetList
        query={itemsQuery}
        getKey={({ task }) => task.id}
        renderRow={(item) => (
          <TaskItemRow
            item={item}
            date={date}
            onPress={() =>
              submitCompletion({ childId: child.id, taskId: item.task.id, actor: 'parent', date })
            }
          />
        )}
        emptyState={<NoTasksState child={child} date={date} onAddTask={onManageItems} />}
      />
    </ChildSheetContent>
  );
}

interface NoTasksStateProps {
  child: Child;
  date: LocalDate;
  onAddTask: () => void;
}

function NoTasksState({ child, date, onAddTask }: NoTasksStateProps) {
  const isToday = date === useToday();
  const pause = findPause(child, date);
  const { resumeChildren } = useChildStatusActions();

  if (!pause) {
    return (
      <EmptyState
        isCompact
        title={isToday ? 'No tasks today' : 'No tasks that day'}
        message={`Nothing is on ${child.name}'s list.`}
      >
        <Button label="Add a task" icon="add" onPress={onAddTask} />
      </EmptyState>
    );
  }
  if (!isToday) return <EmptyState isCompact pose="sleep" title={`${child.name} was paused that day`} />;
  return (
    <EmptyState
      isCompact
      pose="sleep"
      title={`${child.name} is paused`}
      message={describeResumption(pause.endDate, date)}
    >
      <Button label="Resume now" icon="play" onPress={() => resumeChildren([child])} />
    </EmptyState>
  );
}
