import { expect, type Page } from '@playwright/test';
import { buildChild } from '../../mobile/src/testing/builders';
import { getTile, handToChild } from '../support/childHome';
import { pressButton, selectOption } from '../support/controls';
import { completeTaskForChild } from '../support/dashboard';
import { test } from '../support/fixtures';
import { openNewTask, openTab, saveEditor } from '../support/records';

const MILLISECONDS_PER_DAY = 86_400_000;
const TITLE = 'Feed the dog';

const children = [buildChild({ name: 'Maya' }), buildChild({ name: 'Leo' })];

async function saveTask(page: Page): Promise<void> {
  await saveEditor(page);
  await openTab(page, 'Dashboard');
}

async function openNewTaskOptions(page: Page): Promise<void> {
  await openNewTask(page, TITLE);
  await pressButton(page, /^More options/);
}

async function saveTaskOptions(page: Page): Promise<void> {
  await pressButton(page, 'Done');
  await saveTask(page);
}

/** Every test starts on a Wednesday. */
function advanceDays(page: Page, dayCount: number): Promise<void> {
  return page.clock.fastForward(dayCount * MILLISECONDS_PER_DAY);
}

test('hides a daily task on a weekday that is switched off', async ({ openApp }) => {
  const page = await openApp({ children });
  await openNewTask(page, TITLE);
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await saveTask(page);
  await handToChild(page, 'Maya');
  await expect(getTile(page, TITLE)).toBeVisible();

  await advanceDays(page, 1);

  await expect(getTile(page, TITLE)).toBeHidden();
});

test('shows an every-other-week task next week, but not the week after', async ({ openApp }) => {
  const page = await openApp({ children });
  await openNewTaskOptions(page);
  await page.getByRole('switch', { name: 'Every other week' }).click();
  await selectOption(page, 'Next week');
  await saveTaskOptions(page);
  await handToChild(page, 'Maya');

  await advanceDays(page, 7);
  await expect(getTile(page, TITLE)).toBeVisible();

  await advanceDays(page, 7);
  await expect(getTile(page, TITLE)).toBeHidden();
});

test('removes a one-time task on the day after it is done', async ({ openApp }) => {
  const page = await openApp({ children });
  await openNewTaskOptions(page);
  await page.getByRole('switch', { name: 'One-time' }).click();
  await saveTaskOptions(page);
  await completeTaskForChild(page, 'Maya', TITLE);
  await handToChild(page, 'Maya');
  await expect(getTile(page, TITLE)).toHaveAccessibleName(/done today/);

  await advanceDays(page, 1);

  await expect(page.getByText('Nothing to do today')).toBeVisible();
  await expect(getTile(page, TITLE)).toBeHidden();
});

test("groups a task under its time of day in the child's grid", async ({ openApp }) => {
  const page = await openApp({ children });
  await openNewTaskOptions(page);
  await selectOption(page, 'Evening');
  await saveTaskOptions(page);

  await handToChild(page, 'Maya');

  await expect(page.getByRole('heading', { name: 'Evening' })).toBeVisible();
});

test('closes a first-come task for a sibling and says who did it', async ({ openApp }) => {
  const page = await openApp({ children });
  await openNewTaskOptions(page);
  await selectOption(page, 'First come');
  await saveTaskOptions(page);

  await completeTaskForChild(page, 'Maya', TITLE);
  await handToChild(page, 'Leo');

  await expect(getTile(page, TITLE)).toHaveAccessibleName(/done by Maya/);
});

test('gives a rotating task to the child whom the editor names, for that day only', async ({ openApp }) => {
  const page = await openApp({ children });
  await openNewTaskOptions(page);
  await selectOption(page, 'Taking turns');
  const turnName = await page
    .getByRole('group', { name: /^Today: / })
    .getByText(/Maya|Leo/)
    .innerText();
  await saveTaskOptions(page);
  await handToChild(page, turnName);
  await expect(getTile(page, TITLE)).toHaveAccessibleName(/your turn/);

  await advanceDays(page, 1);

  await expect(getTile(page, TITLE)).toBeHidden();
});
