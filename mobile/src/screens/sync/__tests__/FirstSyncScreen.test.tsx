import { screen, userEvent } from '@testing-library/react-native';
import { buildChild, buildFamily, buildParent, buildTransaction } from '../../../testing/builders';
import { buildPage, buildProblem } from '../../../testing/mockApi';
import { renderApp } from '../../../testing/renderApp';
import { signInAs } from '../../../testing/syncActions';
import { pressButton } from '../../../testing/userActions';

const family = buildFamily();
const parent = buildParent({ familyId: family.id });
const maya = buildChild();

async function renderFirstOfSeveralPages() {
  const { api } = await renderApp({ session: 'none' });
  const records = { family, children: [maya], transactions: [buildTransaction(maya)] };
  api.sendPullResponse(buildPage(records, { hasMore: true, remainingCount: 3 }));
  await signInAs(api, parent);
  return api;
}

async function renderWithUnavailableServer() {
  const { api } = await renderApp({ session: 'none' });
  api.handleRoute('GET /sync/pull', () => buildProblem(503, 'unavailable'));
  await signInAs(api, parent);
  await screen.findByRole('heading', { name: 'Waiting for a connection' });
  return api;
}

it('shows how much of the history has loaded', async () => {
  await renderFirstOfSeveralPages();

  expect(await screen.findByText('1 of 4 entries')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'History loaded' })).toHaveAccessibilityValue({ now: 25 });
});

it('opens the Dashboard after the last page', async () => {
  const api = await renderFirstOfSeveralPages();
  await screen.findByRole('heading', { name: 'Loading your family' });

  api.sendRecords({ transactions: [buildTransaction(maya)] });

  expect(await screen.findByRole('button', { name: /^Maya, 10 stars/ })).toBeOnTheScreen();
});

it('loads the family on Try again once the server is back', async () => {
  const api = await renderWithUnavailableServer();
  const retryButton = screen.getByRole('button', { name: 'Try again' });
  api.resetPullRoute();
  api.sendRecords({ family });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Add your first child')).toBeOnTheScreen();
});

it('can sign out while the server is unavailable', async () => {
  await renderWithUnavailableServer();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
