import { screen } from '@testing-library/react-native';
import type { Transaction } from '../../../domain/entities';
import { buildChild, buildCompletion, buildTask, buildTransaction, NOW } from '../../../testing/builders';
import { renderApp } from '../../../testing/renderApp';
import { pressButton } from '../../../testing/userActions';

// The badge would otherwise be celebrated on arrival.
const maya = buildChild({ earnedBadgeIds: ['first-task'] });
const reading = buildTask({ childIds: [maya.id] });

async function openTransaction(transaction: Transaction): Promise<void> {
  await renderApp({
    children: [maya],
    transactions: [transaction],
    childMode: { type: 'handOver', childId: maya.id },
  });
  await pressButton(/^My history/);
  await pressButton(transaction.title);
}

it('lets a child withdraw a pending request', async () => {
  await openTransaction(buildCompletion(maya, reading, { status: 'pending' }));

  await pressButton('Withdraw');

  expect(await screen.findByText('Withdrawn: Reading time')).toBeOnTheScreen();
});

it('lets a child undo a completion of the last minute', async () => {
  await openTransaction(buildCompletion(maya, reading, { createdAt: NOW }));

  await pressButton('Undo');

  expect(await screen.findByText('Undone: Reading time')).toBeOnTheScreen();
});

it.each([
  ['an older completion', buildCompletion(maya, reading)],
  ['a deduction', buildTransaction(maya, { kind: 'deduct', title: 'Shouting', amount: -2, createdAt: NOW })],
])('sends a child to a parent to undo %s', async (_description, transaction) => {
  await openTransaction(transaction);

  expect(await screen.findByText('Not right? Ask a parent to undo it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});
