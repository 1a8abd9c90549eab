import { fireEvent, screen } from '@testing-library/react-native';
import { readBalance } from '../../../database/childState';
import { transactionRepository } from '../../../database/transactions';
import type { Transaction } from '../../../domain/entities';
import {
  buildChild,
  buildCompletion,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
  NOW,
} from '../../../testing/builders';
import { renderApp } from '../../../testing/renderApp';
import { fillFields, pressButton } from '../../../testing/userActions';

const maya = buildChild();
const reading = buildTask({ childIds: [maya.id], frequency: 'unlimited' });
const movie = buildReward();
const pendingReading = buildCompletion(maya, reading, { status: 'pending' });
const pendingMovie = buildRedemption(maya, movie, { status: 'pending' });

async function openApprovals(transactions: Transaction[]) {
  const app = await renderApp({ children: [maya], tasks: [reading], rewards: [movie], transactions });
  await pressButton(/^Review|to give$/);
  return {
    ...app,
    readMayaBalance: () => app.readDatabase((executor) => readBalance(executor, maya.id)),
    readTransactions: (ids: string[]) =>
      app.readDatabase((executor) => transactionRepository.listByIds(executor, ids)),
  };
}

it('credits an approved completion', async () => {
  const { readMayaBalance } = await openApprovals([pendingReading]);

  await pressButton('Approve Reading time for Maya');

  await screen.findByText('All caught up');
  expect(await readMayaBalance()).toMatchObject({ current: 5 });
});

it('ignores the second half of a double tap, which hits the next request', async () => {
  const { readMayaBalance } = await openApprovals([
    buildOpeningBalance(maya, 20),
    pendingReading,
    pendingMovie,
  ]);

  fireEvent.press(await screen.findByRole('button', { name: 'Approve Reading time for Maya' }));
  fireEvent.press(screen.getByRole('button', { name: 'Approve Movie pick for Maya' }));

  await screen.findByText('Maya earned 5 stars');
  expect(await readMayaBalance()).toMatchObject({ current: 25 });
});

it('stores the note of a rejection', async () => {
  const { user, readTransactions } = await openApprovals([pendingReading]);

  await pressButton('Reject Reading time for Maya');
  await fillFields({ 'Note for Maya (optional)': ' One more page ' });
  await user.press(screen.getByLabelText('Reject'));

  await screen.findByText('All caught up');
  expect(await readTransactions([pendingReading.id])).toMatchObject([
    { status: 'rejected', rejectionNote: 'One more page' },
  ]);
});

it('keeps a request whose rejection is cancelled', async () => {
  const { readTransactions } = await openApprovals([pendingReading]);

  await pressButton('Reject Reading time for Maya');
  await pressButton('Cancel');

  expect(await readTransactions([pendingReading.id])).toMatchObject([{ status: 'pending' }]);
});

it('approves all of 60 requests, including those that are not rendered', async () => {
  const requests = Array.from({ length: 60 }, () => buildCompletion(maya, reading, { status: 'pending' }));
  const { readMayaBalance } = await openApprovals(requests);

  await pressButton(/^Approve all/);

  await screen.findByText('Approved 60 requests');
  expect(await readMayaBalance()).toMatchObject({ current: 300 });
});

it('says how many rewards Approve all could not pay for', async () => {
  await openApprovals([pendingReading, pendingMovie]);

  await pressButton('Approve all');

  expect(await screen.findByText('Approved 1 request. Not enough stars for 1 reward.')).toBeOnTheScreen();
});

it('shows the balance that a reward would leave', async () => {
  await openApprovals([buildOpeningBalance(maya, 47), pendingMovie]);

  expect(await screen.findByText('Maya · leaves 27 stars')).toBeOnTheScreen();
});

it('disables the approval of a reward that the child cannot pay for', async () => {
  await openApprovals([buildOpeningBalance(maya, 5), pendingMovie]);

  expect(await screen.findByRole('button', { name: 'Needs 15 more' })).toBeDisabled();
});

it.each([
  ['out_of_stock', "This week's last one was taken on another device first."],
  ['insufficient_balance', 'The stars for this were used on another device first.'],
] as const)('explains the conflict %s', async (statusReason, expected) => {
  await openApprovals([{ ...pendingMovie, statusReason }]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('moves an approved reward to To give', async () => {
  await openApprovals([buildOpeningBalance(maya, 20), pendingMovie]);

  await pressButton('Approve Movie pick for Maya');

  expect(await screen.findByRole('button', { name: 'Mark given: Movie pick for Maya' })).toBeOnTheScreen();
});

it('removes a reward that is marked given', async () => {
  await openApprovals([buildOpeningBalance(maya, 20), buildRedemption(maya, movie)]);

  await pressButton('Mark given: Movie pick for Maya');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

it('marks all of 101 rewards given, including the one that is not listed', async () => {
  await openApprovals(Array.from({ length: 101 }, () => buildRedemption(maya, movie)));

  await pressButton('Mark all given');
  await pressButton('Yes, all given');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

it('removes a request that a co-parent approves', async () => {
  const { api } = await openApprovals([pendingReading]);

  api.sendRecords({ transactions: [{ ...pendingReading, status: 'approved', decidedAt: NOW }] });

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});
