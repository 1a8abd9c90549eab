import { addDays, type LocalDate } from '../../domain/calendar';
import { formatInlineDay } from '../../domain/dateText';
import type { Child } from '../../domain/entities';
import { findPause } from '../../domain/pauses';

/** "for today" or "until Fri 15 Jan". `endDate` is the last paused day. */
export function formatPausePeriod(endDate: LocalDate, today: LocalDate): string {
  return `${endDate === today ? 'for' : 'until'} ${formatInlineDay(endDate, today)}`;
}

export function describeResumption(endDate: LocalDate, today: LocalDate): string {
  const day = formatInlineDay(addDays(endDate, 1), today);
  return `Tasks are back ${endDate === today ? day : `on ${day}`}`;
}

/** Null for a child who is not paused `today`. */
export function describePause(child: Child, today: LocalDate): string | null {
  const pause = findPause(child, today);
  return pause ? `Paused ${formatPausePeriod(pause.endDate, today)}` : null;
}
