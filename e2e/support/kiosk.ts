import { expect, type Locator, type Page } from '@playwright/test';
import { CHILD_PIN, PARENT_PIN } from '../../mobile/src/testing/builders';
import { pressButton } from './controls';

const WRONG_PIN = '0000';

export function getPickerHeading(page: Page): Locator {
  return page.getByRole('heading', { name: "Who's here?" });
}

/** From the Dashboard of a family that has not used kiosk yet. */
export async function startKiosk(page: Page): Promise<void> {
  await pressButton(page, 'Kiosk');
  await pressButton(page, 'Start kiosk');
  await expect(getPickerHeading(page)).toBeVisible();
}

export async function pressDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await pressButton(page, digit);
  }
}

export function selectProfile(page: Page, childName: string): Promise<void> {
  return pressButton(page, new RegExp(`^${childName}`));
}

export async function unlockProfile(page: Page, childName: string): Promise<void> {
  await selectProfile(page, childName);
  await pressDigits(page, CHILD_PIN);
  await expect(page.getByRole('button', { name: 'Switch' })).toBeVisible();
}

/** Enters five wrong PINs. */
export async function lockProfile(page: Page, childName: string): Promise<void> {
  await selectProfile(page, childName);
  await pressDigits(page, WRONG_PIN.repeat(5));
  await expect(page.getByText('Too many tries.')).toBeVisible();
}

export async function enterParentPin(page: Page, pin = PARENT_PIN): Promise<void> {
  await pressDigits(page, pin);
  await pressButton(page, 'Confirm');
}
