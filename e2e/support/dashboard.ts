import { expect, type Locator, type Page } from '@playwright/test';

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

/** The part of a Dashboard card that opens the child's page. */
export function getChildCard(page: Page, childName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${childName}, `) });
}

/** `credits` includes the currency, such as "5 stars". */
export async function expectCardBalance(page: Page, childName: string, credits: string): Promise<void> {
  await expect(getChildCard(page, childName)).toHaveAccessibleName(new RegExp(`^${childName}, ${credits},`));
}

/** From the Dashboard, adds a child and skips quick start. */
export async function addChild(
  page: Page,
  child: { name: string; birthYear: number; pin: string },
): Promise<void> {
  await page.getByRole('button', { name: 'Add child' }).click();
  await page.getByLabel('Name', { exact: true }).fill(child.name);
  await page.getByLabel('Birth year').fill(String(child.birthYear));
  await page.getByLabel('PIN', { exact: true }).fill(child.pin);
  await page.getByRole('button', { name: 'Save child' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(getChildCard(page, child.name)).toBeVisible();
}

/** Completes one of today's tasks with the Dashboard's quick action. */
export async function completeTaskForChild(page: Page, childName: string, taskTitle: string): Promise<void> {
  await page.getByRole('button', { name: `Complete task for ${childName}` }).click();
  await getSheet(page).getByRole('button', { name: taskTitle }).click();
  await expect(getSheet(page)).toBeHidden();
}

export async function closeSheet(page: Page): Promise<void> {
  await getSheet(page)
    .getByRole('button', { name: /^(Close|Cancel|Not now)$/ })
    .click();
  await expect(getSheet(page)).toBeHidden();
}
