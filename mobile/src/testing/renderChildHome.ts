import { screen, waitFor } from '@testing-library/react-native';
import type { Child } from '../domain/entities';
import { renderApp, type AppOptions } from './renderApp';

/** Renders the app handed over to `child`, and waits for their tasks. `options.children` are the siblings. */
export async function renderChildHome(child: Child, options: AppOptions = {}) {
  const app = await renderApp({
    ...options,
    children: [child, ...(options.children ?? [])],
    childMode: { type: 'handOver', childId: child.id },
  });
  await screen.findByLabelText(/^Balance: /);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  return app;
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}
