import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';

it('opens on the Dashboard for a signed-in parent', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

it('shows the screen of the pressed tab', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Rewards' }));

  expect(await screen.findByRole('heading', { name: 'Rewards' })).toBeOnTheScreen();
});
