import { CoinAmount } from '../../../components/display/CoinAmount';
import { IconTile } from '../../../components/display/IconTile';
import { StatusPill } from '../../../components/display/StatusPill';
import { ListRow } from '../../../components/layout/ListRow';
import { getWeek, isInRange, type LocalDate } from '../../../domain/calendar';
import type { Task } from '../../../domain/entities';
import { getRecurrence } from '../../../domain/schedule';
import { describeSchedule } from '../../../domain/scheduleText';
import type { TaskItem } from '../../../domain/taskItems';
import { useChild } from '../../../queries/children';
import { useToday } from '../../../queries/time';

interface TaskItemRowProps {
  item: TaskItem;
  date: LocalDate;
  onPress: () => void;
}

function getDoneLabel(task: Task, date: LocalDate, today: LocalDate): string {
  if (getRecurrence(task) === 'weekly')
    return isInRange(date, getWeek(today)) ? 'Done this week' : 'Done that week';
  return date === today ? 'Done today' : 'Done';
}

export function TaskItemRow({ item, date, onPress }: TaskItemRowProps) {
  const { task, status, completions } = item;
  const completingChild = useChild(completions[0]?.childId);

  return (
    <ListRow
      title={task.title}
      subtitle={
        status === 'doneBySibling' && completingChild
          ? `${completingChild.name} did it`
          : describeSchedule(task)
      }
      leading={<IconTile icon={task.icon} />}
      trailing={<TaskItemStatus item={item} date={date} />}
      isTrailingWide={status !== 'available'}
      isDisabled={status !== 'available'}
      onPress={onPress}
    />
  );
}

function TaskItemStatus({ item: { task, status }, date }: Omit<TaskItemRowProps, 'onPress'>) {
  const today = useToday();

  switch (status) {
    case 'available':
      return <CoinAmount isSigned amount={task.value} />;
    case 'pending':
      return <StatusPill label="Pending" tone="warning" icon="time" />;
    case 'done':
      return <StatusPill label={getDoneLabel(task, date, today)} tone="success" icon="checkmark" />;
    case 'doneBySibling':
      return <StatusPill label="Taken" tone="neutral" />;
  }
}
