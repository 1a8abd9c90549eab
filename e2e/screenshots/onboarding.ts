import { expect } from '@playwright/test';
import { OWNER_EMAIL } from '../../dev/seeds/logins';
import { submitInviteCode, submitSignUp } from '../support/account';
import { captureScreen } from '../support/capture';
import { fillFields, pressButton, selectOption } from '../support/controls';
import { goOffline } from '../support/device';
import { test } from '../support/fixtures';

test('sign in and sign up', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(page.getByRole('heading', { name: 'Tallyberry' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await fillFields(page, { Email: 'parent@example.com', Password: 'not-my-password' });
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Set new password');
  await captureScreen(page, 'forgot-password-errors');
  await pressButton(page, 'Back');

  await goOffline(page);
  await submitSignUp(page, OWNER_EMAIL);
  await expect(page.getByText("Can't reach server, try again")).toBeVisible();
  await captureScreen(page, 'sign-up-offline');

  await pressButton(page, "Your family's privacy");
  await captureScreen(page, 'privacy', { minHeight: 1300 });
});

test('family setup', async ({ openDevice }) => {
  const page = await openDevice({ timezoneId: 'Europe/London' });
  await submitSignUp(page, OWNER_EMAIL);
  await expect(page.getByRole('heading', { name: 'Set up your family' })).toBeVisible();
  await captureScreen(page, 'family-setup', { minHeight: 1360 });

  await selectOption(page, 'Ocean');
  await selectOption(page, 'Custom');
  await fillFields(page, { 'Currency name': 'golden doubloons', 'Parent PIN': '12', 'Repeat PIN': '1' });
  await pressButton(page, 'Create family');
  await captureScreen(page, 'family-setup-errors', { minHeight: 1560 });

  await submitInviteCode(page, 'ABCD-2345');
  await expect(page.getByText("That code doesn't match a family")).toBeVisible();
  await captureScreen(page, 'family-join-error');
});
