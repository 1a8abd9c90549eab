import { expect } from '@playwright/test';
import { buildChild, buildOpeningBalance, buildReward, buildTask } from '../../mobile/src/testing/builders';
import { expectBalance, getCelebration, getTile, handToChild } from '../support/childHome';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';

const maya = buildChild();
const reading = buildTask({ childIds: [maya.id] });
const bed = buildTask({ childIds: [maya.id], title: 'Make your bed', value: 2 });

test('a child completes a task that a parent added from a template', async ({ openApp }) => {
  const page = await openApp({ children: [maya] });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await pressButton(page, 'From template');
  await pressButton(page, /^Reading time/);
  await pressButton(page, 'Save task');
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await handToChild(page, 'Maya');

  await getTile(page, 'Reading time').click();

  await expect(getCelebration(page)).toContainText('All done, Maya!');
  await expect(getCelebration(page)).toBeHidden();
  await expectBalance(page, '5 stars');
  await expect(getTile(page, 'Reading time')).toContainText('done today');
});

test('a daily task is blocked until the next day', async ({ openApp }) => {
  const page = await openApp({
    children: [{ ...maya, earnedBadgeIds: ['first-task'] }],
    tasks: [reading, bed],
  });
  await handToChild(page, 'Maya');
  const tile = getTile(page, 'Reading time');
  await tile.click();
  // Undo appears when the double-tap lock ends, so from here only the daily limit blocks the tile.
  await expect(page.getByRole('button', { name: 'Undo Reading time' })).toBeVisible();

  await tile.click({ force: true });
  await expect(tile).toBeDisabled();
  await page.clock.fastForward('24:00:00');
  await expect(tile).toContainText('tap when done');
  await expectBalance(page, '5 stars');
  await tile.click();

  await expectBalance(page, '10 stars');
});

test('the Store disables a reward that the child cannot afford', async ({ openApp }) => {
  const page = await openApp({
    children: [maya],
    rewards: [buildReward({ title: 'Movie pick', cost: 20 })],
    transactions: [buildOpeningBalance(maya, 5)],
  });
  await handToChild(page, 'Maya');

  await page.getByRole('tab', { name: 'Store' }).click();

  await expect(getTile(page, 'Movie pick')).toContainText('need 15 more');
  await expect(getTile(page, 'Movie pick')).toBeDisabled();
});

test('a task for ages 10 to 16 is hidden from an 8-year-old', async ({ openApp }) => {
  const lawn = buildTask({ childIds: [maya.id], title: 'Mow the lawn', minAge: 10, maxAge: 16 });
  const page = await openApp({ children: [maya], tasks: [reading, lawn] });

  await handToChild(page, 'Maya');

  await expect(getTile(page, 'Reading time')).toBeVisible();
  await expect(getTile(page, 'Mow the lawn')).toBeHidden();
});

test('the last of 200 tasks is reachable, with the exit button still on screen', async ({ openApp }) => {
  const tasks = Array.from({ length: 200 }, (_, sortIndex) =>
    buildTask({ childIds: [maya.id], title: `Task ${sortIndex + 1}`, sortIndex }),
  );
  const page = await openApp({ children: [maya], tasks });
  await handToChild(page, 'Maya');
  await getTile(page, 'Task 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getTile(page, 'Task 200')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(page.getByRole('button', { name: 'Parents' })).toBeInViewport();
});
