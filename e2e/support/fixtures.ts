import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../../dev/backend/testServer';
import { buildFamilySeed, type FamilySeed } from '../../dev/seeds/familySeed';
import { type SeededFamily, seedFamily } from '../../dev/seeds/seedFamily';
import { NOW } from '../../mobile/src/testing/builders';
import { type ActivityLog, recordActivity } from './activityLog';
import { signIn } from './device';

interface DeviceOptions extends Pick<
  BrowserContextOptions,
  'viewport' | 'colorScheme' | 'timezoneId' | 'locale' | 'reducedMotion'
> {
  /** The time from which the device's clock runs. By default, a test starts at the builders' `NOW`. */
  time?: string | number;
}

interface Fixtures {
  previewUrl: URL;
  /** The test's own Go server, on an empty database. */
  server: TestServer;
  /** The activity of every device. An error, or a request to a third-party host, fails the test. */
  activityLog: ActivityLog;
  createFamily: (seed?: Partial<FamilySeed>) => Promise<SeededFamily>;
  /** Opens a new installation of the app, with storage of its own. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  /** Creates a family, opens a device, signs the family's owner in and waits for the Dashboard. */
  openApp: (seed?: Partial<FamilySeed>, options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async previewUrl({ baseURL }, provide) {
    await provide(new URL(String(baseURL)));
  },

  async server({ previewUrl }, provide, testInfo) {
    const server = await startTestServer([previewUrl.origin]);
    await provide(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server-log', { path: server.logPath });
    }
    await server.dispose();
  },

  async activityLog({ previewUrl, server }, provide) {
    const log: ActivityLog = { errors: [], hosts: new Set() };
    await provide(log);

    const allowedHosts = [previewUrl.host, new URL(server.apiUrl).host];
    const thirdPartyHosts = [...log.hosts].filter((host) => !allowedHosts.includes(host));
    expect(thirdPartyHosts, 'third-party hosts that a device contacted').toEqual([]);
    expect(log.errors, 'errors that a device logged').toEqual([]);
  },

  async createFamily({ server }, provide) {
    await provide((seed) => seedFamily(server.apiUrl, buildFamilySeed(seed)));
  },

  async openDevice({ browser, server, activityLog }, provide) {
    const contexts: BrowserContext[] = [];
    const clockOffset = Date.parse(NOW) - Date.now();
    await provide(async ({ time = Date.now() + clockOffset, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.clock.install({ time });
      recordActivity(context, activityLog);
      const page = await context.newPage();
      await page.goto(`/?apiUrl=${encodeURIComponent(server.apiUrl)}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async openApp({ createFamily, openDevice }, provide) {
    await provide(async (seed, options) => {
      const [{ owner }, page] = await Promise.all([createFamily(seed), openDevice(options)]);
      await signIn(page, owner);
      await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
      return page;
    });
  },
});
