import { screen, waitFor } from '@testing-library/react-native';
import type { Parent } from '../domain/entities';
import type { installMockApi } from './mockApi';
import { fillFields, pressButton } from './userActions';

/** From the Dashboard, completes a task with the quick action, which queues one change. */
export async function completeTaskForChild(childName: string, taskTitle: string): Promise<void> {
  await pressButton(`Complete task for ${childName}`);
  await pressButton(new RegExp(`^${taskTitle}`));
  await waitFor(() => expect(screen.queryByText(taskTitle)).toBeNull());
}

/** Submits the Sign in screen, and answers with a session of `parent`. */
export async function signInAs(api: ReturnType<typeof installMockApi>, parent: Parent): Promise<void> {
  api.handleRoute('POST /auth/signin', () => ({ status: 200, data: { parent, token: 'new-token' } }));
  await fillFields({ Email: parent.email, Password: 'a-long-password' });
  await pressButton('Sign in');
}
