import fc from 'fast-check';
import { getRetryDelay } from '../backoff';

it('waits from 1 to 15 seconds after any number of failures', () => {
  const jitterArbitrary = fc.double({ min: 0, max: 1, noNaN: true });

  fc.assert(
    fc.property(fc.integer({ min: 1 }), jitterArbitrary, (failureCount, jitter) => {
      const actualDelay = getRetryDelay(failureCount, jitter);

      expect(actualDelay).toBeGreaterThanOrEqual(1000);
      expect(actualDelay).toBeLessThanOrEqual(15_000);
    }),
  );
});

it('still spreads devices apart at the maximum delay', () => {
  expect([getRetryDelay(10, 0), getRetryDelay(10, 1)]).toEqual([7500, 15_000]);
});
