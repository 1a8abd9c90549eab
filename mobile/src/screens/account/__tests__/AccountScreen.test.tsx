import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../testing/builders';
import { buildProblem } from '../../../testing/mockApi';
import type { AppOptions } from '../../../testing/renderApp';
import { renderTab } from '../../../testing/renderTab';
import { fillFields, pressButton } from '../../../testing/userActions';

async function renderAccount(options?: AppOptions) {
  const app = await renderTab('Settings', options);
  await pressButton('Account');
  return app;
}

it('changes the display name', async () => {
  const { api, parent } = await renderAccount();
  api.handleRoute('PATCH /account', (body) => ({
    status: 200,
    data: { parent: { ...parent, ...(body as object) } },
  }));

  await pressButton('Your name');
  await fillFields({ Name: 'Mum' });
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Mum' })).toBeOnTheScreen();
});

describe('changing the password', () => {
  async function submitPasswordChange(): Promise<void> {
    await pressButton('Change password');
    await fillFields({ 'Current password': 'correct horse', 'New password': 'battery staple' });
    await pressButton('Save');
  }

  it('confirms the change', async () => {
    const { api } = await renderAccount();
    api.handleRoute('POST /account/password', () => ({ status: 204 }));

    await submitPasswordChange();

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('reports a wrong current password', async () => {
    const { api } = await renderAccount();
    api.handleRoute('POST /account/password', () => buildProblem(403, 'wrong_password'));

    await submitPasswordChange();

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password');
  });
});

describe('the recovery code', () => {
  const recoveryCode = 'ABCDE-FGHJK-MNPQR-STUVW';

  async function requestCode(): Promise<void> {
    await pressButton('Recovery code');
    await fillFields({ 'Your password': 'correct horse' });
    await pressButton('Create code');
  }

  it('can be copied', async () => {
    const { api, services } = await renderAccount();
    api.handleRoute('POST /account/recovery-code', () => ({ status: 201, data: { recoveryCode } }));

    await requestCode();
    await pressButton('Copy code');

    expect(services.copyText).toHaveBeenCalledWith(recoveryCode);
  });

  it('is shown only once', async () => {
    const { api } = await renderAccount({ parent: { hasRecoveryCode: false } });
    api.handleRoute('POST /account/recovery-code', () => ({ status: 201, data: { recoveryCode } }));
    await requestCode();

    await pressButton("I've saved it");
    await pressButton('Recovery code');

    await screen.findByText('A new code replaces the one you have now.');
    expect(screen.queryByText(/ABCDE/)).not.toBeOnTheScreen();
  });

  it('needs the right password', async () => {
    const { api } = await renderAccount();
    api.handleRoute('POST /account/recovery-code', () => buildProblem(403, 'wrong_password'));

    await requestCode();

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password');
  });
});

describe('deleting the account', () => {
  it('ends at the sign-in screen with a confirmation', async () => {
    const { api } = await renderAccount({ members: [buildMember()] });
    api.handleRoute('POST /account/delete', () => ({ status: 204 }));

    await pressButton('Delete account');
    await fillFields({ 'Your password': 'correct horse' });
    await pressButton('Delete my account');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  it('starts with the family for its only parent', async () => {
    await renderAccount({ family: { name: 'The Lees' } });

    await pressButton('Delete account');

    expect(await screen.findByRole('heading', { name: 'Delete The Lees?' })).toBeOnTheScreen();
  });
});
