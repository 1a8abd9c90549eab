import { screen, waitFor } from '@testing-library/react-native';
import { findFamily } from '../../../database/records';
import { buildParent } from '../../../testing/builders';
import { buildProblem } from '../../../testing/mockApi';
import { renderApp } from '../../../testing/renderApp';
import { fillFields, pressButton, selectOption } from '../../../testing/userActions';

const CREDENTIALS = { Email: 'alex@example.com', Password: 'correct horse' };
const NEW_SESSION = { token: 'new-token', parent: buildParent({ familyId: null }) };

async function submitSignIn(): Promise<void> {
  await fillFields(CREDENTIALS);
  await pressButton('Sign in');
}

async function submitSignUp(fields = CREDENTIALS): Promise<void> {
  await selectOption('Sign up');
  await fillFields(fields);
  await pressButton('Create account');
}

describe('signing in', () => {
  it('names each empty field', async () => {
    await renderApp({ session: 'none' });

    await pressButton('Sign in');

    expect(await screen.findByRole('alert', { name: 'Enter your email' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Enter your password' })).toBeOnTheScreen();
  });

  it('reports wrong credentials and keeps what was typed', async () => {
    const { api } = await renderApp({ session: 'none' });
    api.handleRoute('POST /auth/signin', () => buildProblem(401, 'invalid_credentials'));

    await submitSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong email or password');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.Password);
  });

  it('reports an unreachable server', async () => {
    const { setConnected } = await renderApp({ session: 'none' });
    setConnected(false);

    await submitSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent("Can't reach server, try again");
  });

  it('says how long to wait after too many attempts', async () => {
    const { api } = await renderApp({ session: 'none' });
    api.handleRoute('POST /auth/signin', () => ({
      ...buildProblem(429, 'rate_limited'),
      headers: { 'retry-after': '290' },
    }));

    await submitSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent('Too many tries. Try again in 5 minutes.');
  });

  it('succeeds on a second attempt with no edit in between', async () => {
    const { api } = await renderApp({ session: 'none' });
    await submitSignIn();
    await screen.findByRole('alert');
    api.handleRoute('POST /auth/signin', () => ({ status: 200, data: NEW_SESSION }));

    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Set up your family' })).toBeOnTheScreen();
  });

  it('submits on the return key of the password field', async () => {
    const { api, user } = await renderApp({ session: 'none' });
    api.handleRoute('POST /auth/signin', () => ({ status: 200, data: NEW_SESSION }));
    await fillFields({ Email: CREDENTIALS.Email });

    await user.type(screen.getByLabelText('Password'), 'secret', { submitEditing: true });

    expect(await screen.findByRole('heading', { name: 'Set up your family' })).toBeOnTheScreen();
  });
});

describe('after the session has ended', () => {
  it('says that changes are kept', async () => {
    await renderApp({ session: 'expired' });

    expect(screen.getByText(/Your changes are safe on this device/)).toBeOnTheScreen();
  });

  it('needs only the password to return to the Dashboard', async () => {
    const { api, parent } = await renderApp({ session: 'expired' });
    api.handleRoute('POST /auth/signin', () => ({ status: 200, data: { token: 'new-token', parent } }));

    await fillFields({ Password: CREDENTIALS.Password });
    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });
});

describe('signing up', () => {
  it('leads to Family setup', async () => {
    const { api } = await renderApp({ session: 'none' });
    api.handleRoute('POST /auth/signup', () => ({ status: 201, data: NEW_SESSION }));

    await submitSignUp();

    expect(await screen.findByRole('heading', { name: 'Set up your family' })).toBeOnTheScreen();
  });

  it('rejects a short password', async () => {
    await renderApp({ session: 'none' });

    await submitSignUp({ ...CREDENTIALS, Password: 'short' });

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters');
  });

  it('reports an email that has an account', async () => {
    const { api } = await renderApp({ session: 'none' });
    api.handleRoute('POST /auth/signup', () => buildProblem(409, 'email_taken'));
    api.handleRoute('POST /auth/signin', () => buildProblem(401, 'invalid_credentials'));

    await submitSignUp();

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
  });

  it('opens the privacy page', async () => {
    await renderApp({ session: 'none' });

    await selectOption('Sign up');
    await pressButton("Your family's privacy");

    expect(await screen.findByRole('heading', { name: 'What the server keeps' })).toBeOnTheScreen();
  });
});

it("erases the family's data when a parent whose session has ended signs out", async () => {
  const { readDatabase } = await renderApp({ session: 'expired' });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(() => expect(screen.queryByText(/^Please sign in again/)).not.toBeOnTheScreen());
  expect(await readDatabase(findFamily)).toBeUndefined();
});
