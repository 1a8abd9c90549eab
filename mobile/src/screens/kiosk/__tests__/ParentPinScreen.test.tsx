import { screen } from '@testing-library/react-native';
import { buildChild, hashText, PARENT_PIN } from '../../../testing/builders';
import { enterParentPin, pressDigits } from '../../../testing/pinPad';
import type { AppOptions } from '../../../testing/renderApp';
import { findPickerHeading, renderKiosk } from '../../../testing/renderKiosk';
import { pressButton } from '../../../testing/userActions';

const maya = buildChild();

async function openParentPin(options: AppOptions = {}) {
  const app = await renderKiosk({ children: [maya], ...options });
  await pressButton('Parents');
  return app;
}

it.each(['0123', '12345', '123456'])('leaves kiosk with the parent PIN %s', async (pin) => {
  await openParentPin({
    family: { parentPinSalt: 'salt', parentPinHash: hashText(`salt${pin}`) },
  });

  await enterParentPin(pin);

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

it('counts no failure at the fourth digit', async () => {
  const { services } = await openParentPin();

  await pressDigits('12345');

  expect(screen.getByRole('img', { name: '5 digits entered' })).toBeOnTheScreen();
  expect(services.playHaptic).not.toHaveBeenCalledWith('error');
});

it('ignores a seventh digit', async () => {
  await openParentPin();

  await pressDigits('1234567');

  expect(screen.getByRole('img', { name: '6 digits entered' })).toBeOnTheScreen();
});

it('keeps the digits of a PIN that is too short', async () => {
  await openParentPin();

  await enterParentPin('24');

  expect(screen.getByText('Enter at least 4 digits')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '2 digits entered' })).toBeOnTheScreen();
});

it('mounts no parent screen after a wrong PIN', async () => {
  await openParentPin();

  await enterParentPin('0000');

  expect(await screen.findByText('Wrong PIN. Try again.')).toBeOnTheScreen();
  expect(screen.queryByText('Dashboard', { includeHiddenElements: true })).toBeNull();
});

it('returns to the picker from the Back button', async () => {
  await openParentPin();

  await pressButton('Back');

  expect(await findPickerHeading()).toBeOnTheScreen();
});

it('leaves hand-over with the parent PIN', async () => {
  await openParentPin({ childMode: { type: 'handOver', childId: maya.id } });

  await enterParentPin(PARENT_PIN);

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

it('leads to sign-in when the session has expired', async () => {
  await openParentPin({ session: 'expired' });

  await enterParentPin(PARENT_PIN);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('returns to the picker when an unconfirmed PIN is idle for two minutes', async () => {
  const { services } = await openParentPin();
  await pressDigits(PARENT_PIN);

  services.clock.advanceTime(120_000);

  expect(await findPickerHeading()).toBeOnTheScreen();
});
