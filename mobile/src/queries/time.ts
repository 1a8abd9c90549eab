import { useSyncExternalStore } from 'react';
import type { LocalDate } from '../domain/calendar';
import { canChildUndo } from '../domain/decisions';
import type { Usage } from '../domain/usageLimits';
import { useServices } from '../services/ServicesContext';
import { createRequiredContext } from '../utils/createRequiredContext';

const MILLISECONDS_PER_MINUTE = 60_000;

/** The current day in the family's time zone. */
export const [TodayContext, useToday] = createRequiredContext<LocalDate>('TodayContext');

function roundDownToMinute(time: number): number {
  return time - (time % MILLISECONDS_PER_MINUTE);
}

function subscribeToInterval(listener: () => void, intervalMs: number): () => void {
  const timer = setInterval(listener, intervalMs);
  return () => clearInterval(timer);
}

const subscribeToSeconds = (listener: () => void) => subscribeToInterval(listener, 1000);
const subscribeToQuarterSeconds = (listener: () => void) => subscribeToInterval(listener, 250);

/** The time, rounded down to the minute. It polls, because a timer set for later misses a change of the clock. */
export function useCurrentMinute(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToSeconds, () => roundDownToMinute(clock.now()));
}

/** Becomes false when the child's time to undo `usage` ends. */
export function useCanChildUndo(usage: Usage): boolean {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToSeconds, () => canChildUndo(usage, clock.now()));
}

/** Polls `getRemainingSeconds` often enough to skip no second, and renders only when its result changes. */
export function useCountdown<Seconds extends number | null>(getRemainingSeconds: () => Seconds): Seconds {
  return useSyncExternalStore(subscribeToQuarterSeconds, getRemainingSeconds);
}
