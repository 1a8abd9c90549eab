import { screen } from '@testing-library/react-native';
import { renderApp, type AppOptions } from './renderApp';

/** Renders the app and opens its Settings tab. */
export async function renderSettings(options?: AppOptions) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  return app;
}
