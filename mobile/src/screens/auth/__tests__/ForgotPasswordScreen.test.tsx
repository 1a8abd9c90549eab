import { screen } from '@testing-library/react-native';
import { buildProblem } from '../../../testing/mockApi';
import { renderApp } from '../../../testing/renderApp';
import { fillFields, pressButton } from '../../../testing/userActions';

async function submitRecovery(): Promise<void> {
  await pressButton('Forgot password?');
  await fillFields({ 'Recovery code': 'abcde fghjk mnpqr stuvw', 'New password': 'battery staple' });
  await pressButton('Set new password');
}

it('takes over the email typed on the sign-in screen', async () => {
  await renderApp({ session: 'none' });
  await fillFields({ Email: 'sam@example.com' });

  await pressButton('Forgot password?');

  await screen.findByLabelText('Recovery code');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

it('signs in when the recovery code is right', async () => {
  const { api, parent } = await renderApp({ session: 'expired' });
  api.handleRoute('POST /auth/recover', () => ({ status: 200, data: { token: 'new-token', parent } }));

  await submitRecovery();

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

it('reports a wrong recovery code', async () => {
  const { api } = await renderApp({ session: 'expired' });
  api.handleRoute('POST /auth/recover', () => buildProblem(401, 'invalid_recovery_code'));

  await submitRecovery();

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong email or recovery code');
});
