import { expect } from '@playwright/test';
import { SEED_PASSWORD } from '../../dev/seeds/logins';
import { sendRequest } from '../../dev/seeds/seedClient';
import {
  buildChild,
  buildFamily,
  buildOpeningBalance,
  buildReward,
  CHILD_PIN,
  hashText,
} from '../../mobile/src/testing/builders';
import { openSettings } from '../support/account';
import { getTile } from '../support/childHome';
import { fillFields, pressButton } from '../support/controls';
import { getSheet } from '../support/dashboard';
import { signIn } from '../support/device';
import { test } from '../support/fixtures';
import {
  enterParentPin,
  getPickerHeading,
  lockProfile,
  pressDigits,
  selectProfile,
  startKiosk,
  unlockProfile,
} from '../support/kiosk';

const maya = buildChild();
const NEW_PIN_FIELDS = { 'New PIN': '97531', 'Repeat PIN': '97531' };

test('five wrong PINs lock the pad for 60 seconds, across a restart', async ({ openApp }) => {
  const page = await openApp({ children: [maya] });
  await startKiosk(page);
  const lockoutTime = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(lockoutTime);
  await lockProfile(page, 'Maya');
  await expect(page.getByText('Try again in 60 seconds.')).toBeVisible();

  await page.clock.setFixedTime(lockoutTime + 20_000);
  await page.reload();
  await selectProfile(page, 'Maya');
  await page.clock.setFixedTime(lockoutTime + 30_000);
  await expect(page.getByText('Try again in 30 seconds.')).toBeVisible();
  await expect(page.getByRole('button', { name: '1', exact: true })).toBeDisabled();

  await page.clock.setFixedTime(lockoutTime + 60_000);
  await pressDigits(page, CHILD_PIN);
  await expect(page.getByRole('heading', { name: 'Hi, Maya' })).toBeVisible();
});

for (const pin of ['0123', '12345', '123456']) {
  test(`leaving kiosk takes the parent PIN ${pin}`, async ({ openApp }) => {
    const family = buildFamily({
      parentPinSalt: 'parent-salt',
      parentPinHash: hashText(`parent-salt${pin}`),
    });
    const page = await openApp({ family, children: [maya] });
    await startKiosk(page);
    await pressButton(page, 'Parents');
    // A failure counted at the fourth digit would be the fifth, and lock the pad.
    for (const wrongPin of [CHILD_PIN, '1111', '2222', '3333']) {
      await enterParentPin(page, wrongPin);
      await expect(page.getByText('Wrong PIN. Try again.')).toBeVisible();
    }

    await enterParentPin(page, pin);

    await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  });
}

test('Back and a restart lead to the picker, with no parent screen', async ({ openApp }) => {
  const page = await openApp({ children: [maya] });
  const appUrl = page.url();
  await startKiosk(page);
  await unlockProfile(page, 'Maya');

  await page.goBack();
  await page.goto(appUrl);

  await expect(getPickerHeading(page)).toBeVisible();
  await expect(page.getByText('Dashboard')).toHaveCount(0);
});

test('a profile closes two minutes after the last touch in a sheet, with a warning above it', async ({
  openApp,
}) => {
  const page = await openApp({
    children: [maya],
    rewards: [buildReward()],
    transactions: [buildOpeningBalance(maya, 50)],
  });
  await startKiosk(page);
  await unlockProfile(page, 'Maya');
  await page.getByRole('tab', { name: 'Store' }).click();
  await getTile(page, 'Movie pick').click();
  await page.clock.fastForward('01:00');
  await getSheet(page).getByRole('heading').click();

  await page.clock.fastForward('01:41');
  await getSheet(page).getByRole('button', { name: "I'm still here" }).click();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(getSheet(page)).toBeVisible();

  await page.clock.fastForward('02:00');
  await expect(getPickerHeading(page)).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
});

test('switching kiosk off on a phone leaves the kiosk at the parent PIN pad', async ({
  createFamily,
  openDevice,
}) => {
  const { owner } = await createFamily({ children: [maya] });
  const [kiosk, phone] = await Promise.all([openDevice(), openDevice()]);
  await Promise.all([signIn(kiosk, owner), signIn(phone, owner)]);
  await startKiosk(kiosk);
  await unlockProfile(kiosk, 'Maya');

  await openSettings(phone);
  await phone.getByRole('switch', { name: 'Kiosk mode', checked: true }).click();

  await expect(kiosk.getByText('Kiosk is switched off.')).toBeVisible();
  await expect(kiosk.getByRole('button', { name: 'Back' })).toHaveCount(0);
});

test('the account password replaces a forgotten parent PIN', async ({ openApp }) => {
  const page = await openApp({ children: [maya] });
  await startKiosk(page);
  await pressButton(page, 'Parents');
  await pressButton(page, 'Forgot PIN?');
  await fillFields(page, { 'Account password': SEED_PASSWORD });
  await pressButton(page, 'Continue');
  await fillFields(page, NEW_PIN_FIELDS);
  await pressButton(page, 'Save PIN and unlock');

  await pressButton(page, 'Kiosk');
  await pressButton(page, 'Parents');
  await enterParentPin(page, NEW_PIN_FIELDS['New PIN']);

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('the recovery code replaces a forgotten parent PIN and the password', async ({
  createFamily,
  openDevice,
}) => {
  const { owner } = await createFamily({ children: [maya] });
  const { recoveryCode } = await sendRequest<{ recoveryCode: string }>(
    owner,
    'POST',
    '/account/recovery-code',
    {
      password: owner.password,
    },
  );
  const kiosk = await openDevice();
  await signIn(kiosk, owner);
  await startKiosk(kiosk);
  await pressButton(kiosk, 'Parents');
  await pressButton(kiosk, 'Forgot PIN?');

  await pressButton(kiosk, 'Use recovery code instead');
  await fillFields(kiosk, { 'Recovery code': recoveryCode, 'New password': 'a new password' });
  await pressButton(kiosk, 'Continue');
  await fillFields(kiosk, NEW_PIN_FIELDS);
  await pressButton(kiosk, 'Save PIN and unlock');
  await expect(kiosk.getByRole('tab', { name: 'Dashboard' })).toBeVisible();

  const phone = await openDevice();
  await signIn(phone, { email: owner.email, password: 'a new password' });
  await expect(phone.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});
