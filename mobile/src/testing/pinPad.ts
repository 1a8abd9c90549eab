import { pressButton } from './userActions';

export async function pressDigits(digits: string): Promise<void> {
  for (const digit of digits) await pressButton(digit);
}

export async function enterParentPin(pin: string): Promise<void> {
  await pressDigits(pin);
  await pressButton('Confirm');
}
