import { screen } from '@testing-library/react-native';
import { CHILD_PIN } from './builders';
import { pressDigits } from './pinPad';
import { renderApp, type AppOptions } from './renderApp';
import { pressButton } from './userActions';

export function renderKiosk(options: AppOptions = {}) {
  return renderApp({
    childMode: { type: 'kiosk' },
    ...options,
    family: { kioskEnabled: true, ...options.family },
  });
}

export function findPickerHeading() {
  return screen.findByRole('heading', { name: "Who's here?" });
}

export async function unlockProfile(childName: string): Promise<void> {
  await pressButton(new RegExp(`^${childName}`));
  await pressDigits(CHILD_PIN);
  await screen.findByLabelText(/^Balance: /);
}
