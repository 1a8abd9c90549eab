import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildChild, CHILD_PIN } from '../../../testing/builders';
import { pressDigits } from '../../../testing/pinPad';
import { findPickerHeading, renderKiosk } from '../../../testing/renderKiosk';
import { pressButton } from '../../../testing/userActions';

const WRONG_PIN = '0000';

async function openPinPad(child = buildChild()) {
  const app = await renderKiosk({ children: [child] });
  await pressButton(/^Maya/);
  return app;
}

/** Presses every key before the next render, and before any check has finished. */
function pressDigitsAtOnce(digits: string): void {
  const keys = Array.from(digits, (digit) => screen.getByRole('button', { name: digit }));
  act(() => keys.forEach((key) => fireEvent.press(key)));
}

async function openLockedPinPad() {
  const app = await openPinPad();
  pressDigitsAtOnce(WRONG_PIN.repeat(5));
  await screen.findByText(/Try again in 60 seconds/);
  return app;
}

it('opens the profile on the fourth correct digit', async () => {
  await openPinPad();

  await pressDigits(CHILD_PIN);

  expect(await screen.findByRole('heading', { name: /^Hi, Maya/ })).toBeOnTheScreen();
});

it('deletes the last digit', async () => {
  await openPinPad();
  await pressDigits('129');

  await pressButton('Delete');
  await pressDigits('34');

  expect(await screen.findByRole('heading', { name: /^Hi, Maya/ })).toBeOnTheScreen();
});

it('clears a wrong PIN with a message and a haptic', async () => {
  const { services } = await openPinPad();

  await pressDigits(WRONG_PIN);

  expect(await screen.findByText('Wrong PIN. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '0 digits entered' })).toBeOnTheScreen();
  expect(services.playHaptic).toHaveBeenLastCalledWith('error');
});

it('keeps the digits typed while a wrong PIN is being checked', async () => {
  await openPinPad();

  pressDigitsAtOnce(WRONG_PIN + CHILD_PIN);

  expect(await screen.findByRole('heading', { name: /^Hi, Maya/ })).toBeOnTheScreen();
});

it('disables the keys after five wrong PINs', async () => {
  await openLockedPinPad();

  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

it('continues the countdown after a restart', async () => {
  const { services, restartApp } = await openLockedPinPad();
  services.clock.advanceTime(20_000);

  await restartApp();
  await pressButton(/^Maya/);
  services.clock.advanceTime(10_000);

  expect(await screen.findByText(/Try again in 30 seconds/)).toBeOnTheScreen();
});

it('accepts the PIN when the countdown ends', async () => {
  const { services } = await openLockedPinPad();
  services.clock.advanceTime(60_000);
  await screen.findByRole('button', { name: '1', disabled: false });

  await pressDigits(CHILD_PIN);

  expect(await screen.findByRole('heading', { name: /^Hi, Maya/ })).toBeOnTheScreen();
});

it("shows a picture and the digit on a pre-reader's key", async () => {
  await openPinPad(buildChild({ displayMode: 'preReader' }));

  expect(await screen.findByHintText('Apple')).toHaveTextContent(/1$/);
});

it("shows no pictures on an older child's keys", async () => {
  await openPinPad();
  await screen.findByRole('heading', { name: 'Your PIN, Maya' });

  expect(screen.queryByHintText('Apple')).not.toBeOnTheScreen();
});

it('returns to the picker after two idle minutes', async () => {
  const { services } = await openPinPad();
  await pressDigits('12');

  services.clock.advanceTime(120_000);

  expect(await findPickerHeading()).toBeOnTheScreen();
});
