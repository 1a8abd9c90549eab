import { screen, waitFor } from '@testing-library/react-native';
import { rewardRepository } from '../../../database/records';
import type { Reward } from '../../../domain/entities';
import { buildChild, buildReward } from '../../../testing/builders';
import { moveRow, saveEditor } from '../../../testing/recordScreens';
import { renderTab } from '../../../testing/renderTab';
import { pressButton, selectOption } from '../../../testing/userActions';

const maya = buildChild({ name: 'Maya' });
const leo = buildChild({ name: 'Leo' });

function renderRewards(...rewardFields: Partial<Reward>[]) {
  return renderTab('Rewards', { children: [maya, leo], rewards: rewardFields.map(buildReward) });
}

it('says when there are no rewards', async () => {
  await renderRewards();

  expect(screen.getByRole('heading', { name: 'No rewards yet' })).toBeOnTheScreen();
});

it("describes a reward's stock and approval", async () => {
  await renderRewards({ weeklyStock: 2, stockPerChild: true, needsApproval: true });

  expect(screen.getByText('2 a week each · Approval')).toBeOnTheScreen();
});

it("hides a sibling's reward under a filter, but not one for everyone", async () => {
  await renderRewards({ title: 'Movie pick' }, { title: 'Sleepover', childIds: [maya.id] });

  await selectOption('Leo');

  expect(screen.getByText('Movie pick')).toBeOnTheScreen();
  expect(screen.queryByText('Sleepover')).not.toBeOnTheScreen();
});

it('adds a reward from a template', async () => {
  await renderRewards();

  await pressButton('From template');
  await pressButton(/^Movie pick/);
  await saveEditor();

  expect(await screen.findByRole('button', { name: /^Movie pick, 20 stars/ })).toBeOnTheScreen();
});

it('restores an inactive reward', async () => {
  await renderRewards({ active: false });

  await pressButton(/^Inactive rewards/);
  await pressButton('Restore Movie pick');

  expect(await screen.findByRole('button', { name: /^Movie pick, 20 stars/ })).toBeOnTheScreen();
});

it('moves a reward down', async () => {
  const { readDatabase } = await renderRewards({ title: 'A' }, { title: 'B' });

  moveRow(/^A,/, 'moveDown');

  await waitFor(async () => {
    expect(await readDatabase(rewardRepository.list)).toMatchObject([{ title: 'B' }, { title: 'A' }]);
  });
});
