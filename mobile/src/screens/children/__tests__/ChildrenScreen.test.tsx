import { screen, waitFor } from '@testing-library/react-native';
import type { Child } from '../../../domain/entities';
import { buildChild, TODAY } from '../../../testing/builders';
import { renderTab } from '../../../testing/renderTab';
import { pressButton, selectOption } from '../../../testing/userActions';

const maya = buildChild();
const leo = buildChild({ name: 'Leo' });
const pauses = [{ startDate: TODAY, endDate: '2027-01-20' }];

async function openChildren(children: Child[]) {
  await renderTab('Settings', { children });
  await pressButton(/^Children/);
}

it('pauses everyone for a preset period', async () => {
  await openChildren([maya, leo]);

  await pressButton('Pause everyone');
  await selectOption('1 week');
  await pressButton('Pause until Tue 12 Jan');

  expect(await screen.findAllByText('Paused until Tue 12 Jan')).toHaveLength(2);
});

it('shows no pause for an archived child', async () => {
  await openChildren([maya, { ...leo, pauses, archived: true }]);

  expect(screen.queryByText(/^Paused until/)).not.toBeOnTheScreen();
});

it('pauses one child until a date in another month', async () => {
  await openChildren([maya, leo]);

  await pressButton('Pause Leo');
  await pressButton('Next month');
  await selectOption('Sunday 28 February');
  await pressButton('Pause until Sun 28 Feb');

  expect(await screen.findAllByText('Paused until Sun 28 Feb')).toHaveLength(1);
});

it('offers no past day as the end of a pause', async () => {
  await openChildren([maya]);

  await pressButton('Pause Maya');

  expect(screen.getByLabelText('Tuesday 5 January')).toBeDisabled();
});

it('resumes one child', async () => {
  await openChildren([{ ...maya, pauses }]);

  await pressButton('Resume Maya');

  expect(await screen.findByRole('button', { name: 'Pause Maya' })).toBeOnTheScreen();
});

it('resumes everyone', async () => {
  await openChildren([
    { ...maya, pauses },
    { ...leo, pauses },
  ]);

  await pressButton('Resume everyone');

  await waitFor(() => expect(screen.queryByText(/^Paused/)).not.toBeOnTheScreen());
});

it('restores an archived child', async () => {
  await openChildren([maya, { ...leo, archived: true }]);

  await pressButton('Restore Leo');

  expect(await screen.findByRole('button', { name: 'Pause Leo' })).toBeOnTheScreen();
});
