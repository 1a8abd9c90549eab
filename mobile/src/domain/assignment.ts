import { getAge, isInAgeRange } from './age';
import { addDays, listDates, type LocalDate } from './calendar';
import type { Child, Task } from './entities';
import { isPaused } from './pauses';
import { getOccurrenceIndex, getOccurrenceRange, isScheduled, type Schedule } from './schedule';

export type Assignment = Pick<Task, 'childIds' | 'minAge' | 'maxAge'>;

/** Six weeks hold three turns of the least frequent task: once every other week. */
const TURN_LOOKAHEAD_DAYS = 42;

export function isAssigned(task: Assignment, child: Child, date: LocalDate): boolean {
  return !child.archived && task.childIds.includes(child.id) && isInAgeRange(getAge(child, date), task);
}

/**
 * The child whose turn a rotating task is on a scheduled `date`. It depends on no completion and on no
 * list order, so that offline devices agree. A child who is paused for the whole occurrence is skipped.
 */
export function findTurnChild(
  task: Assignment & Schedule,
  children: Child[],
  date: LocalDate,
): Child | undefined {
  const occurrenceDates = listDates(getOccurrenceRange(task, date));
  const participants = children
    .filter((child) => isAssigned(task, child, date))
    .filter((child) => !occurrenceDates.every((occurrenceDate) => isPaused(child, occurrenceDate)))
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  return participants[getOccurrenceIndex(task, date) % participants.length];
}

/** The turns of a rotating task from `today`, each with its first day that is not in the past. */
export function listUpcomingTurns(
  task: Assignment & Schedule,
  children: Child[],
  today: LocalDate,
): { date: LocalDate; child: Child }[] {
  return listDates({ startDate: today, endDate: addDays(today, TURN_LOOKAHEAD_DAYS) })
    .filter((date) => isScheduled(task, date))
    .filter((date) => date === today || date === getOccurrenceRange(task, date).startDate)
    .flatMap((date) => {
      const child = findTurnChild(task, children, date);
      return child ? [{ date, child }] : [];
    });
}
