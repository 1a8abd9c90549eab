import { expect } from '@playwright/test';
import {
  buildChild,
  buildCompletion,
  buildOpeningBalance,
  buildTask,
  buildTransaction,
  CHILD_PIN,
} from '../../mobile/src/testing/builders';
import { fillFields, pressButton, selectOption } from '../support/controls';
import { completeTaskForChild, expectCardBalance, getChildCard } from '../support/dashboard';
import { test } from '../support/fixtures';

const maya = buildChild();
const reading = buildTask({ childIds: [maya.id] });

test('gives a new child tasks through quick start', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Add child');
  await fillFields(page, { Name: 'Leo', 'Birth year': '2019', PIN: CHILD_PIN });
  await pressButton(page, 'Save child');

  await pressButton(page, 'Add 5 tasks and 4 rewards');

  await completeTaskForChild(page, 'Leo', 'Reading time');
  await expectCardBalance(page, 'Leo', '5 stars');
});

test('hides tasks through the last day of a pause and shows them on the next', async ({ openApp }) => {
  const page = await openApp({ children: [maya], tasks: [reading] });
  const card = getChildCard(page, 'Maya');
  await card.click();
  await pressButton(page, 'More options');
  await pressButton(page, /^Pause tasks/);
  await selectOption(page, 'Friday 8 January');
  await pressButton(page, 'Pause until Fri 8 Jan');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');

  await page.clock.setSystemTime('2027-01-08T23:00:00Z');
  await expect(card).toContainText('Paused for today');

  await page.clock.setSystemTime('2027-01-09T00:01:00Z');
  await expect(card).toContainText('0 of 1 done today');
});

test("undoes yesterday's completion from the history", async ({ openApp }) => {
  const page = await openApp({
    children: [maya],
    tasks: [reading],
    transactions: [buildCompletion(maya, reading, { localDate: '2027-01-05' })],
  });
  await getChildCard(page, 'Maya').click();

  await pressButton(page, /^Reading time/);
  await pressButton(page, 'Undo');

  await expect(page.getByLabel('Balance: 0')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reading time' })).toContainText('Undone');
});

test('loads the oldest page of a long history on scrolling', async ({ openApp }) => {
  const bonuses = Array.from({ length: 90 }, () => buildTransaction(maya));
  const page = await openApp({ children: [maya], transactions: [buildOpeningBalance(maya, 1), ...bonuses] });
  await getChildCard(page, 'Maya').click();
  await page.getByRole('heading', { name: 'Today' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('Opening balance').isVisible()).toBe(true);
  }).toPass({ intervals: [250] });
});
