import { DateTime } from 'luxon';
import { addDays, getLocalDate, resolveTimeZone, type LocalDate } from './calendar';

/** In this locale luxon uses its own day and month names, which avoids slow Intl calls on Hermes. */
const LOCALE = 'en-US';
const MILLISECONDS_PER_MINUTE = 60_000;

/** Formats `date` with luxon's tokens, such as `cccc d LLLL` for "Saturday 9 January". */
export function formatDate(date: LocalDate, pattern: string): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: LOCALE }).toFormat(pattern);
}

function isSameYear(date: LocalDate, otherDate: LocalDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** "Today", "Yesterday", "Tomorrow", "Thursday 7 January" or, in another year, "31 December 2026". */
export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (date === addDays(today, 1)) return 'Tomorrow';
  return formatDate(date, isSameYear(date, today) ? 'cccc d LLLL' : 'd LLLL yyyy');
}

/** A short day for use inside a sentence: "today", "yesterday", "tomorrow", "Thu 7 Jan" or "31 Dec 2026". */
export function formatInlineDay(date: LocalDate, today: LocalDate): string {
  const isAdjacent = addDays(today, -1) <= date && date <= addDays(today, 1);
  if (isAdjacent) return formatDay(date, today).toLowerCase();
  return formatDate(date, isSameYear(date, today) ? 'ccc d LLL' : 'd LLL yyyy');
}

/** The time of day in `timeZone`, such as "18:30". */
export function formatTime(timestamp: string, timeZone: string): string {
  return DateTime.fromISO(timestamp, { zone: resolveTimeZone(timeZone), locale: LOCALE }).toFormat('H:mm');
}

/** "Just now", "12 min ago", "3 h ago" or, before today, the day. */
export function formatElapsedTime(timestamp: string, now: number, timeZone: string): string {
  const time = Date.parse(timestamp);
  const minuteCount = Math.floor((now - time) / MILLISECONDS_PER_MINUTE);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const date = getLocalDate(time, timeZone);
  const today = getLocalDate(now, timeZone);
  return date === today ? `${Math.floor(minuteCount / 60)} h ago` : formatDay(date, today);
}
