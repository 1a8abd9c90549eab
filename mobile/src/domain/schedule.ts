import { ALL_WEEKDAYS, getWeek, getWeekday, getWeekIndex, type DateRange, type LocalDate } from './calendar';
import type { Task } from './entities';

export type Schedule = Pick<Task, 'frequency' | 'isOneTime' | 'weekdays' | 'alternateWeekStart'>;

/** How often a task counts. `isOneTime` overrides the frequency. */
export type Recurrence = Task['frequency'] | 'once';

export function getRecurrence(schedule: Schedule): Recurrence {
  return schedule.isOneTime ? 'once' : schedule.frequency;
}

function getWeekdays(schedule: Schedule): number[] {
  return getRecurrence(schedule) === 'daily' ? schedule.weekdays : ALL_WEEKDAYS;
}

export function isScheduledWeek(
  { alternateWeekStart }: Pick<Schedule, 'alternateWeekStart'>,
  date: LocalDate,
): boolean {
  return alternateWeekStart === null || (getWeekIndex(date) - getWeekIndex(alternateWeekStart)) % 2 === 0;
}

export function isScheduled(schedule: Schedule, date: LocalDate): boolean {
  return getWeekdays(schedule).includes(getWeekday(date)) && isScheduledWeek(schedule, date);
}

/** The days of the occurrence that includes `date`: its week for a weekly task, otherwise that day. */
export function getOccurrenceRange(schedule: Schedule, date: LocalDate): DateRange {
  return getRecurrence(schedule) === 'weekly' ? getWeek(date) : { startDate: date, endDate: date };
}

/** Numbers the scheduled occurrences without gaps, so that consecutive ones differ by exactly 1. */
export function getOccurrenceIndex(schedule: Schedule, date: LocalDate): number {
  const weekInterval = schedule.alternateWeekStart === null ? 1 : 2;
  const scheduledWeekIndex = Math.floor(getWeekIndex(date) / weekInterval);
  if (getRecurrence(schedule) === 'weekly') return scheduledWeekIndex;

  const weekdays = getWeekdays(schedule);
  const earlierDayCount = weekdays.filter((weekday) => weekday < getWeekday(date)).length;
  return scheduledWeekIndex * weekdays.length + earlierDayCount;
}
