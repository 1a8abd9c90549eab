import { screen } from '@testing-library/react-native';
import { findFamily } from '../../../database/records';
import { buildChild, hashText } from '../../../testing/builders';
import { buildProblem } from '../../../testing/mockApi';
import { renderTab } from '../../../testing/renderTab';
import { fillFields, pressButton, selectOption } from '../../../testing/userActions';

async function renameFamily(name: string): Promise<void> {
  await pressButton('Family name');
  await fillFields({ 'Family name': name });
  await pressButton('Save');
}

describe('family name', () => {
  it('changes while offline', async () => {
    const { setConnected } = await renderTab('Settings');
    setConnected(false);

    await renameFamily('The Lees');

    expect(await screen.findByRole('button', { name: 'The Lees' })).toBeOnTheScreen();
  });

  it('has at most 40 characters', async () => {
    await renderTab('Settings');

    await renameFamily('a'.repeat(41));

    expect(await screen.findByRole('alert')).toHaveTextContent('Use 40 characters or fewer');
  });

  it('asks before an edit is discarded', async () => {
    await renderTab('Settings');
    await pressButton('Family name');
    await fillFields({ 'Family name': 'The Lees' });

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('currency', () => {
  it('changes to a preset with its singular', async () => {
    const { readDatabase } = await renderTab('Settings');

    await pressButton('Currency');
    await selectOption('Points');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Points' });
    expect(await readDatabase(findFamily)).toMatchObject({
      currencyName: 'points',
      currencySingular: 'point',
    });
  });

  it('previews the derived singular of a custom name', async () => {
    await renderTab('Settings');

    await pressButton('Currency');
    await selectOption('Custom');
    await fillFields({ 'Currency name': 'berries' });

    expect(screen.getByText('Earn 1 berry, save up 20 berries')).toBeOnTheScreen();
  });

  it('keeps a custom name while a preset is tried', async () => {
    await renderTab('Settings', { family: { currencyName: 'acorns', currencySingular: null } });

    await pressButton('Currency');
    await selectOption('Stars');
    await selectOption('Custom');

    expect(screen.getByLabelText('Currency name')).toHaveDisplayValue('acorns');
  });
});

it('applies a theme as soon as it is chosen', async () => {
  await renderTab('Settings');

  await pressButton('Theme');
  await selectOption('Forest');

  expect(await screen.findByRole('radio', { name: 'Forest', checked: true })).toBeOnTheScreen();
});

it('keeps the appearance after a restart', async () => {
  const { user, restartApp } = await renderTab('Settings');
  await pressButton('Appearance');
  await selectOption('Dark');

  await restartApp();
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.getByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark/);
});

it('changes the time zone to a search result', async () => {
  const { readDatabase } = await renderTab('Settings');

  await pressButton('Time zone');
  await fillFields({ 'Search for a city or country': 'japan' });
  await selectOption('Tokyo');

  await screen.findByRole('button', { name: 'Tokyo' });
  expect(await readDatabase(findFamily)).toMatchObject({ timeZone: 'Asia/Tokyo' });
});

it('changes the parent PIN', async () => {
  const { readDatabase } = await renderTab('Settings');

  await pressButton('Change parent PIN');
  await fillFields({ 'New PIN': '013579', 'Repeat PIN': '013579' });
  await pressButton('Save');

  await screen.findByText('Parent PIN changed');
  const actual = await readDatabase(findFamily);
  expect(actual?.parentPinHash).toBe(hashText(`${String(actual?.parentPinSalt)}013579`));
});

describe('kiosk switch', () => {
  it('opens the profile picker when switched on', async () => {
    const { user } = await renderTab('Settings', { children: [buildChild({ name: 'Maya' })] });

    await user.press(screen.getByRole('switch', { name: 'Kiosk mode' }));

    expect(await screen.findByRole('button', { name: /Maya/ })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Settings' })).not.toBeOnTheScreen();
  });

  it('disables kiosk for the family when switched off', async () => {
    const { user, readDatabase } = await renderTab('Settings', { family: { kioskEnabled: true } });

    await user.press(screen.getByRole('switch', { name: 'Kiosk mode' }));

    await screen.findByRole('switch', { checked: false });
    expect(await readDatabase(findFamily)).toMatchObject({ kioskEnabled: false });
  });
});

it('counts failed changes beside Sync status', async () => {
  const { api } = await renderTab('Settings');
  api.handleRoute('POST /sync/push', () => buildProblem(400, 'invalid_request'));

  await renameFamily('The Lees');

  expect(await screen.findByRole('button', { name: '1 failed' })).toHaveTextContent(/Sync status/);
});

it.each(['Children', 'House rules', 'Parents', 'Sync status', 'Privacy', 'Account'])(
  'opens %s',
  async (title) => {
    await renderTab('Settings');

    await pressButton(title);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

describe('signing out', () => {
  it("erases the device's data", async () => {
    const { readDatabase } = await renderTab('Settings');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await readDatabase(findFamily)).toBeFalsy();
  });

  it('says beforehand that a change has not synced', async () => {
    const { setConnected } = await renderTab('Settings');
    setConnected(false);
    await renameFamily('The Lees');

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change hasn't synced yet.*stays on this device/)).toBeOnTheScreen();
  });

  it('says afterwards that unsynced changes were kept', async () => {
    const { setConnected } = await renderTab('Settings');
    setConnected(false);
    await renameFamily('The Lees');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByText(/They're kept on this device/)).toBeOnTheScreen();
  });
});
