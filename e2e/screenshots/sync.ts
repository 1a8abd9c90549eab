import { expect } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { buildOwner } from '../../dev/seeds/familySeed';
import { pushChanges } from '../../dev/seeds/seedFamily';
import {
  buildChild,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
  buildTransaction,
} from '../../mobile/src/testing/builders';
import { openSettings } from '../support/account';
import { captureScreen } from '../support/capture';
import { handToChild } from '../support/childHome';
import { pressButton } from '../support/controls';
import { completeTaskForChild, getChildCard } from '../support/dashboard';
import { goOffline, goOnline, signIn } from '../support/device';
import { test } from '../support/fixtures';
import { expireSessions } from '../support/sessions';

const maya = buildChild();
const tasks = [
  buildTask({ childIds: [maya.id] }),
  buildTask({ childIds: [maya.id], title: 'Make your bed' }),
];

test('sync status', async ({ openApp }) => {
  const page = await openApp({ children: [maya], tasks });
  await getChildCard(page, 'Maya').waitFor();
  await goOffline(page);
  for (const { title } of tasks) await completeTaskForChild(page, 'Maya', title);
  await page.clock.fastForward('12:00');
  await captureScreen(page, 'sync-banner');

  await openSettings(page, 'Sync status');
  await page.getByRole('heading', { name: 'Waiting to sync' }).waitFor();
  await captureScreen(page, 'sync-status-offline');

  await goOnline(page);
  await page.getByText('All up to date').waitFor();
  await page.getByText('Just now').waitFor();
  await captureScreen(page, 'sync-status');
});

test('failed change', async ({ createFamily, openDevice }) => {
  const child = buildChild({ name: 'Maximiliana-Josephine Whitmore' });
  const reward = buildReward({ title: 'Stay up late for the family movie night' });
  const transactions = [
    buildOpeningBalance(child, 20),
    buildRedemption(child, reward, { status: 'pending' }),
  ];
  const { owner } = await createFamily({ children: [child], rewards: [reward], transactions });
  const page = await openDevice();
  await signIn(page, owner);
  await pressButton(page, /^Review/);

  // The deduction reaches the server just before the approval does.
  await page.route('**/sync/push*', async (route) => {
    const deduction = buildTransaction(child, { kind: 'deduct', amount: -5 });
    await pushChanges(owner, [{ type: 'createTransaction', record: deduction }]);
    await route.continue();
  });
  await pressButton(page, /^Approve Stay up/);
  await expect(page.getByRole('button', { name: /didn't sync/ })).toBeVisible();
  await page.clock.fastForward('03:00');
  await captureScreen(page, 'sync-banner-failed');

  await pressButton(page, /didn't sync/);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'sync-status-failed', { minHeight: 844 });
});

test('child banners', async ({ openApp, server }) => {
  const page = await openApp(await buildDemoFamily());
  await handToChild(page, 'Maya');
  await goOffline(page);
  await page.getByText('Offline — changes saved').waitFor();
  await captureScreen(page, 'sync-banner-child');

  await expireSessions(server);
  await goOnline(page);
  await page.getByText('Ask a parent to sign in').waitFor();
  await captureScreen(page, 'sync-banner-child-signed-out');
});

test('first sync', async ({ createFamily, openDevice }) => {
  const transactions = Array.from({ length: 2400 }, () => buildTransaction(maya));
  const { owner } = await createFamily({ children: [maya], transactions });
  const page = await openDevice();
  // Leaves the request for the second page unanswered.
  await page.route('**/sync/pull*since=*', () => undefined);
  await signIn(page, owner);
  await page.getByRole('progressbar', { name: 'History loaded' }).waitFor();
  await captureScreen(page, 'sync-first');

  await goOffline(page);
  await page.getByText('Waiting for a connection').waitFor();
  await captureScreen(page, 'sync-first-offline');
});

test("another family's changes", async ({ openApp, createFamily, server }) => {
  const page = await openApp({ children: [maya], tasks });
  const otherFamily = await createFamily({ members: [buildOwner({ email: 'sam@tallyberry.test' })] });
  await getChildCard(page, 'Maya').waitFor();
  await goOffline(page);
  for (const { title } of tasks) await completeTaskForChild(page, 'Maya', title);
  await expireSessions(server);
  await goOnline(page);
  await signIn(page, otherFamily.owner);
  await captureScreen(page, 'sync-other-family');

  await pressButton(page, 'Discard and continue');
  await captureScreen(page, 'sync-other-family-discard');
});
