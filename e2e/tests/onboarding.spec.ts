import { expect, type Page } from '@playwright/test';
import { buildCoparent } from '../../dev/seeds/familySeed';
import { COPARENT_EMAIL, OWNER_EMAIL } from '../../dev/seeds/logins';
import { seedAccount } from '../../dev/seeds/seedFamily';
import { buildChild, buildOpeningBalance, CHILD_PIN } from '../../mobile/src/testing/builders';
import {
  copyCode,
  openSettings,
  submitFamilySetup,
  submitInviteCode,
  submitSignUp,
} from '../support/account';
import { getCelebration, getTile, handToChild } from '../support/childHome';
import { fillFields, pressButton, selectOption } from '../support/controls';
import { addChild, closeSheet, expectCardBalance } from '../support/dashboard';
import { signIn } from '../support/device';
import { test } from '../support/fixtures';
import { openTab } from '../support/records';

/** Lets the next request to `path` reach the server, and drops its response. */
async function dropNextResponse(page: Page, path: string): Promise<void> {
  await page.route(
    (url) => url.pathname === path,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

async function openTemplate(page: Page, tabName: string, title: string): Promise<void> {
  await openTab(page, tabName);
  await pressButton(page, 'From template');
  await pressButton(page, new RegExp(`^${title}`));
}

test('a new family starts on an empty Dashboard that uses its currency', async ({ openDevice }) => {
  const page = await openDevice();

  await submitSignUp(page, OWNER_EMAIL);
  await submitFamilySetup(page);

  await expect(page.getByRole('heading', { name: 'Add your first child' })).toBeVisible();
  await expect(page.getByText(/the first stars/)).toBeVisible();
});

test('a co-parent who joins by invite code sees the same children and balances', async ({
  createFamily,
  openDevice,
}) => {
  const maya = buildChild({ name: 'Maya' });
  const leo = buildChild({ name: 'Leo' });
  const transactions = [buildOpeningBalance(maya, 42), buildOpeningBalance(leo, 1)];
  const { inviteCode } = await createFamily({ children: [maya, leo], transactions });
  const page = await openDevice();

  await submitSignUp(page, COPARENT_EMAIL);
  await submitInviteCode(page, inviteCode.toLowerCase());

  await expectCardBalance(page, 'Maya', '42 stars');
  await expectCardBalance(page, 'Leo', '1 star');
});

test('a new family gets from sign-up to a first reward, which a co-parent sees', async ({ openDevice }) => {
  const page = await openDevice();

  await test.step('set up the family', async () => {
    await submitSignUp(page, OWNER_EMAIL);
    await submitFamilySetup(page);
    await addChild(page, { name: 'Maya', birthYear: 2019, pin: CHILD_PIN });
  });

  await test.step('add a task and a reward from templates', async () => {
    await openTemplate(page, 'Tasks', 'Reading time');
    await pressButton(page, 'Save task');
    await openTemplate(page, 'Rewards', 'Movie pick');
    await fillFields(page, { Cost: '3' });
    await pressButton(page, 'Save reward');
  });

  const inviteCode = await test.step('copy the invite code', async () => {
    await openSettings(page, 'Invite code');
    const code = await copyCode(page);
    await closeSheet(page);
    return code;
  });

  await test.step('earn and spend as the child', async () => {
    await openTab(page, 'Dashboard');
    await handToChild(page, 'Maya');
    await getTile(page, 'Reading time').click();
    await getCelebration(page).waitFor();
    await openTab(page, 'Store');
    await getTile(page, 'Movie pick').click();
    await pressButton(page, 'Yes, get it!');
    await expect(page.getByLabel('2 stars to spend')).toBeVisible();
  });

  const coparentPage = await openDevice();
  await submitSignUp(coparentPage, COPARENT_EMAIL);
  await submitInviteCode(coparentPage, inviteCode);
  await expectCardBalance(coparentPage, 'Maya', '2 stars');
});

test('a sign-up whose response was lost succeeds when it is repeated', async ({ openDevice }) => {
  const page = await openDevice();
  await dropNextResponse(page, '/auth/signup');
  await submitSignUp(page, OWNER_EMAIL);
  await expect(page.getByRole('alert')).toHaveText("Can't reach server, try again");

  await pressButton(page, 'Create account');

  await expect(page.getByRole('heading', { name: 'Set up your family' })).toBeVisible();
});

test('a family creation whose response was lost succeeds when it is repeated', async ({ openDevice }) => {
  const page = await openDevice();
  await dropNextResponse(page, '/families');
  await submitSignUp(page, OWNER_EMAIL);
  await submitFamilySetup(page);
  await expect(page.getByRole('alert')).toHaveText("Can't reach server, try again");

  await pressButton(page, 'Create family');

  await expect(page.getByRole('heading', { name: 'Add your first child' })).toBeVisible();
});

test('a family creation whose response was lost takes what was typed last', async ({ openDevice }) => {
  const page = await openDevice();
  await dropNextResponse(page, '/families');
  await submitSignUp(page, OWNER_EMAIL);
  await submitFamilySetup(page);
  await page.getByRole('alert').waitFor();

  await selectOption(page, 'Points');
  await pressButton(page, 'Create family');

  await expect(page.getByText(/the first points/)).toBeVisible();
});

test('only the new invite code works once it has been replaced', async ({ openApp, openDevice, server }) => {
  const ownerPage = await openApp();
  await openSettings(ownerPage, 'Invite code');
  const oldCode = await copyCode(ownerPage);
  await pressButton(ownerPage, 'Get a new code');
  await pressButton(ownerPage, 'Replace code');
  const newCode = await copyCode(ownerPage);
  const page = await openDevice();
  await signIn(page, await seedAccount(server.apiUrl, buildCoparent()));

  await submitInviteCode(page, oldCode);
  await expect(page.getByRole('alert')).toHaveText("That code doesn't match a family");

  await submitInviteCode(page, newCode);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});
