import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer } from '../backend/testServer';
import { startFaultProxy } from '../faults/faultProxy';
import type { FaultServer } from '../faults/faultServer';
import { startMemoryServer } from '../memoryServer/memoryServer';
import { buildCoparent, buildFamilySeed, buildOwner, type FamilySeed } from '../seeds/familySeed';
import { seedFamily } from '../seeds/seedFamily';
import { TestDevice } from './TestDevice';

/** Creates servers and devices that are closed after each test. Call it at the top of a test file. */
function setUpResources() {
  const cleanups: (() => Promise<unknown>)[] = [];
  afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

  function trackServer<Server extends FaultServer>(server: Server): Server {
    cleanups.push(server.close);
    return server;
  }

  async function installDevice(apiUrl: string): Promise<TestDevice> {
    const device = await TestDevice.install(apiUrl);
    cleanups.push(() => device.dispose());
    return device;
  }

  /** A device that is signed in and has synced once. */
  async function openDevice({ apiUrl, token }: { apiUrl: string; token: string }): Promise<TestDevice> {
    const device = await installDevice(apiUrl);
    await device.startSession(token);
    await device.syncOnce();
    return device;
  }

  return { trackServer, installDevice, openDevice };
}

/** For fault tests: each test has its own in-memory server. */
export function setUpMemoryServer() {
  const { trackServer, installDevice, openDevice } = setUpResources();

  async function openNewInstallation() {
    const server = trackServer(await startMemoryServer());
    return { server, device: await installDevice(server.apiUrl) };
  }

  async function openFamily(seed: Partial<FamilySeed> = {}) {
    const server = trackServer(await startMemoryServer());
    const { id: familyId, owner } = await seedFamily(server.apiUrl, buildFamilySeed(seed));
    const device = await openDevice(owner);
    server.exchanges.length = 0;
    return { server, device, owner, familyId };
  }

  return { openNewInstallation, openFamily, installDevice, openDevice };
}

/** For conflict tests: the tests of a file share one Go server, and each has its own family. */
export function setUpGoServer() {
  const { trackServer, installDevice, openDevice } = setUpResources();
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.dispose());

  async function openNewInstallation() {
    const proxy = trackServer(await startFaultProxy(server.apiUrl));
    return { proxy, device: await installDevice(proxy.apiUrl) };
  }

  /** The owner's `phone` reaches the server through `proxy`, and the co-parent's `tablet` directly. */
  async function openFamily(seed: Partial<FamilySeed> = {}) {
    const generateEmail = () => `${randomUUID()}@tallyberry.test`;
    const members: FamilySeed['members'] = [
      buildOwner({ email: generateEmail() }),
      buildCoparent({ email: generateEmail() }),
    ];
    const { owner, coparents } = await seedFamily(server.apiUrl, buildFamilySeed({ members, ...seed }));
    const [coparent = owner] = coparents;
    const proxy = trackServer(await startFaultProxy(server.apiUrl));
    const phone = await openDevice({ ...owner, apiUrl: proxy.apiUrl });
    const tablet = await openDevice(coparent);

    /** The phone's changes reach the server first, and both devices end with the server's records. */
    async function syncPhoneThenTablet(): Promise<void> {
      for (const device of [phone, tablet, phone]) await device.syncOnce();
    }

    async function readBalances(childId: string) {
      return { phone: await phone.readBalance(childId), tablet: await tablet.readBalance(childId) };
    }

    return { server, proxy, owner, phone, tablet, syncPhoneThenTablet, readBalances };
  }

  return { openNewInstallation, openFamily, openDevice };
}
