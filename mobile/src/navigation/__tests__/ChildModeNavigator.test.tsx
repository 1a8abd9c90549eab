import { screen } from '@testing-library/react-native';
import { buildChild, buildCompletion, buildTask, PARENT_PIN } from '../../testing/builders';
import { buildProblem } from '../../testing/mockApi';
import { enterParentPin } from '../../testing/pinPad';
import { renderChildHome } from '../../testing/renderChildHome';
import { findPickerHeading, renderKiosk, unlockProfile } from '../../testing/renderKiosk';
import { createMemoryStore } from '../../testing/testServices';
import { pressButton } from '../../testing/userActions';

const maya = buildChild({ earnedBadgeIds: ['first-task'] });

describe('kiosk', () => {
  it('locks an open profile on a restart', async () => {
    const { restartApp } = await renderKiosk({ children: [maya] });
    await unlockProfile('Maya');

    await restartApp();

    expect(await findPickerHeading()).toBeOnTheScreen();
  });

  it('stays on the picker after a 401', async () => {
    const { api } = await renderKiosk({ children: [maya] });

    api.sendPullResponse(buildProblem(401, 'unauthenticated'));

    expect(await screen.findByText('Ask a parent to sign in')).toBeOnTheScreen();
    expect(await findPickerHeading()).toBeOnTheScreen();
  });

  it('shows only the parent PIN pad once it is switched off elsewhere', async () => {
    const { api, family } = await renderKiosk({ children: [maya] });
    await unlockProfile('Maya');

    api.sendRecords({ family: { ...family, kioskEnabled: false } });

    expect(await screen.findByText(/^Kiosk is switched off/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  it('returns to the picker when it is switched on again', async () => {
    const { api, family } = await renderKiosk({ family: { kioskEnabled: false } });

    api.sendRecords({ family: { ...family, kioskEnabled: true } });

    expect(await findPickerHeading()).toBeOnTheScreen();
  });

  it('keeps the screen awake until a parent leaves', async () => {
    const { services } = await renderKiosk();
    await pressButton('Parents');
    const allowScreenLock: unknown = services.keepScreenAwake.mock.results[0]?.value;
    expect(allowScreenLock).not.toHaveBeenCalled();

    await enterParentPin(PARENT_PIN);
    await screen.findByText('Add your first child');

    expect(allowScreenLock).toHaveBeenCalledTimes(1);
  });

  it('starts signed out after a reinstall that keeps the token', async () => {
    const { services, restartApp } = await renderKiosk({ children: [maya] });

    services.settingsStore = createMemoryStore();
    await restartApp();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('hand-over', () => {
  it('survives a restart', async () => {
    const { restartApp } = await renderChildHome(maya);

    await restartApp();

    expect(await screen.findByRole('heading', { name: /^Hi, Maya/ })).toBeOnTheScreen();
  });

  it('stays open through an idle day', async () => {
    const task = buildTask({ childIds: [maya.id] });
    const { services } = await renderChildHome(maya, {
      tasks: [task],
      transactions: [buildCompletion(maya, task)],
    });

    services.clock.advanceTime(24 * 3_600_000);

    expect(await screen.findByRole('button', { name: /tap when done$/ })).toBeOnTheScreen();
  });

  it('lets the screen lock', async () => {
    const { services } = await renderChildHome(maya);

    expect(services.keepScreenAwake).not.toHaveBeenCalled();
  });

  it('shows only the parent PIN pad once the child is archived elsewhere', async () => {
    const { api } = await renderChildHome(maya);

    api.sendRecords({ children: [{ ...maya, archived: true }] });

    expect(await screen.findByText(/^This profile isn't here any more/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });
});
