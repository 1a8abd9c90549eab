import { createTestClock } from '../../testing/testClock';
import { createIdleTimer } from '../idleTimer';

function createTimer({ elapsedMs }: { elapsedMs: number }) {
  const clock = createTestClock();
  const timer = createIdleTimer(clock);
  clock.advanceTime(elapsedMs);
  return timer;
}

it.each([
  { elapsedMs: 0, expected: 120 },
  { elapsedMs: 119_999, expected: 1 },
  { elapsedMs: 120_000, expected: 0 },
  { elapsedMs: 3_600_000, expected: 0 },
])('has $expected seconds left after $elapsedMs ms', ({ elapsedMs, expected }) => {
  expect(createTimer({ elapsedMs }).getRemainingSeconds()).toBe(expected);
});

it('restarts on activity', () => {
  const timer = createTimer({ elapsedMs: 119_000 });

  timer.recordActivity();

  expect(timer.getRemainingSeconds()).toBe(120);
});

it('ignores activity after the timeout', () => {
  const timer = createTimer({ elapsedMs: 120_000 });

  timer.recordActivity();

  expect(timer.getRemainingSeconds()).toBe(0);
});

it('does not exceed two minutes when the clock is set backwards', () => {
  expect(createTimer({ elapsedMs: -3_600_000 }).getRemainingSeconds()).toBe(120);
});
