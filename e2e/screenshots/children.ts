import { expect } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { buildStressFamily } from '../../dev/seeds/stressFamily';
import { CHILD_PIN } from '../../mobile/src/testing/builders';
import { captureScreen } from '../support/capture';
import { closeSheet, getChildCard, getSheet } from '../support/dashboard';
import { test } from '../support/fixtures';

test('child editor and quick start', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Add child' }).click();
  await captureScreen(page, 'child-editor-new');
  await page.getByRole('button', { name: 'Save child' }).click();
  await captureScreen(page, 'child-editor-errors');

  await page.getByLabel('Name', { exact: true }).fill('Leo');
  await page.getByLabel('Birth year').fill('2022');
  await page.getByLabel('PIN', { exact: true }).fill(CHILD_PIN);
  await captureScreen(page, 'child-editor-pre-reader');
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'child-editor-display');
  await closeSheet(page);
  await page.getByRole('button', { name: 'Save child' }).click();
  await expect(getSheet(page)).toBeVisible();
  await captureScreen(page, 'child-quick-start');
  await page.getByRole('button', { name: 'Add 5 tasks' }).click();
  await expect(page.getByText('Let Leo have a go')).toBeVisible();
  await captureScreen(page, 'dashboard-first-child');
});

test('child detail', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily());
  await getChildCard(page, 'Maya').click();
  await captureScreen(page, 'child-detail');

  await page.getByRole('button', { name: 'Reading time' }).first().click();
  await captureScreen(page, 'child-detail-undo');
  await closeSheet(page);
  await page.getByRole('button', { name: 'Give bonus' }).click();
  await captureScreen(page, 'child-detail-bonus');
  await closeSheet(page);
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'child-detail-options');
  await page.getByRole('button', { name: 'Correct balance' }).click();
  await captureScreen(page, 'child-detail-correction');
});

test('archiving and pausing', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily());
  await getChildCard(page, 'Sam').click();
  await page.getByRole('button', { name: 'Edit Sam' }).click();
  await captureScreen(page, 'child-editor');
  await page.getByRole('button', { name: 'Remove' }).click();
  await captureScreen(page, 'child-editor-archive');
  await page.getByRole('button', { name: 'Archive' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Children', { exact: true }).click();
  await page.getByRole('button', { name: 'Pause everyone' }).click();
  await page.getByRole('radio', { name: '1 week' }).click();
  await captureScreen(page, 'children-pause');
  await page.getByRole('button', { name: 'Pause until' }).click();
  await expect(getSheet(page)).toBeHidden();
  await captureScreen(page, 'children');
  await page.getByRole('button', { name: /^Sam/ }).click();
  await captureScreen(page, 'child-detail-archived');
});

test('child detail with the longest texts', async ({ openApp }) => {
  const page = await openApp(await buildStressFamily());
  await getChildCard(page, 'Wilhelmina Montgomery-Whitmore').click();
  await captureScreen(page, 'child-detail-stress', { minHeight: 1300 });
});
