import { expect, type Page } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { pushChanges } from '../../dev/seeds/seedFamily';
import { buildStressFamily } from '../../dev/seeds/stressFamily';
import { copyRewardTemplate, copyTaskTemplate } from '../../dev/seeds/templates';
import { addDays } from '../../mobile/src/domain/calendar';
import {
  buildChild,
  buildCompletion,
  buildFamily,
  buildOpeningBalance,
  buildRedemption,
  buildTransaction,
  TODAY,
} from '../../mobile/src/testing/builders';
import { THEME_NAMES } from '../../mobile/src/theme/palette';
import { captureScreen } from '../support/capture';
import { getCelebration, getTile, handToChild } from '../support/childHome';
import { goOffline, signIn } from '../support/device';
import { test } from '../support/fixtures';

/** One child whose tiles cover every status. */
function buildStatusFamily() {
  const camping = copyRewardTemplate('day-out', [], { title: 'Camping', icon: 'tent', cost: 60 });
  const baking = copyRewardTemplate('baking', []);
  const stayUpLate = copyRewardTemplate('stay-up-late', []);
  const maya = buildChild({ goalRewardId: camping.id, earnedBadgeIds: ['first-task'] });
  const leo = buildChild({ name: 'Leo' });
  const dishes = copyTaskTemplate('dishes', [maya], { needsApproval: true });
  const bed = copyTaskTemplate('make-bed', [maya]);
  const plants = copyTaskTemplate('water-plants', [maya]);
  const table = copyTaskTemplate('set-table', [maya, leo], { assignmentMode: 'exclusive' });
  const copyTasks = (ids: string[]) => ids.map((id) => copyTaskTemplate(id, [maya]));
  const tasks = [
    ...copyTasks(['reading-time', 'instrument']),
    dishes,
    bed,
    ...copyTasks(['kindness', 'laundry']),
    copyTaskTemplate('feed-pet', [maya], { assignmentMode: 'rotation' }),
    plants,
    table,
  ];
  const rewards = ['games', 'ice-cream', 'board-game', 'movie-pick'].map((id) => copyRewardTemplate(id, []));

  return {
    children: [maya, leo],
    tasks: tasks.map((task, sortIndex) => ({ ...task, sortIndex, timeOfDay: 'any' as const })),
    rewards: [...rewards, camping, stayUpLate, baking].map((reward, sortIndex) => ({ ...reward, sortIndex })),
    transactions: [
      buildOpeningBalance(maya, 40),
      buildOpeningBalance(leo, 40),
      buildCompletion(maya, dishes, { status: 'pending' }),
      buildCompletion(maya, bed),
      buildCompletion(maya, plants, { localDate: addDays(TODAY, -1) }),
      buildCompletion(leo, table),
      buildRedemption(maya, baking, { status: 'pending' }),
      buildRedemption(leo, stayUpLate),
    ],
  };
}

/** Stops timers and animations `delayMs` from now, so that a celebration stays on screen. */
async function pauseClock(page: Page, delayMs: number): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + delayMs);
}

async function captureCelebration(page: Page, name: string): Promise<void> {
  await getCelebration(page).waitFor();
  await pauseClock(page, 1000);
  await captureScreen(page, name, { isClockPaused: true });
  await page.clock.resume();
}

async function captureTabs(
  page: Page,
  prefix: string,
  tabNames = ['Tasks', 'Store', 'Badges'],
): Promise<void> {
  for (const name of tabNames) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
    await captureScreen(page, `${prefix}-${name.toLowerCase()}`);
  }
}

test('standard display', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily());
  await handToChild(page, 'Maya');
  await captureTabs(page, 'child');
  await captureScreen(page, 'child-badges-whole', { minHeight: 1400 });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('button', { name: 'My history' }).click();
  await captureScreen(page, 'child-history');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'House rules' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'child-tasks-scrolled');
  await page.getByRole('button', { name: 'House rules' }).click();
  await captureScreen(page, 'child-house-rules');
});

test('pre-reader display', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily());
  await handToChild(page, 'Leo');
  await captureTabs(page, 'pre-reader');
});

test('teen display', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily());
  await handToChild(page, 'Sam');
  await captureCelebration(page, 'teen-celebration');
  await expect(getCelebration(page)).toBeHidden();
  await captureTabs(page, 'teen');
});

test('every status', async ({ openApp }) => {
  const page = await openApp(buildStatusFamily());
  await handToChild(page, 'Maya');
  await captureScreen(page, 'child-task-statuses', { minHeight: 1400 });
  await page.getByRole('tab', { name: 'Store' }).click();
  await captureScreen(page, 'child-reward-statuses', { minHeight: 1400 });
  await getTile(page, 'Ice cream').click();
  await expect(page.getByRole('button', { name: 'Not now' })).toBeInViewport();
  await captureScreen(page, 'child-redeem');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: /^Saving for Camping/ }).click();
  await captureScreen(page, 'child-goal-picker');
});

test('tile celebration while offline', async ({ openApp }) => {
  const page = await openApp(buildStatusFamily());
  await handToChild(page, 'Maya');
  await goOffline(page);
  await getTile(page, 'Reading time').click();
  await page.getByTestId('tile-celebration').waitFor();
  await pauseClock(page, 400);
  await captureScreen(page, 'child-tile-celebration', { isClockPaused: true });
  await page.clock.resume();
  await page.getByRole('button', { name: 'Undo Reading time' }).waitFor();
  await captureScreen(page, 'child-undo');
});

test('finished day', async ({ openApp }) => {
  const maya = buildChild();
  const page = await openApp({ children: [maya], tasks: [copyTaskTemplate('reading-time', [maya])] });
  await handToChild(page, 'Maya');
  await getTile(page, 'Reading time').click();
  await captureCelebration(page, 'child-celebration-day');
  await expect(getCelebration(page)).toBeHidden();
  await captureScreen(page, 'child-all-done');
});

test('new badge', async ({ openApp }) => {
  const maya = buildChild();
  const task = copyTaskTemplate('reading-time', [maya]);
  const page = await openApp({
    children: [maya],
    tasks: [task],
    transactions: [buildCompletion(maya, task)],
  });
  await handToChild(page, 'Maya');
  await captureCelebration(page, 'child-celebration-badge');
});

test('while you were away', async ({ openApp }) => {
  const maya = buildChild();
  const titles = ['Helped Grandma', 'Great school report'];
  const page = await openApp({
    children: [maya],
    transactions: titles.map((title) => buildTransaction(maya, { title })),
  });
  await handToChild(page, 'Maya');
  await captureCelebration(page, 'child-celebration-away');
});

test('empty states', async ({ openApp }) => {
  const page = await openApp({ children: [buildChild({ pauses: [{ startDate: TODAY, endDate: TODAY }] })] });
  await handToChild(page, 'Maya');
  await captureScreen(page, 'child-paused');
  await page.clock.fastForward('24:00:00');
  await page.getByText('Nothing to do today').waitFor();
  await captureTabs(page, 'child-empty');
});

for (const [displayName, childName] of Object.entries({
  child: 'Wilhelmina Montgomery-Whitmore',
  'pre-reader': 'Maximilian Featherstonehaugh V',
  teen: 'Oluwadamilareoluwatobilobamide',
})) {
  test(`long text: ${displayName}`, async ({ openApp }) => {
    const page = await openApp(await buildStressFamily());
    await handToChild(page, childName);
    await captureTabs(page, `${displayName}-stress`, ['Tasks', 'Store']);
  });
}

test('every theme', async ({ createFamily, openDevice }) => {
  const { id, owner } = await createFamily(buildStatusFamily());
  const page = await openDevice();
  await signIn(page, owner);
  await handToChild(page, 'Maya');

  for (const theme of THEME_NAMES) {
    // The currency changes with the theme, so that its name shows when the device has applied both.
    const currencyName = `${theme} gems`;
    const record = { ...buildFamily({ id, theme, currencyName }), updatedAt: new Date() };
    await pushChanges(owner, [{ type: 'saveFamily', record }]);
    await expect(page.getByText(currencyName)).toBeVisible();
    await captureScreen(page, `child-${theme}`);
  }
});
