import { useState } from 'react';
import type { LocalDate } from '../../../domain/calendar';
import type { TimeOfDay } from '../../../domain/entities';
import type { TaskItem } from '../../../domain/taskItems';
import { useToday } from '../../../queries/time';
import { useIsTablet } from '../../../theme/useIsTablet';
import type { GridSection } from '../layout/gridRows';
import { TimeOfDayHeading } from './TimeOfDayHeading';
import { useTodayTasks } from './useTodayTasks';

const TIMES_OF_DAY: TimeOfDay[] = ['morning', 'afternoon', 'evening', 'any'];

function filterByTimeOfDay(items: TaskItem[], timeOfDay: TimeOfDay): TaskItem[] {
  return items.filter(({ task }) => task.timeOfDay === timeOfDay);
}

/** Chronological, except that a time of day with tasks but no available one comes last. */
function sortTimesOfDay(items: TaskItem[]): TimeOfDay[] {
  const isFinished = (timeOfDay: TimeOfDay) => {
    const statuses = filterByTimeOfDay(items, timeOfDay).map(({ status }) => status);
    return statuses.length > 0 && !statuses.includes('available');
  };
  return [...TIMES_OF_DAY.filter((timeOfDay) => !isFinished(timeOfDay)), ...TIMES_OF_DAY.filter(isFinished)];
}

/**
 * Groups today's tasks by time of day. A phone shows few tiles, so it starts with a group that has one to tap.
 * The order is fixed at the first read of each visit and day, so that completing a task moves no tile.
 */
export function useTaskSections(): GridSection<TaskItem>[] {
  const today = useToday();
  const isTablet = useIsTablet();
  const { data: items, isPlaceholderData } = useTodayTasks().query;
  const [phoneOrder, setPhoneOrder] = useState<{ date: LocalDate; timesOfDay: TimeOfDay[] }>();
  if (!items) return [];

  if (!isPlaceholderData && phoneOrder?.date !== today) {
    setPhoneOrder({ date: today, timesOfDay: sortTimesOfDay(items) });
  }

  const timesOfDay = phoneOrder && !isTablet ? phoneOrder.timesOfDay : TIMES_OF_DAY;
  const hasHeadings = items.some(({ task }) => task.timeOfDay !== 'any');
  return timesOfDay.map((timeOfDay) => ({
    heading: hasHeadings && <TimeOfDayHeading timeOfDay={timeOfDay} />,
    items: filterByTimeOfDay(items, timeOfDay),
  }));
}
