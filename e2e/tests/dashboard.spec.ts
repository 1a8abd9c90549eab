import { expect } from '@playwright/test';
import { buildChild, buildFamily, buildOpeningBalance, buildTask } from '../../mobile/src/testing/builders';
import { fillFields, pressButton, selectOption } from '../support/controls';
import { completeTaskForChild, expectCardBalance, getChildCard, getSheet } from '../support/dashboard';
import { test } from '../support/fixtures';

const maya = buildChild();
const reading = buildTask({ childIds: [maya.id] });

test('caps a deduction at the balance and says how much was deducted', async ({ openApp }) => {
  const page = await openApp({
    family: buildFamily({ currencyName: 'credits', currencySingular: 'credit' }),
    children: [maya],
    transactions: [buildOpeningBalance(maya, 3)],
  });

  await pressButton(page, 'Deduct from Maya');
  await fillFields(page, { Amount: '10', Reason: 'Drew on the wall' });
  await pressButton(page, 'Deduct');

  await expect(page.getByRole('status')).toContainText('3 credits were deducted');
  await expectCardBalance(page, 'Maya', '0 credits');
});

test('files a completion under an earlier day and leaves today open', async ({ openApp }) => {
  const page = await openApp({ children: [maya], tasks: [reading] });

  await pressButton(page, 'Complete task for Maya');
  await selectOption(page, 'Earlier…');
  await selectOption(page, 'Saturday 2 January');
  await pressButton(page, /^Reading time/);

  await expect(getChildCard(page, 'Maya')).toHaveAccessibleName('Maya, 5 stars, 0 of 1 done today');
  await getChildCard(page, 'Maya').click();
  await expect(page.getByRole('heading', { name: 'Saturday 2 January' })).toBeVisible();
});

test('makes a task available again after Undo', async ({ openApp }) => {
  const page = await openApp({ children: [maya], tasks: [reading] });
  await completeTaskForChild(page, 'Maya', 'Reading time');

  await pressButton(page, 'Undo');

  await expect(getChildCard(page, 'Maya')).toHaveAccessibleName('Maya, 0 stars, 0 of 1 done today');
});

test('credits a double tap on an unlimited task once', async ({ openApp }) => {
  const page = await openApp({ children: [maya], tasks: [{ ...reading, frequency: 'unlimited' }] });
  await pressButton(page, 'Complete task for Maya');

  await page.getByRole('button', { name: 'Reading time' }).dblclick();

  await expect(getSheet(page)).toBeHidden();
  await expectCardBalance(page, 'Maya', '5 stars');
});
