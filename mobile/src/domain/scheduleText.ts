import { ALL_WEEKDAYS } from './calendar';
import type { TimeOfDay } from './entities';
import { getRecurrence, type Schedule } from './schedule';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** The keys are ISO weekday numbers in ascending order. */
const WEEKDAY_SET_LABELS = new Map([
  ['1234567', 'Daily'],
  ['12345', 'Weekdays'],
  ['67', 'Weekends'],
]);

const RECURRENCE_LABELS = { weekly: 'Weekly', unlimited: 'Any time', once: 'One-time' };

export const TIME_OF_DAY_LABELS: Record<TimeOfDay, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  any: 'Any time',
};

export function getWeekdayName(weekday: number): string {
  const name = WEEKDAY_NAMES[weekday - 1];
  if (name === undefined) throw new RangeError(`weekday ${weekday} is not from 1 to 7`);
  return name;
}

/** "Daily", "Weekdays", "Mon, Wed, Sat", "Weekly", "Any time" or "One-time". */
export function describeSchedule(schedule: Schedule): string {
  const recurrence = getRecurrence(schedule);
  if (recurrence !== 'daily') return RECURRENCE_LABELS[recurrence];

  const weekdays = ALL_WEEKDAYS.filter((weekday) => schedule.weekdays.includes(weekday));
  const shortNames = weekdays.map((weekday) => getWeekdayName(weekday).slice(0, 3));
  return WEEKDAY_SET_LABELS.get(weekdays.join('')) ?? shortNames.join(', ');
}
