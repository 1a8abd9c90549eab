import { expect, type Page } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { buildStressFamily } from '../../dev/seeds/stressFamily';
import {
  buildChild,
  buildCompletion,
  buildFamily,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
  TODAY,
} from '../../mobile/src/testing/builders';
import { captureScreen } from '../support/capture';
import { closeSheet, getSheet } from '../support/dashboard';
import { goOffline } from '../support/device';
import { test } from '../support/fixtures';

const QUICK_ACTION_LABELS = { complete: 'Complete task for', redeem: 'Redeem for', deduct: 'Deduct from' };

async function captureQuickActions(page: Page, childName: string, variant: string): Promise<void> {
  for (const [action, label] of Object.entries(QUICK_ACTION_LABELS)) {
    await page.getByRole('button', { name: `${label} ${childName}` }).click();
    await captureScreen(page, `quick-${action}-${variant}`);
    await closeSheet(page);
  }
}

test('dashboard and quick actions', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily());
  await captureScreen(page, 'dashboard');
  await captureQuickActions(page, 'Maya', 'list');

  await page.getByRole('button', { name: 'Complete task for Maya' }).click();
  await page.getByRole('radio', { name: 'Earlier…' }).click();
  await captureScreen(page, 'quick-complete-earlier');
  await closeSheet(page);

  await goOffline(page);
  await page.getByRole('button', { name: 'Deduct from Maya' }).click();
  await page.getByRole('button', { name: 'Custom reason and amount' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  await getSheet(page).getByRole('button', { name: 'Deduct' }).click();
  await captureScreen(page, 'quick-deduct-custom');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Painted the cat');
  await getSheet(page).getByRole('button', { name: 'Deduct' }).click();
  await expect(getSheet(page)).toBeHidden();
  await captureScreen(page, 'dashboard-offline');
});

test('dashboard without children', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'dashboard-empty');
  await page.getByRole('button', { name: 'Kiosk' }).click();
  await captureScreen(page, 'dashboard-kiosk-empty');
});

test('dashboard with finished, paused and new children', async ({ openApp }) => {
  const maya = buildChild();
  const leo = buildChild({
    name: 'Leo',
    avatarId: 'rocket-launch',
    color: 'orange',
    pauses: [{ startDate: TODAY, endDate: '2027-01-13' }],
  });
  const sam = buildChild({ name: 'Sam', avatarId: 'owl', color: 'teal' });
  const task = buildTask({ childIds: [maya.id, leo.id] });
  const reward = buildReward({ childIds: [maya.id] });
  const page = await openApp({
    family: buildFamily({ theme: 'ocean' }),
    children: [maya, leo, sam],
    tasks: [task],
    rewards: [reward],
    transactions: [buildOpeningBalance(maya, 16), buildCompletion(maya, task), buildRedemption(maya, reward)],
  });
  await captureScreen(page, 'dashboard-states');
  await captureQuickActions(page, 'Sam', 'empty');

  await page.getByRole('button', { name: 'Complete task for Leo' }).click();
  await captureScreen(page, 'quick-complete-paused');
  await closeSheet(page);
  await page.getByRole('button', { name: 'Kiosk' }).click();
  await captureScreen(page, 'dashboard-kiosk');
});

test('dashboard with the longest texts', async ({ openApp }) => {
  const page = await openApp(await buildStressFamily());
  await captureScreen(page, 'dashboard-stress');
  await captureQuickActions(page, 'Wilhelmina', 'stress');
});
