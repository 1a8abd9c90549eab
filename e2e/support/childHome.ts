import { expect, type Locator, type Page } from '@playwright/test';

/** From the Dashboard, opens the child's own screens without a PIN. */
export async function handToChild(page: Page, childName: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${childName}, `) }).click();
  await page.getByRole('button', { name: `Hand to ${childName}` }).click();
  await expect(page.getByRole('button', { name: /^Balance: / })).toBeVisible();
}

/** The tile of a task or a reward. */
export function getTile(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

export function getCelebration(page: Page): Locator {
  return page.getByTestId('celebration');
}

/** `credits` includes the currency, such as "5 stars". */
export async function expectBalance(page: Page, credits: string): Promise<void> {
  await expect(page.getByRole('button', { name: `Balance: ${credits}` })).toBeVisible();
}
