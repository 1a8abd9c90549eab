import { DateTime, IANAZone } from 'luxon';

/** A calendar day in the family's time zone, as `YYYY-MM-DD`. Two of them compare as strings. */
export type LocalDate = string;

/** Both dates are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** ISO weekday numbers, from Monday to Sunday. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DAYS_PER_WEEK = 7;

const MILLISECONDS_PER_DAY = 86_400_000;
/** 1970-01-05. */
const FIRST_MONDAY_EPOCH_DAY = 4;

/**
 * Returns `timeZone`, or the device's own zone if its zone data lacks that name, as an old phone lacks
 * `Europe/Kyiv`. A family's devices are nearly always in the family's zone.
 */
export function resolveTimeZone(timeZone: string): string {
  return IANAZone.create(timeZone).isValid ? timeZone : 'default';
}

export function getLocalDate(epochMilliseconds: number, timeZone: string): LocalDate {
  const dateTime = DateTime.fromMillis(epochMilliseconds, { zone: resolveTimeZone(timeZone) });
  if (!dateTime.isValid) throw new RangeError(`epochMilliseconds ${epochMilliseconds} is not a valid time`);
  return dateTime.toISODate();
}

export function formatTimestamp(epochMilliseconds: number): string {
  return new Date(epochMilliseconds).toISOString();
}

/** Days since 1970-01-01. Arithmetic on these is unaffected by time zones and clock changes. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return formatTimestamp(epochDay * MILLISECONDS_PER_DAY).slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** From 1 (Monday) to 7 (Sunday). */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

/** Counts weeks from 1970. A week starts on Monday in every locale. */
export function getWeekIndex(date: LocalDate): number {
  return Math.floor((toEpochDay(date) - FIRST_MONDAY_EPOCH_DAY) / DAYS_PER_WEEK);
}

export function getWeek(date: LocalDate): DateRange {
  const startDate = addDays(date, 1 - getWeekday(date));
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** The `dayCount` days that end with `endDate`. */
export function getRecentRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = toEpochDay(endDate) - toEpochDay(startDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}
