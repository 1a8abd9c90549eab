import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, type AppOptions } from './renderApp';
import { pressButton } from './userActions';

export async function renderTab(tabName: string, options: AppOptions) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', { name: tabName }));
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

/** Reorders a list as a screen reader does. */
export function moveRow(name: RegExp, actionName: 'moveUp' | 'moveDown'): void {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}
