import { expect, type Page } from '@playwright/test';
import { buildCoparent, buildOwner, type FamilySeed } from '../../dev/seeds/familySeed';
import { COPARENT_EMAIL, OWNER_EMAIL, SEED_PASSWORD } from '../../dev/seeds/logins';
import { buildChild, buildTask } from '../../mobile/src/testing/builders';
import { copyCode, openSettings } from '../support/account';
import { fillFields, pressButton, selectOption } from '../support/controls';
import { completeTaskForChild, expectCardBalance } from '../support/dashboard';
import { goOffline, goOnline, signIn } from '../support/device';
import { test } from '../support/fixtures';

const OWNER = { email: OWNER_EMAIL, password: SEED_PASSWORD };
const COPARENT = { email: COPARENT_EMAIL, password: SEED_PASSWORD };
const NEW_PASSWORD = 'a brand new password';
const ACCESS_LOST_PATTERN = /Your family was deleted, or you were removed/;

function buildTwoParentFamily(): Partial<FamilySeed> {
  const maya = buildChild({ name: 'Maya' });
  return {
    members: [buildOwner(), buildCoparent()],
    children: [maya],
    tasks: [buildTask({ title: 'Reading time', value: 5, childIds: [maya.id] })],
  };
}

async function signOut(page: Page): Promise<void> {
  await openSettings(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
}

async function submitRecovery(page: Page, recoveryCode: string): Promise<void> {
  await pressButton(page, 'Forgot password?');
  await fillFields(page, { 'Recovery code': recoveryCode, Email: OWNER_EMAIL, 'New password': NEW_PASSWORD });
  await pressButton(page, 'Set new password');
}

test('a recovery code sets a new password, once', async ({ openApp, openDevice }) => {
  const firstPage = await openApp();
  await openSettings(firstPage, 'Account', 'Recovery code');
  await fillFields(firstPage, { 'Your password': SEED_PASSWORD });
  await pressButton(firstPage, 'Create code');
  const recoveryCode = await copyCode(firstPage);
  const secondPage = await openDevice();

  await submitRecovery(secondPage, recoveryCode);
  await expect(secondPage.getByRole('tab', { name: 'Dashboard' })).toBeVisible();

  await submitRecovery(firstPage, recoveryCode);
  await expect(firstPage.getByRole('alert')).toHaveText('Wrong email or recovery code');
});

test("a new password signs out the parent's other device", async ({ openApp, openDevice }) => {
  const page = await openApp();
  const otherPage = await openDevice();
  await signIn(otherPage, OWNER);

  await openSettings(page, 'Account', 'Change password');
  await fillFields(page, { 'Current password': SEED_PASSWORD, 'New password': NEW_PASSWORD });
  await pressButton(page, 'Save');

  await expect(otherPage.getByText(/Please sign in again/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  await signIn(otherPage, { ...OWNER, password: NEW_PASSWORD });
});

test('a change that could not sync at sign-out is sent after the next sign-in', async ({
  openApp,
  openDevice,
}) => {
  const page = await openApp(buildTwoParentFamily());
  await goOffline(page);
  await completeTaskForChild(page, 'Maya', 'Reading time');
  await signOut(page);
  await expect(page.getByText(/kept on this device/)).toBeVisible();

  await goOnline(page);
  await signIn(page, OWNER);

  const coparentPage = await openDevice();
  await signIn(coparentPage, COPARENT);
  await expectCardBalance(coparentPage, 'Maya', '5 stars');
});

test("a new currency reaches the co-parent's device", async ({ openApp, openDevice }) => {
  const page = await openApp(buildTwoParentFamily());
  const coparentPage = await openDevice();
  await signIn(coparentPage, COPARENT);

  await openSettings(page, 'Currency');
  await selectOption(page, 'Points');
  await pressButton(page, 'Save');

  await expectCardBalance(coparentPage, 'Maya', '0 points');
});

test('a removed parent loses access', async ({ openApp, openDevice }) => {
  const page = await openApp(buildTwoParentFamily());
  const coparentPage = await openDevice();
  await signIn(coparentPage, COPARENT);

  await openSettings(page, 'Parents', 'Remove Jo');
  await pressButton(page, 'Remove parent');

  await expect(page.getByText(COPARENT_EMAIL)).toBeHidden();
  await expect(coparentPage.getByText(ACCESS_LOST_PATTERN)).toBeVisible();
  await signIn(coparentPage, COPARENT);
  await expect(coparentPage.getByRole('heading', { name: 'Set up your family' })).toBeVisible();
});

test("deleting the family removes it from both parents' devices", async ({ openApp, openDevice }) => {
  const page = await openApp(buildTwoParentFamily());
  const coparentPage = await openDevice();
  await signIn(coparentPage, COPARENT);

  await openSettings(page, 'Delete family');
  await fillFields(page, { 'Your password': SEED_PASSWORD });
  await pressButton(page, 'Delete everything');

  await expect(page.getByRole('heading', { name: 'Set up your family' })).toBeVisible();
  await expect(coparentPage.getByText(ACCESS_LOST_PATTERN)).toBeVisible();
});

test.describe('a deleted account', () => {
  async function deleteAccount(page: Page): Promise<void> {
    await openSettings(page, 'Account', 'Delete account');
    await fillFields(page, { 'Your password': SEED_PASSWORD });
    await pressButton(page, 'Delete my account');
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  }

  test('cannot sign in', async ({ openApp }) => {
    const page = await openApp(buildTwoParentFamily());
    await deleteAccount(page);

    await fillFields(page, { Email: OWNER_EMAIL, Password: SEED_PASSWORD });
    await pressButton(page, 'Sign in');

    await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  });

  test('leaves its transactions with the family', async ({ openApp }) => {
    const page = await openApp(buildTwoParentFamily());
    await completeTaskForChild(page, 'Maya', 'Reading time');
    await deleteAccount(page);

    await signIn(page, COPARENT);

    await expectCardBalance(page, 'Maya', '5 stars');
  });
});
