import { expect } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { buildStressFamily } from '../../dev/seeds/stressFamily';
import {
  buildChild,
  buildCompletion,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
  buildTransaction,
} from '../../mobile/src/testing/builders';
import { captureScreen } from '../support/capture';
import { getChildCard } from '../support/dashboard';
import { test } from '../support/fixtures';

test('approvals', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily());
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'approvals');
  await page.getByRole('button', { name: 'Reject' }).first().click();
  await captureScreen(page, 'approvals-reject');
});

test('approvals with nothing left', async ({ openApp }) => {
  const maya = buildChild();
  const task = buildTask({ childIds: [maya.id] });
  const page = await openApp({
    children: [maya],
    tasks: [task],
    transactions: [buildCompletion(maya, task, { status: 'pending' })],
  });
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await captureScreen(page, 'approvals-empty');
});

test('conflicts in approvals and history', async ({ openApp }) => {
  const maya = buildChild();
  const task = buildTask({ childIds: [maya.id] });
  const movie = buildReward({ cost: 20 });
  const iceCream = buildReward({ title: 'Ice cream', icon: 'ice-cream', cost: 3, weeklyStock: 1 });
  // The server finds one conflict of each kind in this sequence.
  const transactions = [
    buildOpeningBalance(maya, 6),
    buildRedemption(maya, iceCream),
    buildTransaction(maya, { kind: 'deduct', title: 'Shouting', amount: -10 }),
    buildCompletion(maya, task),
    buildCompletion(maya, task),
    buildRedemption(maya, iceCream),
    buildRedemption(maya, movie),
  ];
  const page = await openApp({ children: [maya], tasks: [task], rewards: [movie, iceCream], transactions });

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'approvals-conflicts');
  await page.getByRole('button', { name: 'Back' }).click();
  await getChildCard(page, 'Maya').click();
  await captureScreen(page, 'child-detail-conflicts', { minHeight: 1300 });
});

test('approvals with the longest texts', async ({ openApp }) => {
  const page = await openApp(await buildStressFamily());
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'approvals-stress');
  await page.getByRole('button', { name: 'Approve all' }).click();
  await expect(page.getByRole('heading', { name: 'Tasks' })).toBeHidden();
  await captureScreen(page, 'approvals-to-give-stress');
  await page.getByRole('button', { name: 'Mark all given' }).click();
  await captureScreen(page, 'approvals-mark-all-given');
});
