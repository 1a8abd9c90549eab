import { screen } from '@testing-library/react-native';
import { buildChild, buildCompletion, buildTask, TODAY } from '../../../testing/builders';
import { renderKiosk, unlockProfile } from '../../../testing/renderKiosk';
import { pressButton } from '../../../testing/userActions';

const maya = buildChild();
const reading = buildTask({ childIds: [maya.id] });
const dishes = buildTask({ title: 'Dishes', childIds: [maya.id] });

it.each([
  {
    expected: '1 to do',
    options: { tasks: [reading, dishes], transactions: [buildCompletion(maya, reading)] },
  },
  { expected: 'All done', options: { tasks: [reading], transactions: [buildCompletion(maya, reading)] } },
  { expected: 'Free day', options: {} },
  {
    expected: 'Paused',
    options: { children: [{ ...maya, pauses: [{ startDate: TODAY, endDate: TODAY }] }] },
  },
])('labels a profile "$expected"', async ({ expected, options }) => {
  await renderKiosk({ children: [maya], ...options });

  expect(await screen.findByRole('button', { name: `Maya, ${expected}` })).toBeOnTheScreen();
});

it('updates the count after a visit', async () => {
  await renderKiosk({ children: [{ ...maya, earnedBadgeIds: ['first-task'] }], tasks: [reading, dishes] });
  await unlockProfile('Maya');
  await pressButton(/^Reading time/);

  await pressButton('Switch');

  expect(await screen.findByRole('button', { name: 'Maya, 1 to do' })).toBeOnTheScreen();
});

it('omits an archived child', async () => {
  await renderKiosk({ children: [maya, buildChild({ name: 'Leo', archived: true })] });
  await screen.findByRole('button', { name: 'Maya, Free day' });

  expect(screen.queryByText('Leo')).not.toBeOnTheScreen();
});

it('says what to do when the family has no children', async () => {
  await renderKiosk();

  expect(await screen.findByText('Ask a parent to add your profile.')).toBeOnTheScreen();
});

it('shows the offline banner', async () => {
  const { setConnected } = await renderKiosk({ children: [maya] });

  setConnected(false);

  expect(await screen.findByText('Offline — changes saved')).toBeOnTheScreen();
});
