import { addDays, isInRange, type LocalDate } from './calendar';
import type { Child, Pause } from './entities';
import { MAX_PAUSE_COUNT } from './limits';

export function findPause(child: Pick<Child, 'pauses'>, date: LocalDate): Pause | undefined {
  return child.pauses.find((pause) => isInRange(date, pause));
}

export function isPaused(child: Pick<Child, 'pauses'>, date: LocalDate): boolean {
  return findPause(child, date) !== undefined;
}

/** Removes `today` and later days. Earlier days stay, because the streak skips them. */
export function endPauses(pauses: Pause[], today: LocalDate): Pause[] {
  return pauses
    .filter((pause) => pause.startDate < today)
    .map((pause) => (pause.endDate < today ? pause : { ...pause, endDate: addDays(today, -1) }));
}

/** Pauses from `today` through `endDate`, which replaces the end of a running pause. */
export function addPause(pauses: Pause[], today: LocalDate, endDate: LocalDate): Pause[] {
  return [...endPauses(pauses, today), { startDate: today, endDate }].slice(-MAX_PAUSE_COUNT);
}
