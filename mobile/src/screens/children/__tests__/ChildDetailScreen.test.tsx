import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  buildChild,
  buildCompletion,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
  buildTransaction,
} from '../../../testing/builders';
import { renderApp, type AppOptions } from '../../../testing/renderApp';
import { fillFields, pressButton } from '../../../testing/userActions';

const maya = buildChild();
const reading = buildTask({ childIds: [maya.id] });
const movie = buildReward();

async function openDetail(options?: AppOptions) {
  const app = await renderApp({ children: [maya], tasks: [reading], rewards: [movie], ...options });
  await pressButton(/^Maya,/);
  return app;
}

it('shows the balance, lifetime earnings and streak', async () => {
  await openDetail({ transactions: [buildOpeningBalance(maya, 30), buildCompletion(maya, reading)] });

  expect(await screen.findByLabelText('Balance: 35')).toBeOnTheScreen();
  expect(screen.getByLabelText('Earned in all: 5')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Day streak: 1')).toBeOnTheScreen();
});

it('shows the progress towards a savings goal', async () => {
  await openDetail({
    children: [{ ...maya, goalRewardId: movie.id }],
    transactions: [buildOpeningBalance(maya, 12)],
  });

  expect(await screen.findByText('12 / 20')).toBeOnTheScreen();
});

it('counts a bonus as earned', async () => {
  await openDetail();

  await pressButton('Give bonus');
  await fillFields({ Reason: 'Helped Grandma' });
  await pressButton('Give stars');

  expect(await screen.findByLabelText('Earned in all: 5')).toBeOnTheScreen();
});

it.each([
  ['42', "Maya's balance went up by 32 stars"],
  ['9', "Maya's balance went down by 1 star"],
  ['10', "Maya's balance hasn't changed"],
])('corrects a balance of 10 to %s', async (newBalance, expected) => {
  await openDetail({ transactions: [buildOpeningBalance(maya, 10)] });

  await pressButton('More options');
  await pressButton('Correct balance');
  await fillFields({ 'New balance': newBalance });
  await pressButton('Save balance');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('hands the device to the child', async () => {
  await openDetail();

  await pressButton('Hand to Maya');

  expect(await screen.findByRole('heading', { name: /^Hi, Maya/ })).toBeOnTheScreen();
});

it('says so when another device deletes the child', async () => {
  const { api } = await openDetail();

  api.sendRecords({ children: [{ ...maya, deleted: true }] });

  expect(await screen.findByText('This profile has been removed')).toBeOnTheScreen();
});

describe('history', () => {
  it('has an empty state', async () => {
    await openDetail();

    expect(await screen.findByText('Everything Maya earns and spends will show here.')).toBeOnTheScreen();
  });

  it('lists the newest day first', async () => {
    await openDetail({
      transactions: [buildTransaction(maya, { localDate: '2027-01-05' }), buildTransaction(maya)],
    });

    const [firstHeading, secondHeading] = await screen.findAllByRole('heading', { name: /day$/ });
    expect(firstHeading).toHaveTextContent('Today');
    expect(secondHeading).toHaveTextContent('Yesterday');
  });

  it('shows the note of a rejection', async () => {
    await openDetail({
      transactions: [buildCompletion(maya, reading, { status: 'rejected', rejectionNote: 'One more page' })],
    });

    expect(await screen.findByText('“One more page”')).toBeOnTheScreen();
  });

  it('undoes a transaction', async () => {
    await openDetail({ transactions: [buildCompletion(maya, reading)] });

    await pressButton('Reading time');
    await pressButton('Undo');

    expect(await screen.findByLabelText('Balance: 0')).toBeOnTheScreen();
  });

  it('says why spent credits cannot be undone', async () => {
    await openDetail({
      transactions: [buildTransaction(maya, { amount: 20 }), buildRedemption(maya, movie)],
    });

    await pressButton('Helped Grandma');

    expect(
      await screen.findByText("Those stars are already spent, so this can't be undone."),
    ).toBeOnTheScreen();
  });
});

it.each([/^Pause tasks/, /^Correct balance/])('goes back to More options from %s', async (optionName) => {
  const { user } = await openDetail();
  await pressButton('More options');
  await pressButton(optionName);
  const sheet = within(screen.UNSAFE_getByType(Modal));

  await user.press(sheet.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading', { name: 'More options' })).toBeOnTheScreen();
});
