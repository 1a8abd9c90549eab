import { createAccountApi } from '@tallyberry/mobile/src/api/accountApi';
import { refreshParent } from '@tallyberry/mobile/src/auth/account';
import { signIn } from '@tallyberry/mobile/src/auth/authentication';
import { buildChild } from '@tallyberry/mobile/src/testing/builders';
import { setUpMemoryServer } from '../devices/fixtures';
import { EMPTY_SNAPSHOT } from '../devices/snapshots';
import { PULL_ROUTE, PUSH_ROUTE } from '../faults/messages';
import { buildFamilySeed, buildOwner } from '../seeds/familySeed';
import { seedFamily } from '../seeds/seedFamily';

const { openFamily, openDevice } = setUpMemoryServer();
const maya = buildChild();

async function expireSessionWithQueuedChange() {
  const family = await openFamily({ children: [maya] });
  await family.device.giveBonus(maya.id);
  family.server.expireTokens();
  await family.device.syncOnce();
  return family;
}

describe('a 401', () => {
  it('drops the token and keeps the parent and the queue', async () => {
    const { device, owner } = await expireSessionWithQueuedChange();

    expect(device.session).toMatchObject({ token: null, parent: { uid: owner.uid } });
    expect(await device.listQueuedChanges()).toHaveLength(1);
  });

  it('is not reported as offline', async () => {
    const { device } = await expireSessionWithQueuedChange();

    expect(device.connection).not.toBe('offline');
  });

  it('loses none of three changes that were made offline before a restart', async () => {
    const { server, device, owner } = await openFamily({ children: [maya] });
    const secondDevice = await openDevice(owner);
    for (const amount of [1, 2, 4]) await device.giveBonus(maya.id, amount);
    await device.restart();
    server.expireTokens();
    await device.syncOnce();

    for (const signedOutDevice of [device, secondDevice]) {
      await signIn(signedOutDevice.runtime, owner);
      await signedOutDevice.syncOnce();
    }

    expect(await secondDevice.readBalance(maya.id)).toBe(7);
  });

  it('is ignored when it arrives after a new sign-in', async () => {
    const { server, device, owner } = await openFamily();
    server.expireTokens();
    server.injectFault({ type: 'delay', until: () => signIn(device.runtime, owner) }, { route: PULL_ROUTE });

    await device.syncOnce();

    expect(device.session.token).not.toBeNull();
  });
});

describe('a 403 not_family_member', () => {
  async function openDeletedFamily() {
    const { server, device, owner, familyId } = await openFamily({ children: [maya] });
    await createAccountApi(server.apiUrl, owner.token).deleteFamily(familyId);
    return device;
  }

  it('erases the records and the queue', async () => {
    const device = await openDeletedFamily();
    await device.giveBonus(maya.id);

    await device.syncOnce();

    expect(await device.readSnapshot()).toEqual(EMPTY_SNAPSHOT);
    expect(await device.listQueuedChanges()).toEqual([]);
  });

  it('signs out with the reason', async () => {
    const device = await openDeletedFamily();

    await device.syncOnce();

    expect(device.session).toMatchObject({ parent: null, token: null, exitReason: 'familyAccessLost' });
  });

  it('still gives the reason if the account was refreshed first', async () => {
    const device = await openDeletedFamily();

    await refreshParent(device.runtime);
    await device.syncOnce();

    expect(device.session.exitReason).toBe('familyAccessLost');
  });

  it('ends child mode', async () => {
    const device = await openDeletedFamily();
    await device.runtime.childMode.saveState({ type: 'kiosk' });

    await device.syncOnce();
    await device.restart();

    expect(device.runtime.childMode.getState()).toBeNull();
  });
});

describe('a renewed token', () => {
  it('is used from the next request on, also after a restart', async () => {
    const { server, device, owner } = await openFamily();
    server.renewTokenOnNextPull();

    await device.syncOnce();
    await device.restart();
    await device.syncOnce();

    const renewedToken = server.exchanges[0]?.response?.headers?.['Renewed-Token'];
    expect(server.listRequests(PULL_ROUTE).map(({ token }) => token)).toEqual([owner.token, renewedToken]);
  });

  it('is not stored when it arrives while the session is ending', async () => {
    const { device, owner } = await openFamily();
    const { session } = device.runtime;

    await Promise.all([session.endSession(), session.renewToken(owner.token, 'renewed-token')]);

    expect(device.session.token).toBeNull();
  });
});

describe('signing in to another family while a change is queued', () => {
  async function createOtherFamily() {
    const { server, device } = await expireSessionWithQueuedChange();
    const seed = buildFamilySeed({
      members: [buildOwner({ email: 'other@tallyberry.test' })],
      children: [buildChild({ name: 'Noor' })],
    });
    const { owner: otherOwner } = await seedFamily(server.apiUrl, seed);
    server.exchanges.length = 0;
    return { server, device, otherOwner };
  }

  it('sends nothing until the parent has decided, also after a restart', async () => {
    const { server, device, otherOwner } = await createOtherFamily();

    await signIn(device.runtime, otherOwner);
    await device.restart();
    await device.syncOnce();

    expect(device.session.foreignChangeCount).toBe(1);
    expect(server.listRequests(PUSH_ROUTE)).toEqual([]);
  });

  it('holds only the new family once the change is discarded', async () => {
    const { device, otherOwner } = await createOtherFamily();
    await signIn(device.runtime, otherOwner);

    await device.runtime.session.discardForeignChanges();
    await device.syncOnce();

    expect(await device.readSnapshot()).toMatchObject({ children: [{ name: 'Noor' }], transactions: [] });
  });

  it.each(['secureStore', 'settingsStore'] as const)(
    'keeps the queue if the app stops before it writes to %s',
    async (storeName) => {
      const { device, otherOwner } = await createOtherFamily();
      jest.spyOn(device.services[storeName], 'setItem').mockRejectedValueOnce(new Error('process ended'));
      await expect(signIn(device.runtime, otherOwner)).rejects.toThrow('process ended');

      await device.restart();
      await device.syncOnce();

      expect(await device.listQueuedChanges()).toHaveLength(1);
    },
  );
});
