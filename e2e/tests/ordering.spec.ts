import { expect, type Page } from '@playwright/test';
import { buildChild, buildTask } from '../../mobile/src/testing/builders';
import { signIn } from '../support/device';
import { test } from '../support/fixtures';
import { dragRow, getRecordRows, openTab } from '../support/records';

const EXPECTED_ORDER = [/Task C/, /Task A/, /Task B/];

function buildSeed() {
  const maya = buildChild();
  const tasks = ['Inactive X', 'Task A', 'Inactive Y', 'Task B', 'Task C'].map((title, sortIndex) =>
    buildTask({ title, sortIndex, childIds: [maya.id], active: title.startsWith('Task') }),
  );
  return { children: [maya], tasks };
}

async function dragLastTaskToTop(page: Page): Promise<void> {
  await openTab(page, 'Tasks');
  await dragRow(page, 'Task C', 'Task A');
  const pushResponse = page.waitForResponse(/\/sync\/push/);
  await page.mouse.up();
  await pushResponse;
}

test('keeps a dragged order after a restart', async ({ openApp }) => {
  const page = await openApp(buildSeed());

  await dragLastTaskToTop(page);
  await page.reload();
  await openTab(page, 'Tasks');

  await expect(getRecordRows(page)).toHaveText(EXPECTED_ORDER);
});

test('shows a dragged order on a second device', async ({ createFamily, openDevice }) => {
  const { owner } = await createFamily(buildSeed());
  const firstDevice = await openDevice();
  const secondDevice = await openDevice();
  await signIn(firstDevice, owner);
  await signIn(secondDevice, owner);
  await openTab(secondDevice, 'Tasks');

  await dragLastTaskToTop(firstDevice);

  await expect(getRecordRows(secondDevice)).toHaveText(EXPECTED_ORDER);
});

test('applies a second drag to the result of the first', async ({ openApp }) => {
  const page = await openApp(buildSeed());
  await dragLastTaskToTop(page);

  await dragRow(page, 'Task A', 'Task B');
  await page.mouse.up();

  await expect(getRecordRows(page)).toHaveText([/Task C/, /Task B/, /Task A/]);
});
