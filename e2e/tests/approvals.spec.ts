import { expect } from '@playwright/test';
import {
  buildChild,
  buildCompletion,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
} from '../../mobile/src/testing/builders';
import { getTile, handToChild } from '../support/childHome';
import { pressButton } from '../support/controls';
import { expectCardBalance } from '../support/dashboard';
import { signIn } from '../support/device';
import { test } from '../support/fixtures';
import { enterParentPin } from '../support/kiosk';

const maya = buildChild();
const movie = buildReward({ cost: 5, needsApproval: true });

test('holds the cost of a requested reward and releases it on rejection', async ({ openApp }) => {
  const page = await openApp({
    children: [maya],
    rewards: [movie],
    transactions: [buildOpeningBalance(maya, 5)],
  });
  const storeTab = page.getByRole('tab', { name: 'Store' });
  await handToChild(page, 'Maya');
  await storeTab.click();
  await getTile(page, 'Movie pick').click();
  await pressButton(page, 'Yes, ask a parent');
  await expect(page.getByLabel('0 stars to spend')).toBeVisible();

  await page.getByRole('tab', { name: 'Tasks' }).click();
  await pressButton(page, 'Parents');
  await enterParentPin(page);
  await pressButton(page, /^Review/);
  await pressButton(page, 'Reject Movie pick for Maya');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Back to Dashboard');

  await expectCardBalance(page, 'Maya', '5 stars');
  await handToChild(page, 'Maya');
  await storeTab.click();
  await expect(page.getByLabel('5 stars to spend')).toBeVisible();
});

test('syncs Approve all where a completion pays for a reward', async ({ createFamily, openDevice }) => {
  const homework = buildTask({ title: 'Homework', value: 8, childIds: [maya.id] });
  const { owner } = await createFamily({
    children: [maya],
    tasks: [homework],
    rewards: [movie],
    transactions: [
      buildRedemption(maya, movie, { status: 'pending' }),
      buildCompletion(maya, homework, { status: 'pending' }),
    ],
  });
  const [phone, tablet] = await Promise.all([openDevice(), openDevice()]);
  await Promise.all([signIn(phone, owner), signIn(tablet, owner)]);

  await pressButton(phone, /^Review/);
  await pressButton(phone, 'Approve all');

  await expectCardBalance(tablet, 'Maya', '3 stars');
});
