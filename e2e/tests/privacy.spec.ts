import { expect } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { goOffline, goOnline } from '../support/device';
import { test } from '../support/fixtures';

test('contacts no host but its server', async ({ openApp, activityLog, server, previewUrl }) => {
  const page = await openApp(await buildDemoFamily({ dayCount: 7 }));

  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
  }
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  // A reconnection is when a network library would run a reachability check.
  const offlineBanner = page.getByText('Offline — changes saved').filter({ visible: true }).first();
  await goOffline(page);
  await expect(offlineBanner).toBeVisible();
  await goOnline(page);
  await expect(offlineBanner).toBeHidden();

  // The preview's host serves the code and fonts, which a phone has in its bundle.
  const actual = [...activityLog.hosts].filter((host) => host !== previewUrl.host);
  expect(actual).toEqual([new URL(server.apiUrl).host]);
});
