import { Info } from 'luxon';
import { formatTimestamp, resolveTimeZone } from './calendar';

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_WEEK = 604_800_000;

/**
 * Returns a function that formats a timestamp as `2027-01-06 18:30:00` in `timeZone`. Looking up a UTC offset
 * is a slow Intl call, so it is done once per week of timestamps, except in a week with a clock change.
 */
export function createLocalTimeFormatter(timeZone: string): (timestamp: string) => string {
  const zone = Info.normalizeZone(resolveTimeZone(timeZone));
  const offsetsByWeekIndex = new Map<number, number>();

  function getWeekStartOffset(weekIndex: number): number {
    const offset = offsetsByWeekIndex.get(weekIndex) ?? zone.offset(weekIndex * MILLISECONDS_PER_WEEK);
    offsetsByWeekIndex.set(weekIndex, offset);
    return offset;
  }

  function getOffsetMinutes(time: number): number {
    const weekIndex = Math.floor(time / MILLISECONDS_PER_WEEK);
    const offset = getWeekStartOffset(weekIndex);
    return offset === getWeekStartOffset(weekIndex + 1) ? offset : zone.offset(time);
  }

  return (timestamp) => {
    const time = Date.parse(timestamp);
    const localTimestamp = formatTimestamp(time + getOffsetMinutes(time) * MILLISECONDS_PER_MINUTE);
    return `${localTimestamp.slice(0, 10)} ${localTimestamp.slice(11, 19)}`;
  };
}
