import { expect, type Locator, type Page } from '@playwright/test';
import { buildChild } from '../../mobile/src/testing/builders';
import { pressButton } from '../support/controls';
import { getSheet } from '../support/dashboard';
import { test } from '../support/fixtures';
import { getCenter, getRecordRows, openNewTask, openTab } from '../support/records';
import { VIEWPORTS } from '../support/viewports';

const children = [buildChild({ name: 'Maya' })];

async function swipeDown(page: Page, element: Locator): Promise<void> {
  await element.hover();
  const { x, y } = await getCenter(element);
  await page.mouse.down();
  await page.mouse.move(x, y + 200, { steps: 10 });
  await page.mouse.up();
}

test('adds one task when Save is tapped twice', async ({ openApp }) => {
  const page = await openApp({ children });
  await openNewTask(page, 'Feed the dog');

  await page.getByRole('button', { name: 'Save task' }).dblclick();
  await page.getByText('Task added').waitFor();
  await openTab(page, 'Tasks');

  await expect(getRecordRows(page)).toHaveCount(1);
});

test('scrolls to an error that is below the visible part of the editor', async ({ openApp }) => {
  const page = await openApp({ children }, { viewport: { ...VIEWPORTS['320'], height: 480 } });
  await openNewTask(page, 'Feed the dog');
  await page.getByRole('checkbox', { name: 'Maya' }).click();
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();

  await pressButton(page, 'Save task');

  await expect(page.getByText('Choose at least one child')).toBeInViewport();
});

test('closes a sheet on a downward swipe', async ({ openApp }) => {
  const page = await openApp({ children });
  await openNewTask(page, 'Feed the dog');
  await pressButton(page, /^More options/);
  // The last control enters the viewport when the sheet has slid into position.
  await expect(getSheet(page).getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });

  await swipeDown(page, page.getByRole('heading', { name: 'More options' }));

  await expect(getSheet(page)).toBeHidden();
});
