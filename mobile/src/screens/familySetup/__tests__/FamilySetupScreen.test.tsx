import { screen } from '@testing-library/react-native';
import type { CreateFamilyRequest } from '../../../api/types';
import { findFamily } from '../../../database/records';
import type { Family } from '../../../domain/entities';
import { buildFamily, hashText } from '../../../testing/builders';
import { buildProblem } from '../../../testing/mockApi';
import { renderApp } from '../../../testing/renderApp';
import { fillFields, pressButton, selectOption } from '../../../testing/userActions';

const REQUIRED_FIELDS = { 'Family name': ' The Lees ', 'Parent PIN': '0123', 'Repeat PIN': '0123' };

/** Renders Family setup against a server that creates any family, and admits the invite code ABCD2345. */
async function renderFamilySetup(deviceTimeZone = 'Europe/London') {
  const app = await renderApp({ parent: { familyId: null }, deviceTimeZone });
  const { api, parent } = app;

  function admitParent(family: Family) {
    api.handleRoute('GET /account', () => ({
      status: 200,
      data: { parent: { ...parent, familyId: family.id } },
    }));
    api.sendRecords({ family });
    return { status: 200, data: { family } };
  }

  api.handleRoute('POST /families', (body) => admitParent(buildFamily(body as CreateFamilyRequest)));
  api.handleRoute('POST /families/join', (body) =>
    (body as { inviteCode: string }).inviteCode === 'ABCD2345'
      ? admitParent(buildFamily())
      : buildProblem(404, 'invalid_invite_code'),
  );

  async function createFamily() {
    await fillFields(REQUIRED_FIELDS);
    await pressButton('Create family');
    await screen.findByRole('tab', { name: 'Dashboard' });
    return app.readDatabase(findFamily);
  }

  return { ...app, admitParent, createFamily };
}

describe('creating a family', () => {
  it("defaults to credits, the Berry theme and the phone's time zone", async () => {
    const { createFamily } = await renderFamilySetup();

    const actual = await createFamily();

    expect(actual).toMatchObject({
      name: 'The Lees',
      currencyName: 'credits',
      theme: 'berry',
      timeZone: 'Europe/London',
    });
  });

  it('sends the chosen theme', async () => {
    const { createFamily } = await renderFamilySetup();
    await selectOption('Ocean');

    expect(await createFamily()).toMatchObject({ theme: 'ocean' });
  });

  it('sends a custom currency with its singular', async () => {
    const { createFamily } = await renderFamilySetup();
    await selectOption('Custom');
    await fillFields({ 'Currency name': 'leaves', 'Just one is called (optional)': 'leaf' });

    expect(await createFamily()).toMatchObject({ currencyName: 'leaves', currencySingular: 'leaf' });
  });

  it('sends the salted hash of the PIN', async () => {
    const { createFamily } = await renderFamilySetup();

    const actual = await createFamily();

    expect(actual?.parentPinHash).toBe(hashText(`${String(actual?.parentPinSalt)}0123`));
  });

  it("uses UTC when the phone's time zone has no IANA name", async () => {
    const { createFamily } = await renderFamilySetup('GMT+05:30');

    expect(await createFamily()).toMatchObject({ timeZone: 'UTC' });
  });

  it.each([
    [{ 'Family name': '  ' }, 'Enter a name for your family'],
    [{ 'Parent PIN': '123', 'Repeat PIN': '123' }, 'Use 4 to 6 digits'],
    [{ 'Parent PIN': '1234567', 'Repeat PIN': '1234567' }, 'Use 4 to 6 digits'],
    [{ 'Repeat PIN': '0124' }, "The PINs don't match"],
  ])('rejects %j', async (fields, expected) => {
    await renderFamilySetup();

    await fillFields({ ...REQUIRED_FIELDS, ...fields });
    await pressButton('Create family');

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });

  it('keeps what was typed after a visit to the join form', async () => {
    await renderFamilySetup();
    await fillFields({ 'Family name': 'The Lees' });

    await selectOption('Join a family');
    await selectOption('New family');

    expect(screen.getByLabelText('Family name')).toHaveDisplayValue('The Lees');
  });
});

describe('joining a family', () => {
  async function submitInviteCode(inviteCode: string): Promise<void> {
    await selectOption('Join a family');
    await fillFields({ 'Invite code': inviteCode });
    await pressButton('Join family');
  }

  it('ignores case, spaces and hyphens in the code', async () => {
    await renderFamilySetup();

    await submitInviteCode(' abcd-23 45 ');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  it('reports an unknown code', async () => {
    await renderFamilySetup();

    await submitInviteCode('WXYZ-6789');

    expect(await screen.findByRole('alert')).toHaveTextContent("That code doesn't match a family");
  });
});

it('is skipped after a restart if the parent has gained a family meanwhile', async () => {
  const { admitParent, restartApp } = await renderFamilySetup();
  admitParent(buildFamily());

  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

describe('a parent without a family', () => {
  it('can sign out', async () => {
    await renderFamilySetup();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('can delete the account', async () => {
    const { api } = await renderFamilySetup();
    api.handleRoute('POST /account/delete', () => ({ status: 204 }));

    await pressButton('Delete account');
    await fillFields({ 'Your password': 'correct horse' });
    await pressButton('Delete my account');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });
});
