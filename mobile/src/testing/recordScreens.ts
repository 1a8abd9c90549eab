import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp, type AppOptions } from './renderApp';

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function fillField(label: string, text: string): Promise<void> {
  return userEvent.paste(screen.getByLabelText(label), text);
}

export async function renderTab(tabName: string, options: AppOptions) {
  const app = await renderApp(options);
  await pressControl('tab', tabName);
  return app;
}

export function waitForEditorToClose(): Promise<void> {
  return waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
}

/** Saves the open task, reward or house rule editor. */
export async function saveEditor(): Promise<void> {
  await pressButton(/^Save /);
  await waitForEditorToClose();
}
