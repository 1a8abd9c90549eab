import { screen } from '@testing-library/react-native';
import { findFamily } from '../../../../database/records';
import { hashText } from '../../../../testing/builders';
import { buildProblem } from '../../../../testing/mockApi';
import { renderKiosk } from '../../../../testing/renderKiosk';
import { fillFields, pressButton } from '../../../../testing/userActions';

async function openForgottenPin() {
  const app = await renderKiosk();
  await pressButton('Parents');
  await pressButton('Forgot PIN?');
  return app;
}

async function submitPassword(): Promise<void> {
  await fillFields({ 'Account password': 'a long password' });
  await pressButton('Continue');
}

async function submitRecoveryCode(): Promise<void> {
  await pressButton('Use recovery code instead');
  await fillFields({ 'Recovery code': 'abcde-fghjk-mnpqr-stuvw', 'New password': 'a new password' });
  await pressButton('Continue');
}

async function openNewPinStep() {
  const app = await openForgottenPin();
  app.api.handleRoute('POST /auth/verify', () => ({ status: 204 }));
  await submitPassword();
  await screen.findByRole('heading', { name: 'Choose a new PIN' });
  return app;
}

it('switches autofill off for the password', async () => {
  await openForgottenPin();

  expect(await screen.findByLabelText('Account password')).toHaveProp('autoComplete', 'off');
});

it('rejects a wrong password', async () => {
  const { api } = await openForgottenPin();
  api.handleRoute('POST /auth/verify', () => buildProblem(401, 'invalid_credentials'));

  await submitPassword();

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

it('reports an unreachable server', async () => {
  await openForgottenPin();

  await submitPassword();

  expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
});

it('stores the new PIN and leaves kiosk', async () => {
  const { readDatabase } = await openNewPinStep();

  await fillFields({ 'New PIN': '97531', 'Repeat PIN': '97531' });
  await pressButton('Save PIN and unlock');
  await screen.findByText('Add your first child');

  const family = await readDatabase(findFamily);
  expect(family?.parentPinHash).toBe(hashText(`${String(family?.parentPinSalt)}97531`));
});

it('rejects two different entries of the new PIN', async () => {
  await openNewPinStep();

  await fillFields({ 'New PIN': '97531', 'Repeat PIN': '97532' });
  await pressButton('Save PIN and unlock');

  expect(await screen.findByText("The PINs don't match")).toBeOnTheScreen();
});

it('returns to the PIN pad when the verified step is idle for two minutes', async () => {
  const { services } = await openNewPinStep();

  services.clock.advanceTime(120_000);

  expect(await screen.findByRole('heading', { name: 'Parent PIN' })).toBeOnTheScreen();
});

it("sends the recovery code and the new password for the device's parent", async () => {
  const { api, parent } = await openForgottenPin();
  const handleRecovery = jest.fn(() => ({ status: 200, data: { parent, token: 'new-token' } }));
  api.handleRoute('POST /auth/recover', handleRecovery);

  await submitRecoveryCode();
  await screen.findByRole('heading', { name: 'Choose a new PIN' });

  const expected = {
    email: parent.email,
    recoveryCode: 'ABCDEFGHJKMNPQRSTUVW',
    newPassword: 'a new password',
  };
  expect(handleRecovery).toHaveBeenCalledWith(expected, expect.anything());
});

it('rejects a wrong recovery code', async () => {
  const { api } = await openForgottenPin();
  api.handleRoute('POST /auth/recover', () => buildProblem(401, 'invalid_recovery_code'));

  await submitRecoveryCode();

  expect(await screen.findByText('Wrong recovery code')).toBeOnTheScreen();
});

it('leaves kiosk when the recovered account no longer has a family', async () => {
  const { api, parent } = await openForgottenPin();
  const session = { parent: { ...parent, familyId: null, role: null }, token: 'new-token' };
  api.handleRoute('POST /auth/recover', () => ({ status: 200, data: session }));

  await submitRecoveryCode();

  expect(await screen.findByRole('button', { name: 'Create family' })).toBeOnTheScreen();
});
