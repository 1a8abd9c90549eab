import { screen, waitFor } from '@testing-library/react-native';
import type { Parent } from '../../../domain/entities';
import { buildChild, buildParent } from '../../../testing/builders';
import { buildProblem } from '../../../testing/mockApi';
import { renderApp } from '../../../testing/renderApp';
import { fillFields, pressButton } from '../../../testing/userActions';

const waitForDashboard = () => screen.findByText('Maya');
const queryOffer = () => screen.queryByRole('heading', { name: 'Save a recovery code' });

/** By default the account is exactly one day old and has no code. */
async function renderDashboard(parent: Partial<Parent> = {}) {
  const app = await renderApp({
    now: '2027-01-06T09:00:00.000Z',
    parent: { createdAt: '2027-01-05T09:00:00.000Z', hasRecoveryCode: false, ...parent },
    children: [buildChild({ name: 'Maya' })],
  });
  await waitForDashboard();
  return app;
}

it('leads to the Recovery code screen', async () => {
  await renderDashboard();

  await pressButton('Get my code');

  expect(await screen.findByRole('heading', { name: 'Recovery code' })).toBeOnTheScreen();
});

it("is not shown on the account's first day", async () => {
  await renderDashboard({ createdAt: '2027-01-05T09:01:00.000Z' });

  expect(queryOffer()).not.toBeOnTheScreen();
});

it('is not shown to a parent who has a code', async () => {
  await renderDashboard({ hasRecoveryCode: true });

  expect(queryOffer()).not.toBeOnTheScreen();
});

it('disappears when another device has created a code', async () => {
  const { api, parent, restartApp } = await renderDashboard();
  api.handleRoute('GET /account', () => ({
    status: 200,
    data: { parent: { ...parent, hasRecoveryCode: true } },
  }));

  await restartApp();

  await waitForDashboard();
  await waitFor(() => expect(queryOffer()).not.toBeOnTheScreen());
});

it('stays dismissed after a restart', async () => {
  const { restartApp } = await renderDashboard();

  await pressButton('No thanks');
  await restartApp();

  await waitForDashboard();
  expect(queryOffer()).not.toBeOnTheScreen();
});

describe('after it was dismissed in an earlier session', () => {
  async function dismissAndEndSession() {
    const app = await renderDashboard();
    await pressButton('No thanks');
    app.api.sendPullResponse(buildProblem(401, 'unauthenticated'));
    return app;
  }

  it('is shown to the next account', async () => {
    const { api, family } = await dismissAndEndSession();
    const parent = buildParent({ familyId: family.id, hasRecoveryCode: false });
    api.handleRoute('POST /auth/signin', () => ({ status: 200, data: { parent, token: 'new-token' } }));

    await fillFields({ Email: 'jo@example.com', Password: 'correct horse' });
    await pressButton('Sign in');

    await waitForDashboard();
    expect(queryOffer()).toBeOnTheScreen();
  });

  it('is shown once a code has been used', async () => {
    const { api, parent } = await dismissAndEndSession();
    api.handleRoute('POST /auth/recover', () => ({ status: 200, data: { parent, token: 'new-token' } }));

    await pressButton('Forgot password?');
    await fillFields({ 'Recovery code': 'ABCDE-FGHJK-MNPQR-23456', 'New password': 'correct horse' });
    await pressButton('Set new password');

    await waitForDashboard();
    expect(queryOffer()).toBeOnTheScreen();
  });
});
