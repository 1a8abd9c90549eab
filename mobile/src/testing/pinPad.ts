import { screen, type userEvent } from '@testing-library/react-native';

type User = ReturnType<typeof userEvent.setup>;

export async function pressDigits(user: User, digits: string): Promise<void> {
  for (const digit of digits) await user.press(await screen.findByRole('button', { name: digit }));
}

export async function enterParentPin(user: User, pin: string): Promise<void> {
  await pressDigits(user, pin);
  await user.press(screen.getByRole('button', { name: 'Confirm' }));
}
