import { dismissFailedChange, retryFailedChange } from '@tallyberry/mobile/src/commands/failedChanges';
import { createTask, updateTask } from '@tallyberry/mobile/src/commands/tasks';
import { buildChild, buildTask } from '@tallyberry/mobile/src/testing/builders';
import { setUpMemoryServer } from '../devices/fixtures';
import {
  type ApiRequest,
  buildHtmlResponse,
  buildProblemResponse,
  getPushedChanges,
  PUSH_ROUTE,
} from '../faults/messages';

const { openFamily, openDevice } = setUpMemoryServer();
const maya = buildChild();
const reading = buildTask({ childIds: [maya.id], value: 5 });
const seed = { children: [maya], tasks: [reading] };

function countChanges(request: ApiRequest): number {
  return getPushedChanges(request).length;
}

function hasTaskChange(request: ApiRequest): boolean {
  return getPushedChanges(request).some(({ type }) => type === 'saveTask');
}

it('stores one transaction when the response to a push is lost and the push is sent again', async () => {
  const { server, device, owner } = await openFamily(seed);
  const bonus = await device.giveBonus(maya.id);
  server.injectFault({ type: 'dropResponse' }, { route: PUSH_ROUTE, requestCount: 1 });

  await device.syncOnce();
  await device.syncOnce();

  const secondDevice = await openDevice(owner);
  expect(server.listRequests(PUSH_ROUTE)).toHaveLength(2);
  expect((await secondDevice.readSnapshot()).transactions).toEqual([bonus]);
});

it('pushes at most 200 changes in a request', async () => {
  const { server, device } = await openFamily(seed);
  await Promise.all(Array.from({ length: 201 }, () => device.giveBonus(maya.id)));

  await device.syncOnce();

  expect(server.listRequests(PUSH_ROUTE).map(countChanges)).toEqual([200, 1]);
});

it('keeps an edit that is made while an earlier edit of the row is in flight', async () => {
  const { server, device } = await openFamily(seed);
  const setValue = (value: number) => device.runCommand(updateTask, { id: reading.id, fields: { value } });
  await setValue(6);
  server.injectFault({ type: 'delay', until: () => setValue(7) }, { requestCount: 1 });
  server.injectFault({ type: 'dropRequest' });

  await device.syncOnce();

  expect((await device.readSnapshot()).tasks).toMatchObject([{ value: 7 }]);
});

it.each([
  ['408', buildHtmlResponse(408)],
  ['429', buildProblemResponse(429, 'rate_limited')],
  ['500', buildProblemResponse(500, 'internal_error')],
  ["a proxy's 400", buildHtmlResponse(400)],
  ["a proxy's 403", buildHtmlResponse(403)],
  ["a proxy's 502", buildHtmlResponse(502)],
  ["a captive portal's 200", buildHtmlResponse(200)],
])('keeps the queue and reports offline after %s', async (_name, response) => {
  const { server, device } = await openFamily(seed);
  await device.giveBonus(maya.id);
  server.injectFault({ type: 'refuse', response });

  await device.syncOnce();

  expect(device.connection).toBe('offline');
  expect(await device.listQueuedChanges()).toHaveLength(1);
});

describe.each([
  ['400', buildProblemResponse(400, 'invalid_request')],
  ['413', buildHtmlResponse(413)],
])('a push that is refused as a whole with %s', (_name, response) => {
  it('is halved until the server accepts it', async () => {
    const { server, device } = await openFamily(seed);
    await Promise.all(Array.from({ length: 5 }, () => device.giveBonus(maya.id)));
    server.injectFault({ type: 'refuse', response }, { isMatch: (request) => countChanges(request) > 2 });

    await device.syncOnce();

    expect(server.listRequests(PUSH_ROUTE).map(countChanges)).toEqual([5, 3, 2, 1, 2]);
    expect(await device.listQueuedChanges()).toEqual([]);
  });

  it('fails and reverts only the change at fault', async () => {
    const { server, device } = await openFamily(seed);
    await device.giveBonus(maya.id);
    await device.runCommand(updateTask, { id: reading.id, fields: { value: 9 } });
    await device.giveBonus(maya.id);
    server.injectFault({ type: 'refuse', response }, { isMatch: hasTaskChange });

    await device.syncOnce();

    expect(await device.listFailedChanges()).toMatchObject([{ change: { type: 'saveTask' } }]);
    expect((await device.readSnapshot()).tasks).toEqual([reading]);
    expect(await device.readBalance(maya.id)).toBe(2);
  });
});

describe('a change with a 4xx result', () => {
  async function openFamilyThatRefusesOneTask() {
    const family = await openFamily(seed);
    family.server.refuseNextChange({ type: 'saveTask', status: 409, code: 'limit_exceeded' });
    return family;
  }

  async function failTaskEdit() {
    const { server, device } = await openFamilyThatRefusesOneTask();
    await device.runCommand(updateTask, { id: reading.id, fields: { value: 9 } });
    await device.syncOnce();
    const [failure] = await device.listFailedChanges();
    if (!failure) throw new Error('the edit did not fail');
    return { server, device, failure };
  }

  it('is marked failed with its payload and code', async () => {
    const { failure } = await failTaskEdit();

    expect(failure).toMatchObject({ code: 'limit_exceeded', change: { record: { value: 9 } } });
  });

  it("reverts its row to the server's version", async () => {
    const { device } = await failTaskEdit();

    expect((await device.readSnapshot()).tasks).toEqual([reading]);
  });

  it('removes its row if the server has none', async () => {
    const { device } = await openFamilyThatRefusesOneTask();
    await device.runCommand(createTask, buildTask({ title: 'Feed the dog' }));

    await device.syncOnce();

    expect((await device.readSnapshot()).tasks).toEqual([reading]);
  });

  it('does not block the changes after it', async () => {
    const { device, owner } = await openFamilyThatRefusesOneTask();
    await device.runCommand(createTask, buildTask());
    await device.giveBonus(maya.id, 3);

    await device.syncOnce();

    const secondDevice = await openDevice(owner);
    expect(await secondDevice.readBalance(maya.id)).toBe(3);
  });

  it('takes effect when it is retried', async () => {
    const { device, failure } = await failTaskEdit();

    await device.runCommand(retryFailedChange, failure.changeId);
    await device.syncOnce();

    expect((await device.readSnapshot()).tasks).toMatchObject([{ value: 9 }]);
    expect(await device.listFailedChanges()).toEqual([]);
  });

  it('is not sent again when it is dismissed', async () => {
    const { server, device, failure } = await failTaskEdit();

    await device.runCommand(dismissFailedChange, failure.changeId);
    await device.syncOnce();

    expect(server.listRequests(PUSH_ROUTE)).toHaveLength(1);
    expect(await device.listFailedChanges()).toEqual([]);
  });
});
