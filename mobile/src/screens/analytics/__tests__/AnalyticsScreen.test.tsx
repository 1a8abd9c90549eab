import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addDays } from '../../../domain/calendar';
import {
  buildChild,
  buildCompletion,
  buildRedemption,
  buildReward,
  buildTask,
  TODAY,
} from '../../../testing/builders';
import { failQueries } from '../../../testing/failQueries';
import { renderApp } from '../../../testing/renderApp';
import { pressButton, selectOption } from '../../../testing/userActions';

const CHART_WIDTH = 324;

const maya = buildChild();
const leo = buildChild({ name: 'Leo' });
const dishes = buildTask({ title: 'Dishes' });
const reading = buildTask();
const movie = buildReward({ cost: 4 });

const HISTORY = [
  buildCompletion(maya, dishes, { localDate: addDays(TODAY, -20) }),
  buildCompletion(maya, reading, { localDate: addDays(TODAY, -1) }),
  buildCompletion(maya, reading),
  buildCompletion(leo, dishes),
  buildRedemption(maya, movie),
];

async function openAnalytics(transactions = HISTORY) {
  const app = await renderApp({
    children: [maya, leo],
    tasks: [dishes, reading],
    rewards: [movie],
    transactions,
  });
  await app.user.press(screen.getByRole('tab', { name: 'Analytics' }));
  await screen.findByRole('heading', { name: /done$|^No activity yet$/ });
  return app;
}

/** A chart draws once it has a width, which Jest does not compute. */
async function measureChart(summary: RegExp) {
  const chart = await screen.findByRole('img', { name: summary });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  return within(chart);
}

async function tapLastColumn(): Promise<void> {
  const gesture = await waitFor(() => getByGestureTestId('chart-tap'));
  act(() => fireGestureHandler(gesture, [{ x: CHART_WIDTH - 1 }]));
}

it('says "No activity yet" without approved transactions', async () => {
  await openAnalytics([buildCompletion(maya, reading, { status: 'pending' })]);

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});

it('draws one point for each of the last seven days', async () => {
  await openAnalytics();

  const chart = await measureChart(/^Line chart: 3 tasks done in 7 days/);

  expect(chart.getAllByTestId('chart-point')).toHaveLength(7);
});

it('ranks the most completed task first', async () => {
  await openAnalytics();

  const [firstItem] = within(screen.getByLabelText('Top tasks')).getAllByRole('listitem');

  expect(firstItem).toHaveAccessibleName('Reading time, 2 times');
});

it('includes older days in a longer range', async () => {
  await openAnalytics();

  await selectOption('30 days');

  expect(await screen.findByRole('heading', { name: '4 tasks done' })).toBeOnTheScreen();
});

it('draws one bar per week at 90 days', async () => {
  await openAnalytics();
  await selectOption('90 days');

  const chart = await measureChart(/^Bar chart.* in 90 days/);

  expect(chart.getAllByTestId('chart-bar')).toHaveLength(14);
});

it('filters by child', async () => {
  await openAnalytics();

  await pressButton('Filter by child: Everyone');
  await selectOption('Leo');

  expect(await screen.findByRole('heading', { name: '1 task done' })).toBeOnTheScreen();
});

it.each([
  { summary: /^Line chart/, expected: '2 tasks done' },
  { summary: /^Bar chart/, expected: 'Earned 10' },
])('shows the day and "$expected" for a touched column', async ({ summary, expected }) => {
  await openAnalytics();
  const chart = await measureChart(summary);

  await tapLastColumn();

  expect(chart.getByText('Wed 6 Jan')).toBeOnTheScreen();
  expect(chart.getByText(expected)).toBeOnTheScreen();
});

it('hides the figures on a second tap', async () => {
  await openAnalytics();
  const chart = await measureChart(/^Line chart/);
  await tapLastColumn();
  const tooltipTitle = chart.getByText('Wed 6 Jan');

  await tapLastColumn();

  expect(tooltipTitle).not.toBeOnTheScreen();
});

it('moves the range at midnight', async () => {
  const { services } = await openAnalytics();

  services.clock.setTime('2027-01-07T00:00:00.000Z');

  expect(await screen.findByText('1 to 7 January')).toBeOnTheScreen();
});

it('reads a change made behind another tab only when it is focused again', async () => {
  const { user, api } = await openAnalytics();
  await user.press(screen.getByRole('tab', { name: 'Dashboard' }));
  api.sendRecords({ transactions: [buildCompletion(leo, reading)] });
  await screen.findByRole('button', { name: /^Leo, 10 stars/ });
  expect(screen.getByText('3 tasks done', { includeHiddenElements: true })).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Analytics' }));

  expect(await screen.findByRole('heading', { name: '4 tasks done' })).toBeOnTheScreen();
});

describe('when the ledger cannot be read', () => {
  async function openFailedAnalytics() {
    const { services, user } = await renderApp({
      children: [maya],
      tasks: [reading],
      transactions: [buildCompletion(maya, reading)],
    });
    const restoreQueries = await failQueries(services, 'daily_totals');
    await user.press(screen.getByRole('tab', { name: 'Analytics' }));
    return { restoreQueries };
  }

  it('says that it did not load', async () => {
    await openFailedAnalytics();

    expect(await screen.findByRole('heading', { name: "That didn't load" })).toBeOnTheScreen();
  });

  it('shows the charts on a retry', async () => {
    const { restoreQueries } = await openFailedAnalytics();
    await screen.findByRole('button', { name: 'Try again' });
    restoreQueries();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: '1 task done' })).toBeOnTheScreen();
  });
});
