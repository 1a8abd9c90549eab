import { buildChild } from '@tallyberry/mobile/src/testing/builders';
import { executeStatement, openClient } from '../backend/postgres';
import type { TestServer } from '../backend/testServer';
import { setUpGoServer } from '../devices/fixtures';
import { readServerRecords } from '../devices/snapshots';
import { waitForLongPoll, waitUntil } from '../devices/waitUntil';
import { PUSH_ROUTE } from '../faults/messages';

const { openFamily, openDevice } = setUpGoServer();

/** Terminates the connections to the test's own database, and no others. */
function cutDatabaseConnections({ databaseUrl }: TestServer): Promise<void> {
  return executeStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid() AND application_name <> 'lock holder'`,
  );
}

/** Calls `interrupt` while the push that `write` causes is blocked inside its database transaction. */
async function interruptPush(
  server: TestServer,
  write: () => Promise<unknown>,
  interrupt: () => Promise<void>,
) {
  const client = await openClient(server.databaseUrl);
  const blockedLockQuery = "SELECT FROM pg_locks WHERE relation = 'transactions'::regclass AND NOT granted";
  try {
    await client.query("SET application_name = 'lock holder'; BEGIN; LOCK TABLE transactions IN SHARE MODE");
    await write();
    await waitUntil(async () => (await client.query(blockedLockQuery)).rows.length > 0);
    await interrupt();
  } finally {
    await client.end();
  }
}

/** The phone is waiting in a long poll. */
async function openLiveFamily() {
  const maya = buildChild();
  const family = await openFamily({ children: [maya] });
  family.phone.runtime.syncLoop.start();
  await waitForLongPoll(family.proxy);
  return { ...family, maya };
}

it('delivers a change to a device that long-polls another server process', async () => {
  const { server, owner, phone, maya } = await openLiveFamily();
  const secondDevice = await openDevice({ token: owner.token, apiUrl: await server.startReplica() });

  await secondDevice.giveBonus(maya.id, 3);
  await secondDevice.syncOnce();

  await phone.expectEventualBalance(maya.id, 3);
});

it('counts a transaction once when the server is killed between its commit and its response', async () => {
  const maya = buildChild();
  const { server, proxy, phone, syncPhoneThenTablet, readBalances } = await openFamily({ children: [maya] });
  await phone.giveBonus(maya.id, 3);
  proxy.injectFault({ type: 'dropResponse' }, { route: PUSH_ROUTE, requestCount: 1 });
  await phone.syncOnce();

  await server.restart();
  await syncPhoneThenTablet();

  expect(await readBalances(maya.id)).toEqual({ phone: 3, tablet: 3 });
});

describe.each([
  ['is killed and restarted', (server: TestServer) => server.restart()],
  ['loses its database connections', cutDatabaseConnections],
])('when the server %s', (_name, causeFailure) => {
  it('keeps an acknowledged push and applies the interrupted one once', async () => {
    const { server, owner, phone, tablet, maya } = await openLiveFamily();
    await tablet.giveBonus(maya.id, 1);
    await tablet.syncOnce();

    await interruptPush(
      server,
      () => phone.giveBonus(maya.id, 2),
      () => causeFailure(server),
    );

    await waitUntil(async () => (await phone.listQueuedChanges()).length === 0);
    expect((await readServerRecords(owner)).children).toMatchObject([{ balance: 3 }]);
  });

  it('resumes sync and live updates by itself', async () => {
    const { server, proxy, phone, tablet, maya } = await openLiveFamily();
    tablet.runtime.syncLoop.start();

    await causeFailure(server);
    await tablet.giveBonus(maya.id, 1);
    await phone.expectEventualBalance(maya.id, 1);
    await waitForLongPoll(proxy);
    await tablet.giveBonus(maya.id, 2);

    await phone.expectEventualBalance(maya.id, 3);
  });
});
