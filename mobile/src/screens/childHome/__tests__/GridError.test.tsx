import { screen } from '@testing-library/react-native';
import { buildChild, buildTask, CHILD_PIN } from '../../../testing/builders';
import { failQueries } from '../../../testing/failQueries';
import { pressDigits } from '../../../testing/pinPad';
import { renderKiosk } from '../../../testing/renderKiosk';
import { pressButton } from '../../../testing/userActions';

const maya = buildChild();

async function openFailedProfile() {
  const { services } = await renderKiosk({ children: [maya], tasks: [buildTask({ childIds: [maya.id] })] });
  await pressButton(/^Maya/);
  const restoreQueries = await failQueries(services, 'transactions');
  await pressDigits(CHILD_PIN);
  await screen.findByRole('heading', { name: "That didn't load" });
  return { restoreQueries };
}

it.each([
  ['the tasks', /^Reading time, /],
  ['the balance', /^Balance: /],
])('shows %s on a retry', async (_description, name) => {
  const { restoreQueries } = await openFailedProfile();
  restoreQueries();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
