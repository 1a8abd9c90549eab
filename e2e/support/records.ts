import { expect, type Locator, type Page } from '@playwright/test';
import { fillFields, pressButton } from './controls';

const DRAG_STEP_COUNT = 20;

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openNewTask(page: Page, title: string): Promise<void> {
  await openTab(page, 'Tasks');
  await pressButton(page, 'New task');
  await fillFields(page, { Title: title });
}

/** Saves the open task, reward or house rule editor. */
export async function saveEditor(page: Page): Promise<void> {
  await pressButton(page, /^Save /);
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeHidden();
}

/** The rows of the Tasks or Rewards tab, in order, for a family whose currency is stars. */
export function getRecordRows(page: Page): Locator {
  return page.getByRole('button', { name: /, [\d,]+ stars?, / });
}

export async function getCenter(element: Locator) {
  const box = await element.boundingBox();
  if (!box) throw new Error('element has no bounding box, because it is not visible');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function getHandleCenter(page: Page, title: string) {
  return getCenter(page.getByTestId(`drag-handle-${title}`));
}

/** Drags a row by its handle onto another row. The mouse button stays down. */
export async function dragRow(page: Page, title: string, targetTitle: string): Promise<void> {
  const source = await getHandleCenter(page, title);
  const target = await getHandleCenter(page, targetTitle);
  await page.mouse.move(source.x, source.y);
  await page.mouse.down();
  // The row grows once the list has started the drag.
  await expect.poll(async () => (await getHandleCenter(page, title)).x).toBeGreaterThan(source.x);
  await page.mouse.move(target.x, target.y, { steps: DRAG_STEP_COUNT });
  await expect.poll(async () => (await getHandleCenter(page, targetTitle)).y).not.toBe(target.y);
}
