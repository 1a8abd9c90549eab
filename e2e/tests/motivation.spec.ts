import { expect } from '@playwright/test';
import { addDays } from '../../mobile/src/domain/calendar';
import {
  buildChild,
  buildCompletion,
  buildOpeningBalance,
  buildReward,
  buildTask,
  TODAY,
} from '../../mobile/src/testing/builders';
import { expectBalance, getCelebration, getTile, handToChild } from '../support/childHome';
import { pressButton, selectOption } from '../support/controls';
import { completeTaskForChild } from '../support/dashboard';
import { test } from '../support/fixtures';

const maya = buildChild({ earnedBadgeIds: ['first-task'] });
const reading = buildTask({ childIds: [maya.id] });
const tasks = [reading, buildTask({ childIds: [maya.id], title: 'Make your bed' })];

function buildEarlierCompletion(dayOffset: number) {
  return buildCompletion(maya, reading, { localDate: addDays(TODAY, dayOffset) });
}

test('a child chooses a savings goal, reaches it and redeems it', async ({ openApp }) => {
  const page = await openApp({
    children: [maya],
    tasks,
    rewards: [buildReward({ title: 'Movie pick', cost: 20 })],
    transactions: [buildOpeningBalance(maya, 15)],
  });
  await handToChild(page, 'Maya');
  await page.getByRole('tab', { name: 'Store' }).click();
  await pressButton(page, 'Save up for something');
  await selectOption(page, 'Movie pick');
  await page.getByRole('tab', { name: 'Tasks' }).click();

  await getTile(page, 'Reading time').click();
  await expect(getCelebration(page)).toContainText('You saved enough for Movie pick');
  await pressButton(page, 'Get it! Movie pick');
  await pressButton(page, 'Yes, get it!');

  await expectBalance(page, '0 stars');
});

test("today's first completion extends the streak", async ({ openApp }) => {
  const page = await openApp({ children: [maya], tasks, transactions: [buildEarlierCompletion(-1)] });
  await handToChild(page, 'Maya');
  await expect(page.getByLabel('Streak: 1 day')).toBeVisible();

  await getTile(page, 'Reading time').click();

  await expect(page.getByLabel('Streak: 2 days')).toBeVisible();
});

test('a third day in a row earns a badge', async ({ openApp }) => {
  const page = await openApp({ children: [maya], tasks, transactions: [-2, -1].map(buildEarlierCompletion) });
  await handToChild(page, 'Maya');

  await getTile(page, 'Reading time').click();
  await expect(getCelebration(page)).toContainText('Bright spark');
  await page.getByRole('tab', { name: 'Badges' }).click();

  await expect(page.getByLabel('Bright spark, 3 days in a row, earned')).toBeVisible();
});

test('credits that a parent gave are celebrated when the child arrives', async ({ openApp }) => {
  const page = await openApp({ children: [maya], tasks });
  await completeTaskForChild(page, 'Maya', 'Reading time');

  await handToChild(page, 'Maya');

  await expect(getCelebration(page)).toHaveAccessibleName('While you were away, Reading time, Now 5 stars');
});

test("a four-year-old's tile is read aloud", async ({ openApp }) => {
  const page = await openApp({ children: [{ ...maya, birthYear: 2023 }], tasks });
  await handToChild(page, 'Maya');
  // The preview's speech stand-in logs what it speaks.
  const speechLog = page.waitForEvent('console', (message) => message.text().startsWith('Speech: '));

  await pressButton(page, 'Read aloud: Reading time');

  expect((await speechLog).text()).toBe('Speech: Reading time, 5 stars, tap when done');
});

test("a fifteen-year-old's celebration leaves most of the screen uncovered", async ({ openApp }) => {
  const page = await openApp({ children: [{ ...maya, birthYear: 2012 }], tasks: [reading] });
  await handToChild(page, 'Maya');

  await getTile(page, 'Reading time').click();

  const celebrationBounds = await getCelebration(page).boundingBox();
  expect(celebrationBounds?.height).toBeLessThan(120);
});

test('Reduce Motion keeps the celebration and omits its confetti', async ({ openApp }) => {
  const page = await openApp({ children: [maya], tasks: [reading] }, { reducedMotion: 'reduce' });
  await handToChild(page, 'Maya');

  await getTile(page, 'Reading time').click();

  await expect(getCelebration(page)).toContainText('All done, Maya!');
  expect(await page.locator('[id^="__lottie"]').count()).toBe(0);
});
