import { screen } from '@testing-library/react-native';
import { rewardRepository } from '../../../database/records';
import type { Reward } from '../../../domain/entities';
import { buildChild, buildRedemption, buildReward } from '../../../testing/builders';
import { saveEditor } from '../../../testing/recordScreens';
import { renderTab } from '../../../testing/renderTab';
import {
  fillFields,
  pressButton,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
} from '../../../testing/userActions';

const maya = buildChild({ name: 'Maya' });
const leo = buildChild({ name: 'Leo' });

async function openReward(fields: Partial<Reward> = {}) {
  const { readDatabase } = await renderTab('Rewards', {
    children: [maya, leo],
    rewards: [buildReward(fields)],
  });
  await pressButton(/^Movie pick/);

  async function saveReward() {
    await saveEditor();
    return (await readDatabase(rewardRepository.list))[0];
  }
  return { saveReward };
}

it('saves the highest cost', async () => {
  const { saveReward } = await openReward();

  await fillFields({ Cost: '10,000' });

  expect(await saveReward()).toMatchObject({ cost: 10_000 });
});

it.each([
  { label: 'Title', text: '', expected: 'Give the reward a title' },
  { label: 'Cost', text: '10001', expected: 'Enter a whole number from 1 to 10,000' },
  { label: 'Each week', text: '0', expected: 'Enter a whole number from 1 to 1,000' },
])('refuses "$text" for $label', async ({ label, text, expected }) => {
  await openReward({ weeklyStock: 2 });
  await fillFields({ [label]: text });

  await pressButton('Save reward');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('saves a weekly stock for each child', async () => {
  const { saveReward } = await openReward();

  await toggleSwitch('Weekly stock');
  await pressButton('Increase Each week');
  await selectOption('For each child');

  expect(await saveReward()).toMatchObject({ weeklyStock: 2, stockPerChild: true });
});

it('removes the weekly stock', async () => {
  const { saveReward } = await openReward({ weeklyStock: 2 });

  await toggleSwitch('Weekly stock');

  expect(await saveReward()).toMatchObject({ weeklyStock: null });
});

it('saves that a reward needs approval', async () => {
  const { saveReward } = await openReward();

  await toggleSwitch('Needs my approval');

  expect(await saveReward()).toMatchObject({ needsApproval: true });
});

it('limits a reward to a chosen child', async () => {
  const { saveReward } = await openReward();

  await toggleCheckbox('Leo');

  expect(await saveReward()).toMatchObject({ childIds: [leo.id] });
});

it('opens a reward to everyone again', async () => {
  const { saveReward } = await openReward({ childIds: [leo.id] });

  await toggleCheckbox('Everyone');

  expect(await saveReward()).toMatchObject({ childIds: [] });
});

it('deactivates a reward with history', async () => {
  const reward = buildReward();
  await renderTab('Rewards', {
    children: [maya],
    rewards: [reward],
    transactions: [buildRedemption(maya, reward)],
  });
  await pressButton(/^Movie pick/);

  await pressButton('Remove');
  await pressButton('Deactivate reward');

  expect(await screen.findByRole('button', { name: /^Inactive rewards/ })).toBeOnTheScreen();
});
