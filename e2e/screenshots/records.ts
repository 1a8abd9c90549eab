import { expect, type Page } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { buildStressFamily } from '../../dev/seeds/stressFamily';
import { copyTaskTemplate } from '../../dev/seeds/templates';
import { buildChild } from '../../mobile/src/testing/builders';
import { openSettings } from '../support/account';
import { captureScreen } from '../support/capture';
import { fillFields, pressButton, selectOption } from '../support/controls';
import { closeSheet, getSheet } from '../support/dashboard';
import { goOffline } from '../support/device';
import { test } from '../support/fixtures';
import { dragRow, getRecordRows, openTab, saveEditor } from '../support/records';

async function captureSheet(page: Page, buttonName: string | RegExp, screenName: string): Promise<void> {
  await pressButton(page, buttonName);
  await expect(getSheet(page)).toBeVisible();
  await captureScreen(page, screenName);
  await closeSheet(page);
}

test('tasks', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily({ dayCount: 7 }));
  await openTab(page, 'Tasks');
  await captureScreen(page, 'tasks');
  await captureSheet(page, 'From template', 'tasks-templates');

  await pressButton(page, /^Homework/);
  await captureScreen(page, 'task-editor');
  await captureSheet(page, 'Remove', 'task-editor-deactivate');
  await captureSheet(page, /^Change icon/, 'task-editor-icons');
  await captureSheet(page, /^More options/, 'task-editor-options');

  await saveEditor(page);
  await goOffline(page);
  await captureScreen(page, 'tasks-saved-offline');
});

test('a new task', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily({ dayCount: 7 }));
  await openTab(page, 'Tasks');
  await pressButton(page, 'New task');
  await captureScreen(page, 'task-new');

  await fillFields(page, { Worth: '5000' });
  await pressButton(page, 'Save task');
  await captureScreen(page, 'task-new-errors');

  await fillFields(page, { Title: 'Wash the car', Worth: '15' });
  await pressButton(page, /^More options/);
  await selectOption(page, 'Taking turns');
  await page.getByRole('switch', { name: 'Every other week' }).click();
  await captureScreen(page, 'task-new-turns');
  await pressButton(page, 'Done');

  await pressButton(page, /^Age range/);
  await fillFields(page, { Youngest: '8' });
  await captureScreen(page, 'task-new-age-range');
  await pressButton(page, 'Done');
  await captureScreen(page, 'task-new-filled', { minHeight: 920 });

  await pressButton(page, /^Change icon/);
  await page.getByRole('searchbox').fill('spaceship wax');
  await captureScreen(page, 'task-new-no-icons');
  await closeSheet(page);

  await pressButton(page, 'Close');
  await captureScreen(page, 'task-new-discard');
});

test('dragged and inactive tasks', async ({ openApp }) => {
  const children = [buildChild()];
  const tasks = [
    ...['make-bed', 'reading-time', 'dishes', 'kindness'].map((id) => copyTaskTemplate(id, children)),
    ...['homework', 'feed-pet'].map((id) => copyTaskTemplate(id, children, { active: false })),
  ];
  const page = await openApp({ children, tasks });
  await openTab(page, 'Tasks');
  await captureSheet(page, /^Inactive tasks/, 'tasks-inactive');

  await pressButton(page, 'From template');
  await pressButton(page, /^Homework/);
  await captureScreen(page, 'task-editor-inactive');
  await pressButton(page, 'Close');

  await dragRow(page, 'Make your bed', 'Reading time');
  await captureScreen(page, 'tasks-dragging');
});

test('rewards and house rules', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily({ dayCount: 7 }));
  await openTab(page, 'Rewards');
  await captureScreen(page, 'rewards');
  await captureSheet(page, 'From template', 'rewards-templates');
  await getRecordRows(page).filter({ hasText: 'a week' }).first().click();
  await captureScreen(page, 'reward-editor');
  await pressButton(page, 'Close');

  await openSettings(page, 'House rules');
  await captureScreen(page, 'house-rules');
  await pressButton(page, /^Shouting/);
  await captureScreen(page, 'house-rule-editor');
  await captureSheet(page, 'Remove', 'house-rule-delete');
});

test('empty lists', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'Tasks');
  await captureScreen(page, 'tasks-empty');
  await openTab(page, 'Rewards');
  await captureScreen(page, 'rewards-empty');
  await openSettings(page, 'House rules');
  await captureScreen(page, 'house-rules-empty');
});

test('long texts and large numbers', async ({ openApp }) => {
  const page = await openApp(await buildStressFamily());
  await openTab(page, 'Tasks');
  await captureScreen(page, 'tasks-stress');
  await pressButton(page, /^Empty the dishwasher/);
  await captureScreen(page, 'task-editor-stress', { minHeight: 1250 });
  await captureSheet(page, /^More options/, 'task-editor-options-stress');
  await pressButton(page, 'Close');

  await openTab(page, 'Rewards');
  await captureScreen(page, 'rewards-stress');
  await pressButton(page, /^A whole weekend/);
  await captureScreen(page, 'reward-editor-stress');
});
