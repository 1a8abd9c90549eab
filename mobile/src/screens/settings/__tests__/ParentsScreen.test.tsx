import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../testing/builders';
import { renderTab } from '../../../testing/renderTab';
import { pressButton } from '../../../testing/userActions';

const coparent = buildMember({ displayName: 'Jo' });

it('shows the email of a parent who has no name', async () => {
  await renderTab('Settings', { members: [buildMember({ displayName: '', email: 'sam@example.com' })] });

  await pressButton('Parents');

  expect(await screen.findByText('sam@example.com')).toBeOnTheScreen();
});

it('removes another parent', async () => {
  const { api, family } = await renderTab('Settings', { members: [coparent] });
  api.handleRoute(`DELETE /families/${family.id}/members/${coparent.uid}`, () => ({ status: 204 }));

  await pressButton('Parents');
  await pressButton('Remove Jo');
  await pressButton('Remove parent');

  expect(await screen.findByText('Jo was removed')).toBeOnTheScreen();
});

it('returns to Family setup after leaving', async () => {
  const { api, family, parent } = await renderTab('Settings', { members: [coparent] });
  api.handleRoute(`DELETE /families/${family.id}/members/${parent.uid}`, () => ({ status: 204 }));

  await pressButton('Parents');
  await pressButton('Leave family');
  await pressButton('Yes, leave');

  expect(await screen.findByRole('heading', { name: 'Set up your family' })).toBeOnTheScreen();
});

it('confirms that the parent has left', async () => {
  const { api, family, parent } = await renderTab('Settings', { members: [coparent] });
  api.handleRoute(`DELETE /families/${family.id}/members/${parent.uid}`, () => ({ status: 204 }));

  await pressButton('Parents');
  await pressButton('Leave family');
  await pressButton('Yes, leave');

  expect(await screen.findByText("You've left the family.")).toBeOnTheScreen();
});

it('warns before leaving that an unsynced change must sync first', async () => {
  const { user, setConnected } = await renderTab('Settings', {
    members: [coparent],
    family: { kioskEnabled: true },
  });
  setConnected(false);
  await user.press(screen.getByRole('switch', { name: 'Kiosk mode' }));

  await pressButton('Parents');
  await pressButton('Leave family');

  expect(await screen.findByText(/^1 change hasn't synced yet.*syncs first/)).toBeOnTheScreen();
});

it('tells the only parent why they cannot leave', async () => {
  await renderTab('Settings');

  await pressButton('Parents');

  expect(await screen.findByRole('button', { name: /once another parent has joined/ })).toBeDisabled();
});
