import { screen } from '@testing-library/react-native';
import { buildChild, buildCompletion, buildTask } from '../../../testing/builders';
import { renderApp } from '../../../testing/renderApp';
import { renderTab } from '../../../testing/renderTab';
import { completeTaskForChild } from '../../../testing/syncActions';
import { pressButton } from '../../../testing/userActions';

const maya = buildChild();
const reading = buildTask({ childIds: [maya.id] });
const seed = { children: [maya], tasks: [reading] };

async function renderSyncStatus() {
  const app = await renderTab('Settings');
  await pressButton(/^Sync status/);
  await screen.findByText('All up to date');
  return app;
}

async function renderFailedCompletion() {
  const app = await renderApp(seed);
  app.api.refuseNextPush('not_found');
  await completeTaskForChild('Maya', 'Reading time');
  await pressButton(/didn't sync/);
  return app;
}

async function renderFailedApproval() {
  const completion = buildCompletion(maya, reading, { status: 'pending' });
  const { api } = await renderApp({ ...seed, transactions: [completion] });
  api.refuseNextPush('already_decided', { transactions: [{ ...completion, status: 'rejected' }] });
  await pressButton(/^Review/);
  await pressButton('Approve Reading time for Maya');
  await pressButton(/didn't sync/);
}

it('says when the device last synced', async () => {
  const { services, setConnected } = await renderSyncStatus();
  setConnected(false);

  services.clock.advanceTime(12 * 60_000);

  expect(await screen.findByText('12 min ago')).toBeOnTheScreen();
});

it('lists a change that waits to sync', async () => {
  const { user, setConnected } = await renderApp(seed);
  setConnected(false);
  await completeTaskForChild('Maya', 'Reading time');

  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/^Sync status/);

  expect(await screen.findByText('Complete “Reading time” for Maya')).toBeOnTheScreen();
});

it('confirms that Sync now succeeded', async () => {
  await renderSyncStatus();

  await pressButton('Sync now');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('says that Sync now failed while offline', async () => {
  const { setConnected } = await renderSyncStatus();
  setConnected(false);

  await pressButton('Sync now');

  expect(await screen.findByText("Still can't sync")).toBeOnTheScreen();
});

it('says what a failed change was and why it failed', async () => {
  await renderFailedApproval();

  expect(await screen.findByText('Approve “Reading time” for Maya')).toBeOnTheScreen();
  expect(screen.getByText(/dealt with this on another device first/)).toBeOnTheScreen();
});

it('offers no Retry for a decision that another device made first', async () => {
  await renderFailedApproval();

  await screen.findByRole('button', { name: 'Dismiss' });
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('removes a failed change on Dismiss', async () => {
  await renderFailedCompletion();

  await pressButton('Dismiss');

  expect(await screen.findByText('All up to date')).toBeOnTheScreen();
});

it('sends a failed change again on Retry', async () => {
  const { api } = await renderFailedCompletion();
  api.refuseNextPush('invalid_request');

  await pressButton('Retry');

  expect(await screen.findByText(/The server couldn't accept it/)).toBeOnTheScreen();
});
