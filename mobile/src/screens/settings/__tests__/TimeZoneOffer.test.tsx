import { screen } from '@testing-library/react-native';
import { findFamily } from '../../../database/records';
import { buildChild } from '../../../testing/builders';
import { renderApp } from '../../../testing/renderApp';
import { pressButton } from '../../../testing/userActions';

const waitForDashboard = () => screen.findByText('Maya');
const queryOffer = () => screen.queryByRole('heading', { name: /^Switch to/ });

async function renderDashboard(timeZone: string, deviceTimeZone: string) {
  const app = await renderApp({
    family: { timeZone },
    deviceTimeZone,
    children: [buildChild({ name: 'Maya' })],
  });
  await waitForDashboard();
  return app;
}

it("moves the family to the phone's time zone", async () => {
  const { readDatabase } = await renderDashboard('Europe/London', 'America/New_York');

  await pressButton('Switch');

  await screen.findByText('Your family is now on New York time');
  expect(await readDatabase(findFamily)).toMatchObject({ timeZone: 'America/New_York' });
});

it('is not shown for another name of the same zone', async () => {
  await renderDashboard('Asia/Kolkata', 'Asia/Calcutta');

  expect(queryOffer()).not.toBeOnTheScreen();
});

it('stays declined after a restart', async () => {
  const { restartApp } = await renderDashboard('Europe/London', 'America/New_York');

  await pressButton('Keep London');
  await restartApp();

  await waitForDashboard();
  expect(queryOffer()).not.toBeOnTheScreen();
});

it('returns when the phone enters a third zone', async () => {
  const { services, restartApp } = await renderDashboard('Europe/London', 'America/New_York');
  await pressButton('Keep London');

  services.getTimeZone.mockReturnValue('Asia/Tokyo');
  await restartApp();

  expect(await screen.findByRole('heading', { name: 'Switch to Tokyo time?' })).toBeOnTheScreen();
});
