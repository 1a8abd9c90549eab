import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './userActions';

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
