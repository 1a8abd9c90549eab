import { createTestServices } from '../../testing/testServices';
import { createPinHash } from '../pinHash';
import { loadPinLockout } from '../pinLockout';

const PIN = '0123';
const WRONG_PIN = '9999';

async function createLockout({ failureCount = 0 } = {}) {
  const services = await createTestServices();
  const lockout = await loadPinLockout(services);
  const profile = { id: 'maya', ...(await createPinHash(services.crypto, PIN)) };
  const enterWrongPins = (count: number) =>
    Promise.all(Array.from({ length: count }, () => lockout.checkPin(profile, WRONG_PIN)));
  await enterWrongPins(failureCount);
  return { services, lockout, profile, enterWrongPins };
}

it('rejects a wrong PIN', async () => {
  const { lockout, profile } = await createLockout();

  expect(await lockout.checkPin(profile, WRONG_PIN)).toBe(false);
});

it('accepts the correct PIN after four failures', async () => {
  const { lockout, profile } = await createLockout({ failureCount: 4 });

  expect(await lockout.checkPin(profile, PIN)).toBe(true);
});

it('locks a profile for 60 seconds after five failures', async () => {
  const { lockout, profile } = await createLockout({ failureCount: 5 });

  expect(lockout.getRemainingSeconds(profile.id)).toBe(60);
});

it('leaves other profiles unlocked', async () => {
  const { lockout, profile } = await createLockout({ failureCount: 5 });

  expect(await lockout.checkPin({ ...profile, id: 'leo' }, PIN)).toBe(true);
});

it.each([
  { elapsedMs: 59_999, expected: false },
  { elapsedMs: 60_000, expected: true },
])('returns $expected for the correct PIN $elapsedMs ms into a lockout', async ({ elapsedMs, expected }) => {
  const { services, lockout, profile } = await createLockout({ failureCount: 5 });
  services.clock.advanceTime(elapsedMs);

  expect(await lockout.checkPin(profile, PIN)).toBe(expected);
});

it('does not extend a lockout for an attempt during it', async () => {
  const { services, lockout, profile, enterWrongPins } = await createLockout({ failureCount: 5 });
  services.clock.advanceTime(45_000);

  await enterWrongPins(1);

  expect(lockout.getRemainingSeconds(profile.id)).toBe(15);
});

it.each([
  { failureCount: 4, expected: 0 },
  { failureCount: 5, expected: 60 },
])(
  'locks for $expected seconds after $failureCount failures that follow a lockout',
  async ({ failureCount, expected }) => {
    const { services, lockout, profile, enterWrongPins } = await createLockout({ failureCount: 5 });
    services.clock.advanceTime(60_000);

    await enterWrongPins(failureCount);

    expect(lockout.getRemainingSeconds(profile.id)).toBe(expected);
  },
);

it('resets the failure count on the correct PIN', async () => {
  const { lockout, profile, enterWrongPins } = await createLockout({ failureCount: 4 });
  await lockout.checkPin(profile, PIN);

  await enterWrongPins(1);

  expect(lockout.getRemainingSeconds(profile.id)).toBe(0);
});

it('keeps the failure count across a restart', async () => {
  const { services, profile } = await createLockout({ failureCount: 4 });
  const restartedLockout = await loadPinLockout(services);

  await restartedLockout.checkPin(profile, WRONG_PIN);

  expect(restartedLockout.getRemainingSeconds(profile.id)).toBe(60);
});

describe('when the clock is set to before the lockout', () => {
  async function createLockoutWithEarlierClock() {
    const context = await createLockout({ failureCount: 5 });
    context.services.clock.advanceTime(-3 * 3_600_000);
    // The lockout detects the change when it is next read.
    context.lockout.getRemainingSeconds(context.profile.id);
    return context;
  }

  it.each([
    { elapsedMs: 0, expected: 60 },
    { elapsedMs: 45_000, expected: 15 },
    { elapsedMs: 60_000, expected: 0 },
  ])('has $expected seconds left after $elapsedMs ms', async ({ elapsedMs, expected }) => {
    const { services, lockout, profile } = await createLockoutWithEarlierClock();

    services.clock.advanceTime(elapsedMs);

    expect(lockout.getRemainingSeconds(profile.id)).toBe(expected);
  });

  it('gives the next lockout its full duration', async () => {
    const { services, lockout, profile, enterWrongPins } = await createLockoutWithEarlierClock();
    services.clock.advanceTime(60_000);

    await enterWrongPins(5);

    expect(lockout.getRemainingSeconds(profile.id)).toBe(60);
  });
});

it('ends a lockout when its failures are cleared', async () => {
  const { lockout, profile } = await createLockout({ failureCount: 5 });

  await lockout.clearFailures(profile.id);

  expect(lockout.getRemainingSeconds(profile.id)).toBe(0);
});
