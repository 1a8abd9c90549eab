import { expect } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { buildStressFamily } from '../../dev/seeds/stressFamily';
import { buildChild, buildCompletion, buildTask } from '../../mobile/src/testing/builders';
import { openSettings } from '../support/account';
import { getChart, openAnalytics } from '../support/analytics';
import { captureScreen } from '../support/capture';
import { pressButton, selectOption } from '../support/controls';
import { goOffline } from '../support/device';
import { test } from '../support/fixtures';

test('analytics', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily());
  await openAnalytics(page);
  await expect(getChart(page, 'Line')).toBeVisible();
  await captureScreen(page, 'analytics-7-days');

  await selectOption(page, '30 days');
  await expect(page.getByTestId('chart-bar')).toHaveCount(30);
  await getChart(page, 'Line').click();
  await captureScreen(page, 'analytics-30-days', { minHeight: 1380 });

  await selectOption(page, '90 days');
  await expect(page.getByText('by week')).toBeVisible();
  await getChart(page, 'Bar').click();
  await captureScreen(page, 'analytics-90-days', { minHeight: 780 });

  await pressButton(page, /^Filter by child/);
  await captureScreen(page, 'analytics-child-filter');
});

test('analytics with long texts and large numbers, offline', async ({ openApp }) => {
  const page = await openApp(await buildStressFamily());
  await openAnalytics(page);
  await goOffline(page);
  await pressButton(page, /^Filter by child/);
  await selectOption(page, 'Wilhelmina Montgomery-Whitmore');
  await getChart(page, 'Bar').click();
  await captureScreen(page, 'analytics-stress', { minHeight: 1380 });
});

test('analytics and export on the first day', async ({ openApp }) => {
  const maya = buildChild();
  const task = buildTask({ childIds: [maya.id] });
  const page = await openApp({
    children: [maya, buildChild({ name: 'Leo' })],
    tasks: [task],
    transactions: [buildCompletion(maya, task)],
  });
  await openAnalytics(page);
  await captureScreen(page, 'analytics-first-day');

  await pressButton(page, /^Filter by child/);
  await selectOption(page, 'Leo');
  await captureScreen(page, 'analytics-empty');

  await openSettings(page, 'Export history');
  await expect(page.getByText('File made with 1 entry')).toBeVisible();
  await captureScreen(page, 'export-finished');
});

test('export with no history', async ({ openApp }) => {
  const page = await openApp();
  await openSettings(page, 'Export history');
  await expect(page.getByText('Nothing to export yet.')).toBeVisible();
  await captureScreen(page, 'export-empty');
});
