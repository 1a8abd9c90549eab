import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildChild,
  buildCompletion,
  buildHouseRule,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
  buildTransaction,
  TODAY,
} from '../../../testing/builders';
import { findButton, getButton, renderChildHome } from '../../../testing/renderChildHome';

const maya = buildChild({ earnedBadgeIds: ['first-task'] });
const childIds = [maya.id];
const reading = buildTask({ childIds });
const bed = buildTask({ childIds, title: 'Make your bed', timeOfDay: 'morning' });

describe('ChildTasksScreen', () => {
  it('shows lifetime earnings that spending does not lower', async () => {
    const reward = buildReward({ cost: 4 });
    const transactions = [buildCompletion(maya, reading), buildRedemption(maya, reward)];

    await renderChildHome(maya, { tasks: [reading], rewards: [reward], transactions });

    expect(getButton('Balance: 1 star')).toBeOnTheScreen();
    expect(screen.getByText('5 earned')).toBeOnTheScreen();
  });

  it("shows the day's progress", async () => {
    await renderChildHome(maya, { tasks: [reading, bed], transactions: [buildCompletion(maya, bed)] });

    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('groups tasks by time of day', async () => {
    await renderChildHome(maya, { tasks: [reading, bed] });

    const expected = ['Morning', 'Make your bed', 'Any time', 'Reading time'];
    const actual = screen
      .getAllByText(new RegExp(expected.join('|')))
      .map((text): unknown => text.props.children);
    expect(actual).toEqual(expected);
  });

  it('names the sibling who did a first-come task', async () => {
    const leo = buildChild({ name: 'Leo' });
    const task = buildTask({ childIds: [maya.id, leo.id], assignmentMode: 'exclusive' });

    await renderChildHome(maya, {
      children: [leo],
      tasks: [task],
      transactions: [buildCompletion(leo, task)],
    });

    expect(getButton('Reading time, 5 stars, done by Leo')).toBeDisabled();
  });

  it('mounts only some of 200 tiles', async () => {
    const tasks = Array.from({ length: 200 }, (_, index) => buildTask({ childIds, title: `Task ${index}` }));

    await renderChildHome(maya, { tasks });

    expect(screen.getAllByText(/^Task \d+$/).length).toBeLessThan(100);
  });

  it('says when every task is done', async () => {
    await renderChildHome(maya, { tasks: [reading], transactions: [buildCompletion(maya, reading)] });

    expect(screen.getByText('All done for today. Brilliant!')).toBeOnTheScreen();
  });

  it('says when there is nothing to do', async () => {
    await renderChildHome(maya);

    expect(screen.getByText('Nothing to do today')).toBeOnTheScreen();
  });

  it('tells a paused child when tasks return', async () => {
    const pauses = [{ startDate: TODAY, endDate: '2027-01-10' }];

    await renderChildHome({ ...maya, pauses }, { tasks: [reading] });

    expect(screen.getByText(/back on Monday 11 January/)).toBeOnTheScreen();
  });

  it('shows the offline banner', async () => {
    const { setConnected } = await renderChildHome(maya);

    setConnected(false);

    expect(await screen.findByText('Offline — changes saved')).toBeOnTheScreen();
  });

  it("opens the child's history, with the reason for a deduction", async () => {
    const deduction = buildTransaction(maya, { kind: 'deduct', title: 'Shouting', amount: -2 });
    const { user } = await renderChildHome(maya, { transactions: [buildOpeningBalance(maya, 9), deduction] });

    await user.press(getButton('My history'));

    expect(await screen.findByText('Shouting')).toBeOnTheScreen();
  });

  it('opens the house rules with their amounts', async () => {
    const { user } = await renderChildHome(maya, { houseRules: [buildHouseRule({ amount: 2 })] });

    await user.press(getButton('House rules'));

    expect(await screen.findByLabelText('costs 2 stars')).toBeOnTheScreen();
  });

  it('reads a tile aloud in the pre-reader display', async () => {
    const { user, services } = await renderChildHome(
      { ...maya, displayMode: 'preReader' },
      { tasks: [reading] },
    );

    await user.press(getButton('Read aloud: Reading time'));

    expect(services.speakText).toHaveBeenCalledWith('Reading time, 5 stars, tap when done');
  });
});

describe('ChildTasksScreen on a phone', () => {
  const initialWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...initialWindow, width: 390, height: 844 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));

  function listTimesOfDay(): unknown[] {
    return screen.getAllByText(/^(Morning|Any time)$/).map((text): unknown => text.props.children);
  }

  it('lists last a time of day that was finished before the visit', async () => {
    await renderChildHome(maya, { tasks: [reading, bed], transactions: [buildCompletion(maya, bed)] });

    expect(listTimesOfDay()).toEqual(['Any time', 'Morning']);
  });

  it('does not move a time of day that is finished during the visit', async () => {
    const { user } = await renderChildHome(maya, { tasks: [reading, bed] });

    await user.press(getButton(/^Make your bed, /));
    await findButton('Make your bed, 5 stars, done today');

    expect(listTimesOfDay()).toEqual(['Morning', 'Any time']);
  });
});
