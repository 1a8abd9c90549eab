import type { Clock } from '../services/types';

const IDLE_TIMEOUT_SECONDS = 120;
export const IDLE_WARNING_SECONDS = 20;

/** Reads `clock` instead of counting timer ticks, which stop while the app is in the background. */
export function createIdleTimer(clock: Clock) {
  let lastActivityTime = clock.now();

  function getRemainingSeconds(): number {
    const now = clock.now();
    // A clock that was set backwards restarts the timeout instead of extending it.
    lastActivityTime = Math.min(lastActivityTime, now);
    return Math.max(0, IDLE_TIMEOUT_SECONDS - Math.floor((now - lastActivityTime) / 1000));
  }

  /** Has no effect after the timeout, so the first touch on a resumed app cannot cancel the logout. */
  function recordActivity(): void {
    if (getRemainingSeconds() > 0) lastActivityTime = clock.now();
  }

  return { getRemainingSeconds, recordActivity };
}
