import { expect } from '@playwright/test';
import { buildCoparent, buildOwner } from '../../dev/seeds/familySeed';
import { SEED_PASSWORD } from '../../dev/seeds/logins';
import { buildChild, buildCompletion, buildReward, buildTask } from '../../mobile/src/testing/builders';
import { openSettings } from '../support/account';
import { captureScreen } from '../support/capture';
import { fillFields, pressButton } from '../support/controls';
import { getChildCard } from '../support/dashboard';
import { goOffline, goOnline, signIn } from '../support/device';
import { test } from '../support/fixtures';
import { enterParentPin, getPickerHeading, startKiosk } from '../support/kiosk';
import { interceptQueries } from '../support/queryFaults';
import { openTab } from '../support/records';
import { expireSessions } from '../support/sessions';

const maya = buildChild();
const task = buildTask({ childIds: [maya.id] });
const seed = {
  children: [maya, buildChild({ name: 'Leo' })],
  tasks: [task],
  rewards: [buildReward()],
};

for (const state of ['loading', 'error'] as const) {
  const ledgerFault = { state, sqlFragments: ['from "transactions"', 'from "daily_totals"'] };

  test(`ledger screens: ${state}`, async ({ openApp }) => {
    const page = await openApp(seed);
    const injectFault = await interceptQueries(page);
    await getChildCard(page, 'Maya').waitFor();
    await injectFault(ledgerFault);

    await getChildCard(page, 'Maya').click();
    await captureScreen(page, `child-detail-${state}`);

    await pressButton(page, 'Hand to Maya');
    for (const tabName of ['Tasks', 'Store', 'Badges']) {
      await openTab(page, tabName);
      await captureScreen(page, `child-${tabName.toLowerCase()}-${state}`);
    }

    await pressButton(page, 'Parents');
    await enterParentPin(page);
    for (const tabName of ['Dashboard', 'Analytics']) {
      await openTab(page, tabName);
      await captureScreen(page, `${tabName.toLowerCase()}-${state}`);
    }
  });

  test(`profile picker: ${state}`, async ({ openApp }) => {
    const page = await openApp(seed);
    const injectFault = await interceptQueries(page);
    await startKiosk(page);
    await injectFault(ledgerFault);
    await page.reload();
    await getPickerHeading(page).waitFor();
    await captureScreen(page, `kiosk-picker-${state}`);
  });
}

// The Dashboard loads the same query, so Approvals is without data only after that has failed.
test('approvals: error and loading', async ({ openApp }) => {
  const sqlFragments = ['fulfilled_at is null'];
  const page = await openApp({ ...seed, transactions: [buildCompletion(maya, task, { status: 'pending' })] });
  const injectFault = await interceptQueries(page);
  await getChildCard(page, 'Maya').waitFor();
  await injectFault({ state: 'error', sqlFragments });
  await page.reload();
  await getChildCard(page, 'Maya').click();
  await pressButton(page, new RegExp(`^${task.title}`));
  await pressButton(page, 'Approve or reject');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'approvals-error');

  await injectFault({ state: 'loading', sqlFragments });
  await pressButton(page, 'Try again');
  await captureScreen(page, 'approvals-loading');
});

test('crash screen', async ({ openDevice, activityLog }) => {
  const page = await openDevice();
  const injectFault = await interceptQueries(page);
  await page.getByRole('heading', { name: 'Tallyberry' }).waitFor();
  await injectFault({ state: 'error', sqlFragments: ['from "families"'] });
  await page.reload();
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await captureScreen(page, 'crash');

  // React logs the error that reached the boundary.
  expect(activityLog.errors.splice(0)).toEqual([expect.stringContaining('families')]);
});

test('session notices', async ({ createFamily, openDevice, server }) => {
  const { owner, coparents } = await createFamily({ members: [buildOwner(), buildCoparent()] });
  const [coparent = owner] = coparents;
  const page = await openDevice();
  await signIn(page, owner);
  await goOffline(page);
  await expireSessions(server);
  await goOnline(page);
  await page.getByText('Please sign in again.').waitFor();
  await captureScreen(page, 'notice-session-ended');

  const coparentPage = await openDevice();
  await signIn(coparentPage, coparent);
  await signIn(page, owner);
  await openSettings(page, 'Delete family');
  await fillFields(page, { 'Your password': SEED_PASSWORD });
  await pressButton(page, 'Delete everything');
  await page.getByRole('heading', { name: 'Set up your family' }).waitFor();
  await captureScreen(page, 'notice-family-deleted');

  await coparentPage.getByText('Your family was deleted').waitFor();
  await captureScreen(coparentPage, 'notice-access-lost');

  await pressButton(page, 'Delete account');
  await fillFields(page, { 'Your password': SEED_PASSWORD });
  await pressButton(page, 'Delete my account');
  await page.getByText('Your account has been deleted.').waitFor();
  await captureScreen(page, 'notice-account-deleted');
});
