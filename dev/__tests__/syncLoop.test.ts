import { buildChild, buildTransaction } from '@tallyberry/mobile/src/testing/builders';
import { setUpMemoryServer } from '../devices/fixtures';
import type { TestDevice } from '../devices/TestDevice';
import { waitForLongPoll, waitUntil } from '../devices/waitUntil';
import { buildProblemResponse, getTimeoutSeconds, PULL_ROUTE, PUSH_ROUTE } from '../faults/messages';
import { pushChanges } from '../seeds/seedFamily';

const { openFamily } = setUpMemoryServer();
const maya = buildChild();
const UNAVAILABLE = { type: 'refuse', response: buildProblemResponse(503, 'unavailable') } as const;

// No delay and no long poll ends by itself in these tests. Sockets need the functions that stay real.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.restoreAllMocks().useRealTimers());

/** Calls `startCycle`, and resolves once the cycle has ended and the loop has scheduled the next. */
async function runCycle({ runtime }: TestDevice, startCycle: () => void): Promise<void> {
  const previousState = runtime.syncLoop.store.getState();
  startCycle();
  await waitUntil(() => runtime.syncLoop.store.getState() !== previousState);
}

async function measureRetryDelay(device: TestDevice): Promise<number> {
  const startTime = jest.now();
  await runCycle(device, () => jest.advanceTimersToNextTimer());
  return jest.now() - startTime;
}

async function startLoopDuringOutage() {
  const { server, device } = await openFamily({ children: [maya] });
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  server.injectFault(UNAVAILABLE);
  await runCycle(device, () => device.runtime.syncLoop.start());
  return { server, device };
}

async function startLongPoll() {
  const family = await openFamily({ children: [maya] });
  family.device.runtime.syncLoop.start();
  await waitForLongPoll(family.server);
  return family;
}

it("receives another device's change through the long poll", async () => {
  const { device, owner } = await startLongPoll();

  await pushChanges(owner, [{ type: 'createTransaction', record: buildTransaction(maya, { amount: 4 }) }]);

  await device.expectEventualBalance(maya.id, 4);
});

it('cancels the long poll to push a local write', async () => {
  const { server, device } = await startLongPoll();

  await device.giveBonus(maya.id);

  await waitUntil(() => server.exchanges.length === 3);
  expect(server.exchanges.map(({ request }) => request.route)).toEqual([PULL_ROUTE, PUSH_ROUTE, PULL_ROUTE]);
});

it('closes the long poll when it is stopped', async () => {
  const { server, device } = await startLongPoll();

  device.runtime.syncLoop.stop();

  await waitUntil(() => server.exchanges.every(({ isOpen }) => !isOpen));
  expect(server.exchanges).toHaveLength(1);
});

it('keeps running when it is started again before its cycle has ended', async () => {
  const { device, owner } = await startLongPoll();

  device.runtime.syncLoop.stop();
  device.runtime.syncLoop.start();
  await pushChanges(owner, [{ type: 'createTransaction', record: buildTransaction(maya, { amount: 4 }) }]);

  await device.expectEventualBalance(maya.id, 4);
});

it('doubles the delay after each failure, up to a maximum', async () => {
  const { device } = await startLoopDuringOutage();

  const actualDelays = [];
  for (let index = 0; index < 5; index++) actualDelays.push(await measureRetryDelay(device));

  expect(actualDelays).toEqual([1500, 3000, 6000, 11_250, 11_250]);
});

it('retries at once and resets the delay when the network reconnects', async () => {
  const { device } = await startLoopDuringOutage();
  await measureRetryDelay(device);

  await runCycle(device, () => device.runtime.syncLoop.handleNetworkChange(true));

  expect(await measureRetryDelay(device)).toBe(1500);
});

it('pushes what was queued during an outage when the server returns', async () => {
  const { server, device } = await startLoopDuringOutage();
  await device.giveBonus(maya.id);

  server.clearFaults();
  await runCycle(device, () => jest.advanceTimersToNextTimer());

  expect(await device.listQueuedChanges()).toEqual([]);
});

it('does not long-poll until a request has succeeded, so that the offline state ends at once', async () => {
  const { server, device } = await startLoopDuringOutage();

  server.clearFaults();
  await runCycle(device, () => jest.advanceTimersToNextTimer());

  await waitForLongPoll(server);
  expect(server.listRequests(PULL_ROUTE).map(getTimeoutSeconds)).toEqual([15, 0, 15]);
});

it('abandons a push that gets no response in 10 seconds', async () => {
  const { server, device } = await openFamily({ children: [maya] });
  await device.giveBonus(maya.id);
  server.injectFault({ type: 'delay', until: () => jest.advanceTimersByTimeAsync(10_000) });

  await device.syncOnce();

  expect(device.connection).toBe('offline');
});

it.each([
  { delayMs: 24_000, expectedConnection: 'online' },
  { delayMs: 25_000, expectedConnection: 'offline' },
])(
  'is $expectedConnection after a long poll that takes $delayMs ms',
  async ({ delayMs, expectedConnection }) => {
    const { device } = await startLongPoll();

    await runCycle(device, () => jest.advanceTimersByTime(delayMs));

    expect(device.connection).toBe(expectedConnection);
  },
);
