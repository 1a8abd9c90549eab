import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listHistory } from '../../../database/transactions';
import {
  buildChild,
  buildCompletion,
  buildHouseRule,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
  TODAY,
} from '../../../testing/builders';
import { renderApp, type AppOptions } from '../../../testing/renderApp';
import { fillFields, pressButton, selectOption } from '../../../testing/userActions';

const maya = buildChild();
const reading = buildTask({ childIds: [maya.id] });
const movie = buildReward();

async function openSheet(buttonName: string, options: AppOptions = {}) {
  const { api, readDatabase } = await renderApp({ children: [maya], ...options });
  await pressButton(buttonName);
  const readHistory = () =>
    readDatabase((executor) => listHistory(executor, { childId: maya.id, cursor: null, limit: 10 }));
  return { api, readHistory };
}

it('closes when another device archives the child', async () => {
  const { api } = await openSheet('Deduct from Maya');

  api.sendRecords({ children: [{ ...maya, archived: true }] });

  await waitFor(() => expect(screen.queryByText('Deduct stars')).not.toBeOnTheScreen());
});

describe('Complete task…', () => {
  const openTasks = (options?: AppOptions) =>
    openSheet('Complete task for Maya', { tasks: [reading], ...options });

  it('credits a task at once, even one that needs approval', async () => {
    await openTasks({ tasks: [{ ...reading, needsApproval: true }] });

    await pressButton('Reading time');

    expect(await screen.findByRole('button', { name: /^Maya, 5 stars/ })).toBeOnTheScreen();
  });

  it('closes after a completion', async () => {
    await openTasks();

    await pressButton('Reading time');

    await waitFor(() => expect(screen.queryByText('Complete a task')).not.toBeOnTheScreen());
  });

  it('undoes a completion from the snackbar', async () => {
    await openTasks();
    await pressButton('Reading time');
    await screen.findByRole('button', { name: /^Maya, 5 stars/ });

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^Maya, 0 stars/ })).toBeOnTheScreen();
  });

  it('writes one transaction for a double tap on an unlimited task', async () => {
    const { readHistory } = await openTasks({ tasks: [{ ...reading, frequency: 'unlimited' }] });
    const row = await screen.findByRole('button', { name: 'Reading time' });

    fireEvent.press(row);
    fireEvent.press(row);

    await screen.findByText('Maya earned 5 stars');
    expect(await readHistory()).toHaveLength(1);
  });

  it('records a completion on the seventh day before today', async () => {
    const { readHistory } = await openTasks();

    await selectOption('Earlier…');
    await selectOption('30 December 2026');
    await pressButton('Reading time');

    await screen.findByText('Maya earned 5 stars for 30 Dec 2026');
    expect(await readHistory()).toMatchObject([{ localDate: '2026-12-30' }]);
  });

  it('disables a task that is done today', async () => {
    await openTasks({ transactions: [buildCompletion(maya, reading)] });

    expect(await screen.findByRole('button', { name: 'Done today' })).toBeDisabled();
  });

  it('offers for yesterday a task that is done today', async () => {
    await openTasks({ transactions: [buildCompletion(maya, reading)] });

    await selectOption('Yesterday');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Reading time' })).toBeEnabled());
  });

  it('names the sibling who took a first-come task', async () => {
    const leo = buildChild({ name: 'Leo' });
    const task = buildTask({ assignmentMode: 'exclusive', childIds: [maya.id, leo.id] });

    await openTasks({ children: [maya, leo], tasks: [task], transactions: [buildCompletion(leo, task)] });

    expect(await screen.findByRole('button', { name: 'Leo did it' })).toBeDisabled();
  });

  it('opens the task editor from the empty state', async () => {
    await openTasks({ tasks: [] });

    await pressButton('Add a task');

    expect(await screen.findByRole('heading', { name: 'New task' })).toBeOnTheScreen();
  });

  it('lists the tasks again after resuming a paused child', async () => {
    await openTasks({
      children: [{ ...maya, pauses: [{ startDate: TODAY, endDate: TODAY }] }],
    });

    await pressButton('Resume now');

    expect(await screen.findByRole('button', { name: 'Reading time' })).toBeEnabled();
  });
});

describe('Redeem…', () => {
  const openRewards = (options: AppOptions) => openSheet('Redeem for Maya', { rewards: [movie], ...options });

  it('takes the cost from the balance', async () => {
    await openRewards({ transactions: [buildOpeningBalance(maya, 23)] });

    await pressButton('Movie pick');

    expect(await screen.findByRole('button', { name: /^Maya, 3 stars/ })).toBeOnTheScreen();
  });

  it('says how much an unaffordable reward still needs', async () => {
    await openRewards({ transactions: [buildOpeningBalance(maya, 19)] });

    expect(await screen.findByRole('button', { name: 'Needs 1 more star' })).toBeDisabled();
  });

  it('says when a reward that is out of stock returns', async () => {
    const reward = buildReward({ weeklyStock: 1 });

    await openRewards({
      rewards: [reward],
      transactions: [buildOpeningBalance(maya, 50), buildRedemption(maya, reward)],
    });

    expect(await screen.findByRole('button', { name: 'None left until Monday' })).toBeDisabled();
  });

  it('says what pending rewards leave to spend', async () => {
    await openRewards({
      transactions: [buildOpeningBalance(maya, 25), buildRedemption(maya, movie, { status: 'pending' })],
    });

    expect(await screen.findByText(/^5 stars left to spend/)).toBeOnTheScreen();
  });

  it('opens the reward editor from the empty state', async () => {
    await openRewards({ rewards: [] });

    await pressButton('Add a reward');

    expect(await screen.findByRole('heading', { name: 'New reward' })).toBeOnTheScreen();
  });
});

describe('Deduct…', () => {
  async function submitCustomDeduction(amount: string, reason: string) {
    const sheet = await openSheet('Deduct from Maya', { transactions: [buildOpeningBalance(maya, 50)] });
    await fillFields({ Amount: amount, Reason: reason });
    await pressButton('Deduct');
    return sheet;
  }

  it.each([
    [9, '2 stars were deducted from Maya'],
    [1, "Only 1 star was deducted, as that's all Maya had"],
    [0, 'Maya has no stars, so nothing was deducted'],
  ])('reports a house rule of 2 against a balance of %i as "%s"', async (balance, expected) => {
    await openSheet('Deduct from Maya', {
      houseRules: [buildHouseRule()],
      transactions: [buildOpeningBalance(maya, balance)],
    });

    await pressButton('Shouting');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('ignores spaces around a custom amount and reason', async () => {
    const { readHistory } = await submitCustomDeduction(' 12 ', '  Late home ');

    await screen.findByText('12 stars were deducted from Maya');
    expect((await readHistory())[0]).toMatchObject({ kind: 'deduct', title: 'Late home', amount: -12 });
  });

  it('offers a custom reason beside the house rules', async () => {
    await openSheet('Deduct from Maya', { houseRules: [buildHouseRule()] });

    await pressButton('Custom reason and amount');

    expect(screen.getByLabelText('Reason')).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    await submitCustomDeduction('3', '  ');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a reason');
  });

  it('refuses an amount above 1,000', async () => {
    await submitCustomDeduction('1001', 'Late home');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 1,000');
  });

  it('leads to the house rules', async () => {
    await openSheet('Deduct from Maya');

    await pressButton('No house rules yet');

    expect(await screen.findByRole('heading', { name: 'House rules' })).toBeOnTheScreen();
  });
});
