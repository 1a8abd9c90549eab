import { screen } from '@testing-library/react-native';
import { buildProblem } from '../../../testing/mockApi';
import { renderTab } from '../../../testing/renderTab';
import { fillFields, pressButton } from '../../../testing/userActions';

async function submitDeletion(): Promise<void> {
  await pressButton('Delete family');
  await fillFields({ 'Your password': 'correct horse' });
  await pressButton('Delete everything');
}

it('offers the export first', async () => {
  await renderTab('Settings');

  await pressButton('Delete family');

  // One row is that of the Settings screen, behind the sheet.
  expect(screen.getAllByRole('button', { name: 'Export history' })).toHaveLength(2);
});

it('returns to Family setup once the family is deleted', async () => {
  const { api, family } = await renderTab('Settings');
  api.handleRoute('POST /auth/verify', () => ({ status: 204 }));
  api.handleRoute(`DELETE /families/${family.id}`, () => ({ status: 204 }));

  await submitDeletion();

  expect(await screen.findByRole('heading', { name: 'Set up your family' })).toBeOnTheScreen();
});

it('confirms the deletion', async () => {
  const { api, family } = await renderTab('Settings');
  api.handleRoute('POST /auth/verify', () => ({ status: 204 }));
  api.handleRoute(`DELETE /families/${family.id}`, () => ({ status: 204 }));

  await submitDeletion();

  expect(await screen.findByText("Your family's data has been deleted.")).toBeOnTheScreen();
});

it('deletes nothing when the password is wrong', async () => {
  const { api, family } = await renderTab('Settings');
  const handleDeletion = jest.fn(() => ({ status: 204 }));
  api.handleRoute('POST /auth/verify', () => buildProblem(401, 'invalid_credentials'));
  api.handleRoute(`DELETE /families/${family.id}`, handleDeletion);

  await submitDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password');
  expect(handleDeletion).not.toHaveBeenCalled();
});
