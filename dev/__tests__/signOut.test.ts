import { createAccountApi } from '@tallyberry/mobile/src/api/accountApi';
import { refreshParent } from '@tallyberry/mobile/src/auth/account';
import { signIn, signOut } from '@tallyberry/mobile/src/auth/authentication';
import { buildChild } from '@tallyberry/mobile/src/testing/builders';
import { setUpMemoryServer } from '../devices/fixtures';
import { EMPTY_SNAPSHOT } from '../devices/snapshots';
import { waitUntil } from '../devices/waitUntil';
import { PULL_ROUTE } from '../faults/messages';
import { pushChanges } from '../seeds/seedFamily';

const { openFamily } = setUpMemoryServer();
const maya = buildChild();
const seed = { children: [maya] };

it('pushes the queue, then erases the data', async () => {
  const { server, device } = await openFamily(seed);
  await device.giveBonus(maya.id);

  await signOut(device.runtime);

  expect(server.exchanges[0]?.response).toMatchObject({ body: { results: [{ status: 200 }] } });
  expect(await device.readSnapshot()).toEqual(EMPTY_SNAPSHOT);
});

it('revokes the token', async () => {
  const { server, device, owner } = await openFamily();

  await signOut(device.runtime);

  await waitUntil(() => server.listRequests('POST /auth/signout').length === 1);
  await expect(createAccountApi(server.apiUrl, owner.token).getParent()).rejects.toMatchObject({
    status: 401,
  });
});

it('erases synced data while offline', async () => {
  const { server, device } = await openFamily(seed);
  server.injectFault({ type: 'dropRequest' });

  await signOut(device.runtime);

  expect(await device.readSnapshot()).toEqual(EMPTY_SNAPSHOT);
});

it("keeps unsynced changes for the family's next sign-in", async () => {
  const { server, device, owner } = await openFamily(seed);
  await device.giveBonus(maya.id, 3);
  server.injectFault({ type: 'dropRequest' });
  await signOut(device.runtime);

  server.clearFaults();
  await device.restart();
  await signIn(device.runtime, owner);
  await device.syncOnce();

  expect(await device.readBalance(maya.id)).toBe(3);
  expect(await device.listQueuedChanges()).toEqual([]);
});

it('says that it kept a write that commits while the session is ending', async () => {
  const { device } = await openFamily(seed);
  jest.spyOn(device.services.secureStore, 'removeItem').mockImplementationOnce(async () => {
    await device.giveBonus(maya.id);
  });

  await signOut(device.runtime);

  expect(device.session.exitReason).toBe('unsyncedChangesKept');
  expect(await device.listQueuedChanges()).toHaveLength(1);
});

it('stores no page that arrives afterwards', async () => {
  const { server, device, owner } = await openFamily();
  await pushChanges(owner, [{ type: 'saveChild', record: maya }]);
  server.injectFault({ type: 'delay', until: () => signOut(device.runtime) }, { route: PULL_ROUTE });

  await device.syncOnce();

  expect(await device.readSnapshot()).toEqual(EMPTY_SNAPSHOT);
});

it('stores no account that arrives afterwards', async () => {
  const { server, device } = await openFamily();
  server.injectFault({ type: 'delay', until: () => signOut(device.runtime) }, { route: 'GET /account' });

  await refreshParent(device.runtime);

  expect(device.session.parent).toBeNull();
});
