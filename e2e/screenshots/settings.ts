import { expect, type Page } from '@playwright/test';
import { buildCoparent, buildOwner, type FamilySeed } from '../../dev/seeds/familySeed';
import { SEED_PASSWORD } from '../../dev/seeds/logins';
import { buildStressFamily } from '../../dev/seeds/stressFamily';
import { buildChild, buildFamily } from '../../mobile/src/testing/builders';
import { openSettings } from '../support/account';
import { captureScreen } from '../support/capture';
import { fillFields, pressButton, selectOption } from '../support/controls';
import { closeSheet } from '../support/dashboard';
import { goOffline } from '../support/device';
import { test } from '../support/fixtures';

const TWO_DAYS_MS = 2 * 86_400_000;
const LONDON_DEVICE = { timezoneId: 'Europe/London' };

function buildLondonFamily(): Partial<FamilySeed> {
  return {
    family: buildFamily({ timeZone: 'Europe/London' }),
    members: [buildOwner(), buildCoparent()],
    children: [buildChild(), buildChild({ name: 'Leo' })],
  };
}

async function captureSheet(page: Page, buttonName: RegExp, name: string): Promise<void> {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
  await closeSheet(page);
}

test('settings sheets', async ({ openApp }) => {
  const page = await openApp(buildLondonFamily(), LONDON_DEVICE);
  await openSettings(page);
  await captureScreen(page, 'settings', { minHeight: 1700 });

  await captureSheet(page, /^Family name/, 'settings-family-name');
  await captureSheet(page, /^Currency/, 'settings-currency');
  await captureSheet(page, /^Theme/, 'settings-theme');
  await captureSheet(page, /^Appearance/, 'settings-appearance');
  await captureSheet(page, /^Time zone/, 'settings-time-zone');
  await captureSheet(page, /^Change parent PIN/, 'settings-parent-pin');
  await captureSheet(page, /^Sign out/, 'settings-sign-out');
  await captureSheet(page, /^Delete family/, 'settings-delete-family');

  await pressButton(page, /^Time zone/);
  await page.getByRole('searchbox').fill('Hogsmeade');
  await captureScreen(page, 'settings-time-zone-empty');
  await closeSheet(page);

  await pressButton(page, /^Invite code/);
  await captureScreen(page, 'settings-invite');
  await pressButton(page, 'Get a new code');
  await captureScreen(page, 'settings-invite-replace');
});

test('parents and account', async ({ openApp }) => {
  const page = await openApp(buildLondonFamily(), LONDON_DEVICE);
  await openSettings(page, 'Parents');
  await captureScreen(page, 'parents');
  await captureSheet(page, /^Remove Jo/, 'parents-remove');
  await captureSheet(page, /^Leave family/, 'parents-leave');
  await pressButton(page, 'Back');

  await openSettings(page, 'Account');
  await captureScreen(page, 'account');
  await captureSheet(page, /^Your name/, 'account-name');
  await captureSheet(page, /^Change password/, 'account-password');
  await captureSheet(page, /^Delete account/, 'account-delete');

  await pressButton(page, /^Recovery code/);
  await captureScreen(page, 'recovery-code-request');
  await fillFields(page, { 'Your password': SEED_PASSWORD });
  await pressButton(page, 'Create code');
  await expect(page.getByText("Here's your code")).toBeVisible();
  await captureScreen(page, 'recovery-code');
});

test('long names and unsynced changes', async ({ openApp }) => {
  const { family, members, children } = await buildStressFamily();
  const page = await openApp({ family, members, children });
  await goOffline(page);
  await openSettings(page, 'Theme');
  await selectOption(page, 'Sunset');
  await expect(page.getByRole('radio', { name: 'Sunset' })).toBeChecked();
  await closeSheet(page);
  await captureScreen(page, 'settings-stress', { minHeight: 1800 });

  await pressButton(page, /^Parents/);
  await captureScreen(page, 'parents-stress');
  await captureSheet(page, /^Leave family/, 'parents-leave-unsynced');
  await pressButton(page, 'Back');

  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'settings-sign-out-unsynced');
  await pressButton(page, 'Yes, sign out');
  await expect(page.getByText(/kept on this device/)).toBeVisible();
  await captureScreen(page, 'sign-in-changes-kept');
});

test('dashboard offers', async ({ openApp }) => {
  // The server stamps an account with the real time.
  const page = await openApp(buildLondonFamily(), {
    timezoneId: 'America/New_York',
    time: Date.now() + TWO_DAYS_MS,
  });
  await expect(page.getByText('Save a recovery code')).toBeVisible();
  await captureScreen(page, 'dashboard-offers', { minHeight: 1100 });
});
