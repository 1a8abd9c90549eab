const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Doubles with each failure. `jitter`, from 0 to 1, spreads out the devices that return after an outage. */
export function getRetryDelay(failureCount: number, jitter: number): number {
  const upperBound = Math.min(MAX_DELAY_MS, MIN_DELAY_MS * 2 ** failureCount);
  return (upperBound * (1 + jitter)) / 2;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}
