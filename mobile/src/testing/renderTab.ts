import { screen } from '@testing-library/react-native';
import type { ParentTabParamList } from '../navigation/types';
import { renderApp, type AppOptions } from './renderApp';

/** Renders the app and opens one of the parent's tabs. */
export async function renderTab(tabName: keyof ParentTabParamList, options?: AppOptions) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', { name: tabName }));
  return app;
}
