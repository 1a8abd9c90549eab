import { screen } from '@testing-library/react-native';
import {
  buildChild,
  buildCompletion,
  buildOpeningBalance,
  buildRedemption,
  buildReward,
  buildTask,
  TODAY,
} from '../../../testing/builders';
import { renderApp } from '../../../testing/renderApp';
import { pressButton } from '../../../testing/userActions';

const maya = buildChild();
const reading = buildTask({ childIds: [maya.id] });
const dishes = buildTask({ title: 'Dishes', childIds: [maya.id] });
const movie = buildReward();

describe('header', () => {
  it.each([
    ['09:00', 'Good morning'],
    ['12:00', 'Good afternoon'],
    ['18:00', 'Good evening'],
  ])('greets at %s with "%s"', async (time, expected) => {
    await renderApp({ now: `${TODAY}T${time}:00.000Z` });

    expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('shows the date and the sync state', async () => {
    await renderApp();

    expect(await screen.findByText('Wednesday 6 January · Synced')).toBeOnTheScreen();
  });

  it('does not say synced while offline', async () => {
    const { setConnected } = await renderApp();
    await screen.findByText(/Synced/);

    setConnected(false);

    expect(await screen.findByText('Wednesday 6 January')).toBeOnTheScreen();
  });
});

describe('child cards', () => {
  it('asks a new family for its first child', async () => {
    await renderApp();

    expect(await screen.findByText('Add your first child')).toBeOnTheScreen();
  });

  it('offers to restore when every child is archived', async () => {
    await renderApp({ children: [buildChild({ archived: true })] });

    await pressButton('Restore an archived child');

    expect(await screen.findByRole('button', { name: 'Restore Maya' })).toBeOnTheScreen();
  });

  it.each([
    { transactions: [buildOpeningBalance(maya, 1)], expected: 'Maya, 1 star, 0 of 2 done today' },
    {
      transactions: [buildCompletion(maya, reading, { status: 'pending' })],
      expected: 'Maya, 0 stars, 1 of 2 done today, 1 pending',
    },
    {
      transactions: [buildCompletion(maya, reading), buildCompletion(maya, dishes)],
      expected: 'Maya, 10 stars, 2 of 2 done today, All done',
    },
  ])('summarises the day as $expected', async ({ transactions, expected }) => {
    await renderApp({ children: [maya], tasks: [reading, dishes], transactions });

    expect(await screen.findByRole('button', { name: expected })).toBeOnTheScreen();
  });

  it('says when nothing is due', async () => {
    await renderApp({ children: [maya] });

    expect(await screen.findByText('Nothing due today')).toBeOnTheScreen();
  });

  it('says until when a child is paused', async () => {
    await renderApp({ children: [buildChild({ pauses: [{ startDate: TODAY, endDate: '2027-01-08' }] })] });

    expect(await screen.findByText('Paused until Fri 8 Jan')).toBeOnTheScreen();
  });
});

describe('approvals card', () => {
  it('counts the waiting tasks and rewards', async () => {
    const transactions = [
      buildCompletion(maya, reading, { status: 'pending' }),
      buildCompletion(maya, dishes, { status: 'pending' }),
      buildRedemption(maya, movie, { status: 'pending' }),
    ];

    await renderApp({ children: [maya], transactions });

    expect(
      await screen.findByRole('button', { name: 'Review: 3 waiting for you, 2 tasks and 1 reward' }),
    ).toBeOnTheScreen();
  });

  it('counts more rewards to give than Approvals lists', async () => {
    const transactions = Array.from({ length: 101 }, () => buildRedemption(maya, movie));

    await renderApp({ children: [maya], transactions });

    expect(await screen.findByText('101 rewards to give')).toBeOnTheScreen();
  });

  it('leads to a reward that only needs giving', async () => {
    await renderApp({ children: [maya], transactions: [buildRedemption(maya, movie)] });

    await pressButton('1 reward to give');

    expect(await screen.findByRole('heading', { name: 'To give' })).toBeOnTheScreen();
  });
});

describe('hand-over offer', () => {
  it("opens the child's own screen in a family that has earned nothing", async () => {
    await renderApp({ children: [maya], tasks: [reading] });

    await pressButton(/^Let Maya have a go/);

    expect(await screen.findByRole('heading', { name: /^Hi, Maya/ })).toBeOnTheScreen();
  });

  it('is hidden after the first completion', async () => {
    await renderApp({ children: [maya], tasks: [reading], transactions: [buildCompletion(maya, reading)] });

    await screen.findByRole('button', { name: /^Maya, 5 stars/ });

    expect(screen.queryByText('Let Maya have a go')).not.toBeOnTheScreen();
  });
});

describe('Kiosk button', () => {
  it('starts kiosk after an explanation the first time', async () => {
    await renderApp({ children: [maya] });

    await pressButton('Kiosk');
    await pressButton('Start kiosk');

    expect(await screen.findByText("Who's here?")).toBeOnTheScreen();
  });

  it('starts kiosk in one tap once it is enabled', async () => {
    await renderApp({ children: [maya], family: { kioskEnabled: true } });

    await pressButton('Kiosk');

    expect(await screen.findByText("Who's here?")).toBeOnTheScreen();
  });

  it('asks for a child when the family has none', async () => {
    await renderApp({ family: { kioskEnabled: true } });

    await pressButton('Kiosk');

    expect(screen.getByRole('heading', { name: 'Add a child first' })).toBeOnTheScreen();
  });
});
