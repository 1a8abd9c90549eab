import { screen } from '@testing-library/react-native';
import { renderTab } from '../../../testing/renderTab';
import { pressButton } from '../../../testing/userActions';

async function replaceInviteCode(): Promise<void> {
  await pressButton('Invite code');
  await pressButton('Get a new code');
  await pressButton('Replace code');
}

it('copies the code', async () => {
  const { services } = await renderTab('Settings', { family: { inviteCode: 'ABCD2345' } });

  await pressButton('Invite code');
  await pressButton('Copy code');

  await screen.findByText('Invite code copied');
  expect(services.copyText).toHaveBeenCalledWith('ABCD-2345');
});

it('says so when copying fails', async () => {
  const { services } = await renderTab('Settings');
  services.copyText.mockRejectedValue(new Error('the clipboard is unavailable'));

  await pressButton('Invite code');
  await pressButton('Copy code');

  expect(await screen.findByText(/couldn't be copied/)).toBeOnTheScreen();
});

it('shows the new code after replacing it', async () => {
  const { api, family } = await renderTab('Settings');
  const updatedFamily = { ...family, inviteCode: 'WXYZ6789' };
  api.handleRoute(`POST /families/${family.id}/invite/regenerate`, () => {
    api.sendRecords({ family: updatedFamily });
    return { status: 200, data: { family: updatedFamily } };
  });

  await replaceInviteCode();

  expect(await screen.findByLabelText('Invite code: W X Y Z 6 7 8 9')).toBeOnTheScreen();
});

it('cannot replace the code offline', async () => {
  const { setConnected } = await renderTab('Settings');
  setConnected(false);

  await replaceInviteCode();

  expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
});
