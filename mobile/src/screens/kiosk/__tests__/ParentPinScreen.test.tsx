import { screen } from '@testing-library/react-native';
import { buildChild, hashText, PARENT_PIN } from '../../../testing/builders';
import { enterParentPin, pressDigits } from '../../../testing/pinPad';
import { renderApp, type AppOptions } from '../../../testing/renderApp';

const maya = buildChild();

async function openParentPin(options: AppOptions = {}) {
  const app = await renderApp({
    children: [maya],
    childMode: { type: 'kiosk' },
    ...options,
    family: { kioskEnabled: true, ...options.family },
  });
  await app.user.press(await screen.findByRole('button', { name: 'Parents' }));
  return app;
}

it.each(['0123', '12345', '123456'])('leaves kiosk with the parent PIN %s', async (pin) => {
  const { user } = await openParentPin({
    family: { parentPinSalt: 'salt', parentPinHash: hashText(`salt${pin}`) },
  });

  await enterParentPin(user, pin);

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

it('counts no failure at the fourth digit', async () => {
  const { user, services } = await openParentPin();

  await pressDigits(user, '12345');

  expect(screen.getByRole('img', { name: '5 digits entered' })).toBeOnTheScreen();
  expect(services.playHaptic).not.toHaveBeenCalledWith('error');
});

it('ignores a seventh digit', async () => {
  const { user } = await openParentPin();

  await pressDigits(user, '1234567');

  expect(screen.getByRole('img', { name: '6 digits entered' })).toBeOnTheScreen();
});

it('keeps the digits of a PIN that is too short', async () => {
  const { user } = await openParentPin();

  await enterParentPin(user, '24');

  expect(screen.getByText('Enter at least 4 digits')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '2 digits entered' })).toBeOnTheScreen();
});

it('mounts no parent screen after a wrong PIN', async () => {
  const { user } = await openParentPin();

  await enterParentPin(user, '0000');

  expect(await screen.findByText('Wrong PIN. Try again.')).toBeOnTheScreen();
  expect(screen.queryByText('Dashboard', { includeHiddenElements: true })).toBeNull();
});

it('returns to the picker from the Back button', async () => {
  const { user } = await openParentPin();

  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: "Who's here?" })).toBeOnTheScreen();
});

it('leaves hand-over with the parent PIN', async () => {
  const { user } = await openParentPin({ childMode: { type: 'handOver', childId: maya.id } });

  await enterParentPin(user, PARENT_PIN);

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

it('leads to sign-in when the session has expired', async () => {
  const { user } = await openParentPin({ session: 'expired' });

  await enterParentPin(user, PARENT_PIN);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
