import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readBalance } from '../../../database/childState';
import {
  buildChild,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
} from '../../../testing/builders';
import type { AppOptions } from '../../../testing/renderApp';
import { findButton, getButton, queryButton, renderChildHome } from '../../../testing/renderChildHome';

const maya = buildChild({ earnedBadgeIds: ['first-reward'] });
const movie = buildReward({ title: 'Movie pick', cost: 20 });

async function renderStore(balance: number, options: AppOptions, child = maya) {
  const transactions = [buildOpeningBalance(child, balance), ...(options.transactions ?? [])];
  const app = await renderChildHome(child, { ...options, transactions });
  await app.user.press(screen.getByRole('tab', { name: 'Store' }));
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  return app;
}

describe('StoreScreen', () => {
  it('disables an unaffordable reward and says how much is missing', async () => {
    await renderStore(5, { rewards: [movie] });

    expect(getButton('Movie pick, 20 stars, need 15 more')).toBeDisabled();
  });

  it('disables a reward that is out of stock until Monday', async () => {
    const reward = { ...movie, weeklyStock: 1 };

    await renderStore(60, { rewards: [reward], transactions: [buildRedemption(maya, reward)] });

    expect(getButton('Movie pick, 20 stars, back on Monday')).toBeDisabled();
  });

  it('asks for confirmation, with what will be left', async () => {
    const { user } = await renderStore(25, { rewards: [movie] });

    await user.press(getButton(/^Movie pick, /));

    expect(screen.getByText("It costs 20 stars. You'll have 5 left.")).toBeOnTheScreen();
  });

  it('spends the cost on confirmation', async () => {
    const { user } = await renderStore(21, { rewards: [movie] });

    await user.press(getButton(/^Movie pick, /));
    await user.press(getButton('Yes, get it!'));

    expect(await screen.findByLabelText('1 star to spend')).toBeOnTheScreen();
  });

  it('redeems once for a double tap on the confirmation', async () => {
    const { user, readDatabase } = await renderStore(100, { rewards: [movie] });
    await user.press(getButton(/^Movie pick, /));

    fireEvent.press(getButton('Yes, get it!'));
    fireEvent.press(getButton('Yes, get it!'));

    await screen.findByText('Movie pick is yours. Enjoy!');
    const actual = await readDatabase((executor) => readBalance(executor, maya.id));
    expect(actual.current).toBe(80);
  });

  it('accepts three of five requests for 100 from a balance of 300', async () => {
    const { user } = await renderStore(300, { rewards: [{ ...movie, cost: 100, needsApproval: true }] });

    for (const expectedSpendable of [200, 100, 0]) {
      await user.press(getButton(/^Movie pick, /));
      await user.press(getButton('Yes, ask a parent'));
      await screen.findByLabelText(`${expectedSpendable} stars to spend`);
    }
    const tile = await findButton('Movie pick, 100 stars, 3 pending');
    await user.press(tile);
    await user.press(tile);

    expect(tile).toBeDisabled();
    expect(queryButton('Yes, ask a parent')).not.toBeOnTheScreen();
  });

  it('releases the reserved credits when a request is withdrawn', async () => {
    const transactions = [buildRedemption(maya, movie, { status: 'pending' })];
    const { user } = await renderStore(20, { rewards: [movie], transactions });

    await user.press(getButton('Withdraw Movie pick'));

    expect(await screen.findByLabelText('20 stars to spend')).toBeOnTheScreen();
  });

  it('explains in the sheet that a sibling took the last one meanwhile', async () => {
    const leo = buildChild({ name: 'Leo' });
    const reward = { ...movie, weeklyStock: 1 };
    const { user, api } = await renderStore(20, { children: [leo], rewards: [reward] });
    await user.press(getButton(/^Movie pick, /));
    api.sendRecords({ transactions: [buildRedemption(leo, reward)] });
    await screen.findByText('back on Monday', { includeHiddenElements: true });

    await user.press(getButton('Yes, get it!'));

    expect(await screen.findByText('This reward is back on Monday.')).toBeOnTheScreen();
  });

  it('enables a reward after the child earns the rest on the Tasks tab', async () => {
    const { user } = await renderStore(15, { rewards: [movie], tasks: [buildTask({ childIds: [maya.id] })] });
    await user.press(screen.getByRole('tab', { name: 'Tasks' }));
    await user.press(getButton(/^Reading time, /));
    await findButton('Balance: 20 stars');

    await user.press(screen.getByRole('tab', { name: 'Store' }));

    expect(await findButton('Movie pick, 20 stars, Get it!')).toBeEnabled();
  });

  it('says when there are no rewards', async () => {
    await renderStore(5, {});

    expect(screen.getByText('The Store is empty')).toBeOnTheScreen();
  });
});

describe('savings goal', () => {
  const savingChild = { ...maya, goalRewardId: movie.id };

  it('shows progress toward the chosen reward', async () => {
    const { user } = await renderStore(5, { rewards: [movie] });

    await user.press(getButton('Save up for something'));
    await user.press(screen.getByRole('radio', { name: 'Movie pick' }));

    expect(await findButton('Saving for Movie pick, 5 of 20 stars')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const { user } = await renderStore(5, { rewards: [movie] }, savingChild);

    await user.press(getButton(/^Saving for Movie pick, /));
    await user.press(getButton('Stop saving'));

    expect(await findButton('Save up for something')).toBeOnTheScreen();
  });

  it('ends when its reward is redeemed', async () => {
    const { user } = await renderStore(20, { rewards: [movie] }, savingChild);

    await user.press(getButton('Get it! Movie pick'));
    await user.press(getButton('Yes, get it!'));

    expect(await findButton('Save up for something')).toBeOnTheScreen();
  });

  it('says that its reward has been requested', async () => {
    const { user } = await renderStore(20, { rewards: [{ ...movie, needsApproval: true }] }, savingChild);

    await user.press(getButton('Get it! Movie pick'));
    await user.press(getButton('Yes, ask a parent'));

    expect(await findButton('You asked for Movie pick, 20 of 20 stars')).toBeOnTheScreen();
  });

  it('can be redeemed again after its request is withdrawn', async () => {
    const transactions = [buildRedemption(maya, movie, { status: 'pending' })];
    const { user } = await renderStore(20, { rewards: [movie], transactions }, savingChild);

    await user.press(getButton('Withdraw Movie pick'));

    expect(await findButton('Get it! Movie pick')).toBeOnTheScreen();
  });

  it('is hidden once its reward is inactive', async () => {
    await renderStore(5, { rewards: [{ ...movie, active: false }] }, savingChild);

    expect(queryButton(/^Saving for/)).not.toBeOnTheScreen();
  });
});
