import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildChild } from '../../../testing/builders';
import { failQueries } from '../../../testing/failQueries';
import { renderApp, type AppOptions } from '../../../testing/renderApp';
import { pressButton } from '../../../testing/userActions';

const findCrashHeading = () => screen.findByRole('heading', { name: 'Something went wrong' });

let consoleError: jest.SpyInstance;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => consoleError.mockRestore());

describe('a failed start', () => {
  async function renderFailedStart() {
    const { services, restartApp } = await renderApp();
    const openConnection = jest.spyOn(services, 'openConnection');
    openConnection.mockRejectedValueOnce(new Error('database or disk is full'));
    await restartApp();
    return { openConnection: openConnection.mockClear() };
  }

  it('shows the crash screen', async () => {
    await renderFailedStart();

    expect(await findCrashHeading()).toBeOnTheScreen();
  });

  it('opens the Dashboard on a retry', async () => {
    await renderFailedStart();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  it('opens the database once on a double tap', async () => {
    const { openConnection } = await renderFailedStart();
    const button = screen.getByRole('button', { name: 'Try again' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByRole('tab', { name: 'Dashboard' });
    expect(openConnection).toHaveBeenCalledTimes(1);
  });
});

describe('an error during rendering', () => {
  /** `RootNavigator` throws when it cannot read the family. */
  async function renderCrashedApp(options?: AppOptions): Promise<void> {
    const { services, restartApp } = await renderApp(options);
    const restoreQueries = await failQueries(services, 'families');
    await restartApp();
    restoreQueries();
  }

  it('shows the crash screen', async () => {
    await renderCrashedApp();

    expect(await findCrashHeading()).toBeOnTheScreen();
  });

  it('returns to the Dashboard on a retry', async () => {
    await renderCrashedApp();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  it('stays in child mode on a retry', async () => {
    await renderCrashedApp({
      children: [buildChild()],
      family: { kioskEnabled: true },
      childMode: { type: 'kiosk' },
    });

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: "Who's here?" })).toBeOnTheScreen();
  });
});
