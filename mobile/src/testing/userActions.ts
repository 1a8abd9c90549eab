import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function toggleSwitch(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

/** Replaces the text of the fields whose labels are the keys of `values`. */
export async function fillFields(values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
}
