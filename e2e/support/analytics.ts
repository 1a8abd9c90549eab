import type { Locator, Page } from '@playwright/test';

export function openAnalytics(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Analytics' }).click();
}

export function getChart(page: Page, type: 'Line' | 'Bar'): Locator {
  return page.getByRole('img', { name: `${type} chart` });
}
