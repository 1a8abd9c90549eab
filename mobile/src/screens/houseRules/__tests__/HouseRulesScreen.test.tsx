import { screen } from '@testing-library/react-native';
import type { HouseRule } from '../../../domain/entities';
import { MAX_RECORD_COUNT } from '../../../domain/limits';
import { buildHouseRule } from '../../../testing/builders';
import { saveEditor } from '../../../testing/recordScreens';
import { renderTab } from '../../../testing/renderTab';
import { fillFields, pressButton } from '../../../testing/userActions';

async function renderHouseRules(houseRules: HouseRule[] = []) {
  await renderTab('Settings', { houseRules });
  await pressButton(/^House rules/);
}

it('moves a suggestion into the rules with one tap', async () => {
  await renderHouseRules();

  await pressButton('Add Shouting');

  expect(await screen.findByRole('button', { name: 'Shouting, takes away 2 stars' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Shouting' })).not.toBeOnTheScreen();
});

it('adds a rule', async () => {
  await renderHouseRules();

  await pressButton('New rule');
  await fillFields({ Title: 'Slamming doors' });
  await saveEditor();

  expect(await screen.findByRole('button', { name: 'Slamming doors, takes away 2 stars' })).toBeOnTheScreen();
});

it("changes a rule's amount", async () => {
  await renderHouseRules([buildHouseRule({ amount: 2 })]);

  await pressButton(/^Shouting/);
  await pressButton('Decrease Takes away');
  await saveEditor();

  expect(await screen.findByRole('button', { name: 'Shouting, takes away 1 star' })).toBeOnTheScreen();
});

it('deletes a rule', async () => {
  await renderHouseRules([buildHouseRule()]);

  await pressButton(/^Shouting/);
  await pressButton('Remove');
  await pressButton('Delete rule');

  expect(await screen.findByRole('heading', { name: 'No house rules yet' })).toBeOnTheScreen();
});

it('says that the limit is reached as soon as the editor opens', async () => {
  await renderHouseRules(Array.from({ length: MAX_RECORD_COUNT.houseRules }, () => buildHouseRule()));

  await pressButton('New rule');

  expect(screen.getByText(/^You've reached the limit of 100 house rules/)).toBeOnTheScreen();
});

it('refuses a rule beyond the limit and keeps the editor open', async () => {
  await renderHouseRules(Array.from({ length: MAX_RECORD_COUNT.houseRules }, () => buildHouseRule()));

  await pressButton('New rule');
  await fillFields({ Title: 'Slamming doors' });
  await pressButton('Save rule');

  expect(await screen.findByText('You can have up to 100 house rules. Remove one first.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Slamming doors');
});
