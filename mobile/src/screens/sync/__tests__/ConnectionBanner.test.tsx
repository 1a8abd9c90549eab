import { screen, waitFor } from '@testing-library/react-native';
import { buildChild, buildTask } from '../../../testing/builders';
import { buildProblem } from '../../../testing/mockApi';
import { renderApp } from '../../../testing/renderApp';
import { completeTaskForChild } from '../../../testing/syncActions';
import { pressButton } from '../../../testing/userActions';

const OFFLINE_TEXT = 'Offline — changes saved';
const maya = buildChild();
const seed = { children: [maya], tasks: [buildTask({ childIds: [maya.id] })] };

describe('for a parent', () => {
  it.each(['Dashboard', 'Tasks', 'Rewards', 'Analytics', 'Settings'])(
    'shows on the %s tab with no network',
    async (name) => {
      const { user, setConnected } = await renderApp(seed);
      await user.press(screen.getByRole('tab', { name }));

      setConnected(false);

      expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();
    },
  );

  it('shows on a pushed screen', async () => {
    const { setConnected } = await renderApp(seed);
    await pressButton(/^Maya, /);
    await screen.findByRole('button', { name: 'Hand to Maya' });

    setConnected(false);

    expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('shows when the server is unavailable', async () => {
    const { api } = await renderApp(seed);

    api.sendPullResponse(buildProblem(503, 'unavailable'));

    expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('counts the changes that wait to sync', async () => {
    const { setConnected } = await renderApp(seed);
    setConnected(false);

    await completeTaskForChild('Maya', 'Reading time');

    expect(await screen.findByText('1 to sync')).toBeOnTheScreen();
  });

  it('disappears on reconnecting', async () => {
    const { setConnected } = await renderApp(seed);
    setConnected(false);
    await screen.findByText(OFFLINE_TEXT);

    setConnected(true);

    await waitFor(() => expect(screen.queryByText(OFFLINE_TEXT)).toBeNull());
  });

  it('leads to Sync status when a change has failed', async () => {
    const { api } = await renderApp(seed);
    api.refuseNextPush('not_found');
    await completeTaskForChild('Maya', 'Reading time');

    await pressButton(/1 change didn't sync/);

    expect(await screen.findByRole('heading', { name: 'Sync status' })).toBeOnTheScreen();
  });
});

describe.each([
  { screenName: 'Child home', childMode: { type: 'handOver', childId: maya.id } },
  { screenName: 'the profile picker', childMode: { type: 'kiosk' } },
] as const)('on $screenName', ({ childMode }) => {
  const options = { ...seed, childMode, family: { kioskEnabled: true } };

  it('shows with no network', async () => {
    const { setConnected } = await renderApp(options);

    setConnected(false);

    expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('asks for a parent after a 401', async () => {
    const { api } = await renderApp(options);

    api.sendPullResponse(buildProblem(401, 'unauthenticated'));

    expect(await screen.findByText('Ask a parent to sign in')).toBeOnTheScreen();
  });
});
