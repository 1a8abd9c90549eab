import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildChild, buildOpeningBalance, buildReward, buildTask } from '../../../testing/builders';
import { findPickerHeading, renderKiosk, unlockProfile } from '../../../testing/renderKiosk';
import { pressButton } from '../../../testing/userActions';

const maya = buildChild({ earnedBadgeIds: ['first-task'] });

async function openProfile() {
  const app = await renderKiosk({
    children: [maya],
    tasks: [buildTask({ childIds: [maya.id] }), buildTask({ title: 'Dishes', childIds: [maya.id] })],
    rewards: [buildReward()],
    transactions: [buildOpeningBalance(maya, 50)],
  });
  await unlockProfile('Maya');
  return app;
}

async function openRewardSheet() {
  const app = await openProfile();
  await app.user.press(screen.getByRole('tab', { name: 'Store' }));
  await pressButton(/^Movie pick/);
  await screen.findByRole('button', { name: 'Yes, get it!' });
  return app;
}

it('warns for the last 20 seconds of the idle timeout', async () => {
  const { services } = await openProfile();

  services.clock.advanceTime(100_000);

  expect(await screen.findByText('This screen locks in 20 seconds.')).toBeOnTheScreen();
});

it('returns to the picker after two idle minutes', async () => {
  const { services } = await openProfile();

  services.clock.advanceTime(120_000);

  expect(await findPickerHeading()).toBeOnTheScreen();
});

it('keeps the profile open when the child answers the warning', async () => {
  const { services } = await openProfile();
  services.clock.advanceTime(110_000);

  await pressButton("I'm still here");
  services.clock.advanceTime(60_000);

  expect(await screen.findByRole('heading', { name: /^Hi, Maya/ })).toBeOnTheScreen();
});

it('counts a touch inside a sheet as activity', async () => {
  const { services } = await openRewardSheet();
  services.clock.advanceTime(90_000);

  fireEvent(screen.getByRole('button', { name: 'Yes, get it!' }), 'touchStart');
  services.clock.advanceTime(105_000);

  expect(await screen.findAllByText('This screen locks in 15 seconds.')).not.toHaveLength(0);
});

it('shows the warning above an open sheet', async () => {
  const { services } = await openRewardSheet();
  const sheet = within(screen.UNSAFE_getByType(Modal));

  services.clock.advanceTime(100_000);

  expect(await sheet.findByText('Still there, Maya?', { includeHiddenElements: true })).toBeOnTheScreen();
});

it("discards the child's Undo on Switch", async () => {
  await openProfile();
  await pressButton(/^Reading time/);
  await screen.findByRole('button', { name: 'Undo' });

  await pressButton('Switch');

  expect(screen.queryByText('Undo', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it.each(['archived', 'deleted'])('returns to the picker when the child is %s elsewhere', async (field) => {
  const { api } = await openProfile();

  api.sendRecords({ children: [{ ...maya, [field]: true }] });

  expect(await findPickerHeading()).toBeOnTheScreen();
});
