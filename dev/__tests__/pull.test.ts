import { updateTask } from '@tallyberry/mobile/src/commands/tasks';
import { findSyncState } from '@tallyberry/mobile/src/database/syncState';
import { buildChild, buildTask, buildTransaction } from '@tallyberry/mobile/src/testing/builders';
import { setUpMemoryServer } from '../devices/fixtures';
import type { TestDevice } from '../devices/TestDevice';
import { pushChanges } from '../seeds/seedFamily';

const { openFamily, installDevice } = setUpMemoryServer();
const maya = buildChild();

afterEach(() => jest.restoreAllMocks());

async function failCursorWrites(device: TestDevice): Promise<void> {
  const connection = await device.services.openConnection();
  const { execute } = connection;
  jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(connection, 'execute')
    .mockImplementation((statement, parameters) =>
      statement.includes('into "sync_states"')
        ? Promise.reject(new Error('database or disk is full'))
        : execute(statement, parameters),
    );
}

it('does not replace a row whose edit was queued during the pull', async () => {
  const reading = buildTask({ value: 5 });
  const { server, device, owner } = await openFamily({ tasks: [reading] });
  await pushChanges(owner, [{ type: 'saveTask', record: { ...reading, value: 6 } }]);
  const editTask = () => device.runCommand(updateTask, { id: reading.id, fields: { value: 7 } });
  server.injectFault({ type: 'delay', until: editTask });

  await device.syncOnce();

  expect((await device.readSnapshot()).tasks).toMatchObject([{ value: 7 }]);
});

it('stores no record of a page whose cursor cannot be stored', async () => {
  const { device, owner } = await openFamily({ children: [maya] });
  await pushChanges(owner, [{ type: 'createTransaction', record: buildTransaction(maya) }]);
  await failCursorWrites(device);

  await device.syncOnce();

  expect((await device.readSnapshot()).transactions).toEqual([]);
});

it('reports a storage error as a failure of the device, not as offline', async () => {
  const { device } = await openFamily();
  await failCursorWrites(device);

  await device.syncOnce();

  expect(device.connection).toBe('failed');
});

describe('a first sync of 2,100 transactions', () => {
  async function pullFirstPage() {
    const transactions = Array.from({ length: 2100 }, () => buildTransaction(maya, { amount: 1 }));
    const { server, owner } = await openFamily({ children: [maya], transactions });
    const device = await installDevice(server.apiUrl);
    await device.startSession(owner.token);
    await device.syncOnce();
    return device;
  }

  it('reports its progress after each page', async () => {
    const device = await pullFirstPage();

    await device.syncOnce();

    expect(device.runtime.syncLoop.store.getState().download).toEqual({
      receivedCount: 2000,
      totalCount: 2100,
    });
  });

  it('does not count as finished while pages remain', async () => {
    const device = await pullFirstPage();

    expect(await device.runtime.database.read(findSyncState)).toMatchObject({ lastSyncedAt: null });
  });

  it('continues from its cursor after a restart', async () => {
    const device = await pullFirstPage();

    await device.restart();
    await device.syncOnce();
    await device.syncOnce();

    expect(await device.readBalance(maya.id)).toBe(2100);
  });
});
