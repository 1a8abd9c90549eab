import type { Page } from '@playwright/test';
import { SEED_PASSWORD } from '../../dev/seeds/logins';
import { PARENT_PIN } from '../../mobile/src/testing/builders';
import { fillFields, pressButton, selectOption } from './controls';
import { openTab } from './records';

export async function submitSignUp(page: Page, email: string): Promise<void> {
  await selectOption(page, 'Sign up');
  await fillFields(page, { Email: email, Password: SEED_PASSWORD });
  await pressButton(page, 'Create account');
}

/** Sets up The Parkers, whose currency is stars. */
export async function submitFamilySetup(page: Page): Promise<void> {
  await fillFields(page, {
    'Family name': 'The Parkers',
    'Parent PIN': PARENT_PIN,
    'Repeat PIN': PARENT_PIN,
  });
  await selectOption(page, 'Stars');
  await pressButton(page, 'Create family');
}

export async function submitInviteCode(page: Page, inviteCode: string): Promise<void> {
  await selectOption(page, 'Join a family');
  await fillFields(page, { 'Invite code': inviteCode });
  await pressButton(page, 'Join family');
}

/** Opens the Settings tab, then presses the rows that start with `rowTitles`, one after another. */
export async function openSettings(page: Page, ...rowTitles: string[]): Promise<void> {
  await openTab(page, 'Settings');
  for (const title of rowTitles) {
    await pressButton(page, new RegExp(`^${title}`));
  }
}

/** Presses "Copy code" and returns the clipboard's text. */
export async function copyCode(page: Page): Promise<string> {
  await pressButton(page, 'Copy code');
  await page.getByText(/code copied$/).waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}
