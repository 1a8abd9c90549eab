import { expect, type Page } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { SEED_PASSWORD } from '../../dev/seeds/logins';
import { buildStressFamily } from '../../dev/seeds/stressFamily';
import { AVATAR_IDS, AVATAR_LABELS } from '../../mobile/src/catalog/avatars';
import { MAX_RECORD_COUNT } from '../../mobile/src/domain/limits';
import { buildChild, buildFamily, TODAY } from '../../mobile/src/testing/builders';
import { HUE_NAMES } from '../../mobile/src/theme/palette';
import { openSettings } from '../support/account';
import { captureScreen } from '../support/capture';
import { getTile } from '../support/childHome';
import { fillFields, pressButton } from '../support/controls';
import { getSheet } from '../support/dashboard';
import { goOffline, signIn } from '../support/device';
import { test } from '../support/fixtures';
import { lockProfile, pressDigits, selectProfile, startKiosk, unlockProfile } from '../support/kiosk';

/** Stops the clock 15 seconds before the idle timeout. */
async function advanceToIdleWarning(page: Page): Promise<void> {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + 105_000);
  await expect(page.getByRole('alertdialog').last()).toBeVisible();
}

test('kiosk', async ({ openApp }) => {
  const page = await openApp({
    ...(await buildDemoFamily({ dayCount: 14 })),
    family: buildFamily({ theme: 'ocean' }),
  });
  await startKiosk(page);
  await captureScreen(page, 'kiosk-picker');

  await selectProfile(page, 'Maya');
  await pressDigits(page, '12');
  await captureScreen(page, 'kiosk-child-pin');
  await pressButton(page, 'Back');

  await selectProfile(page, 'Leo');
  await pressDigits(page, '9999');
  await captureScreen(page, 'kiosk-picture-pin-wrong');
  await pressButton(page, 'Back');

  await lockProfile(page, 'Sam');
  await captureScreen(page, 'kiosk-lockout');
  await pressButton(page, 'Back');

  await unlockProfile(page, 'Maya');
  await advanceToIdleWarning(page);
  await captureScreen(page, 'kiosk-idle-warning');
  await pressButton(page, "I'm still here");

  await page.getByRole('tab', { name: 'Store' }).click();
  await getTile(page, 'Ice cream').click();
  await expect(getSheet(page).getByRole('heading')).toBeInViewport();
  await advanceToIdleWarning(page);
  await captureScreen(page, 'kiosk-idle-warning-over-sheet');
});

test('forgotten parent PIN', async ({ openApp }) => {
  const page = await openApp({ children: [buildChild()] });
  await startKiosk(page);
  await pressButton(page, 'Parents');
  await pressDigits(page, '12345');
  await captureScreen(page, 'kiosk-parent-pin');

  await pressButton(page, 'Forgot PIN?');
  await fillFields(page, { 'Account password': 'not the password' });
  await pressButton(page, 'Continue');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await captureScreen(page, 'kiosk-forgot-pin');

  await pressButton(page, 'Use recovery code instead');
  await captureScreen(page, 'kiosk-recovery-code');
  await pressButton(page, 'Back');

  await fillFields(page, { 'Account password': SEED_PASSWORD });
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Choose a new PIN' })).toBeVisible();
  await captureScreen(page, 'kiosk-new-pin');
});

test('kiosk with long names, offline', async ({ openApp }) => {
  const page = await openApp(await buildStressFamily());
  await startKiosk(page);
  await goOffline(page);
  await captureScreen(page, 'kiosk-picker-stress');

  await selectProfile(page, 'Oluwadamilare');
  await captureScreen(page, 'kiosk-child-pin-stress');
});

test('kiosk with the most children', async ({ openApp }) => {
  const children = AVATAR_IDS.slice(0, MAX_RECORD_COUNT.children).map((avatarId, index) =>
    buildChild({
      avatarId,
      name: AVATAR_LABELS[avatarId],
      color: HUE_NAMES[index % HUE_NAMES.length],
      pauses: index === 1 ? [{ startDate: TODAY, endDate: TODAY }] : [],
    }),
  );
  const page = await openApp({ children, family: buildFamily({ theme: 'space' }) });
  await startKiosk(page);
  await captureScreen(page, 'kiosk-picker-full');
});

test('kiosk with no children, then switched off', async ({ createFamily, openDevice }) => {
  const { owner } = await createFamily({ family: buildFamily({ theme: 'forest' }) });
  const [kiosk, phone] = await Promise.all([openDevice(), openDevice()]);
  for (const page of [kiosk, phone]) {
    await signIn(page, owner);
    await openSettings(page);
  }

  await kiosk.getByRole('switch', { name: 'Kiosk mode' }).click();
  await expect(kiosk.getByText('Nobody yet')).toBeVisible();
  await captureScreen(kiosk, 'kiosk-picker-empty');

  await phone.getByRole('switch', { name: 'Kiosk mode', checked: true }).click();
  await expect(kiosk.getByText('Kiosk is switched off.')).toBeVisible();
  await captureScreen(kiosk, 'kiosk-switched-off');
});

test('PIN pictures in the child editor', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Add child');
  await fillFields(page, { Name: 'Leo', 'Birth year': '2023', PIN: '1580' });
  await captureScreen(page, 'kiosk-pin-pictures');
});
