import { screen, waitFor } from '@testing-library/react-native';
import { childRepository, taskRepository } from '../../../database/records';
import type { Child } from '../../../domain/entities';
import {
  buildChild,
  buildReward,
  buildTask,
  buildTransaction,
  hashText,
  NOW,
} from '../../../testing/builders';
import { renderApp, type AppOptions } from '../../../testing/renderApp';
import { fillFields, pressButton, selectOption } from '../../../testing/userActions';

const maya = buildChild();
const VALID_FIELDS = { Name: 'Leo', 'Birth year': '2019', PIN: '0123' };

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

async function saveFields(fields: Record<string, string>): Promise<void> {
  await fillFields(fields);
  await pressButton('Save child');
}

async function openNewChild(options?: AppOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await pressButton('Add child');
  return app;
}

async function openMaya(options?: AppOptions): Promise<RenderedApp> {
  const app = await renderApp({ children: [maya], ...options });
  await pressButton(/^Maya,/);
  await pressButton('Edit Maya');
  return app;
}

async function readChildrenAfterClose(app: RenderedApp): Promise<Child[]> {
  await waitFor(() => expect(screen.queryByText('Save child')).not.toBeOnTheScreen());
  return app.readDatabase(childRepository.list);
}

describe('a new child', () => {
  it('is stored without the spaces around what was typed', async () => {
    const app = await openNewChild();

    await saveFields({ Name: ' Leo ', 'Birth year': ' 2019 ', PIN: ' 0123 ' });

    await screen.findByText('Quick start');
    const [actual] = await app.readDatabase(childRepository.list);
    expect(actual).toMatchObject({
      name: 'Leo',
      birthYear: 2019,
      pinHash: hashText(`${String(actual?.pinSalt)}0123`),
    });
  });

  it('is stored once after a double tap on Save', async () => {
    const app = await openNewChild();

    await saveFields(VALID_FIELDS);
    await pressButton('Save child');

    await screen.findByText('Quick start');
    expect(await app.readDatabase(childRepository.list)).toHaveLength(1);
  });

  it('starts with an avatar and a colour that no sibling has', async () => {
    await openNewChild({ children: [maya] });

    expect(screen.getByRole('radio', { name: 'Dog' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Orange' })).toBeChecked();
  });

  it.each([
    ['Name', ' ', 'Enter a name'],
    ['Name', 'a'.repeat(31), 'Use 30 characters or fewer'],
    ['Birth year', '8', 'Enter a year from 2002 to 2027'],
    ['PIN', '', 'Enter 4 digits'],
    ['PIN', '12345', 'Enter 4 digits'],
  ])('is refused with the %s "%s"', async (label, text, expected) => {
    await openNewChild();

    await saveFields({ ...VALID_FIELDS, [label]: text });

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });

  it("shows a pre-reader's PIN as pictures", async () => {
    await openNewChild();

    await fillFields({ 'Birth year': '2023', PIN: '1580' });

    expect(
      screen.getByRole('img', { name: 'PIN in pictures: Apple, Flower, Boat, House' }),
    ).toBeOnTheScreen();
  });

  it("keeps an older child's PIN hidden", async () => {
    await openNewChild();

    await fillFields({ 'Birth year': '2017', PIN: '1580' });

    expect(screen.queryByRole('img', { name: /^PIN in pictures/ })).not.toBeOnTheScreen();
  });
});

describe('quick start', () => {
  async function openQuickStart(options?: AppOptions): Promise<RenderedApp> {
    const app = await openNewChild(options);
    await saveFields(VALID_FIELDS);
    await screen.findByText('Quick start');
    return app;
  }

  it('adds only what stays ticked', async () => {
    const { user, readDatabase } = await openQuickStart();

    await user.press(screen.getByRole('checkbox', { name: 'Reading time' }));
    await pressButton('Add 4 tasks and 4 rewards');

    await screen.findByLabelText(/^Leo,/);
    const actualTitles = (await readDatabase(taskRepository.list)).map(({ title }) => title);
    expect(actualTitles).toHaveLength(4);
    expect(actualTitles).not.toContain('Reading time');
  });

  it('adds nothing when skipped', async () => {
    const { readDatabase } = await openQuickStart();

    await pressButton('Skip');

    await screen.findByLabelText(/^Leo,/);
    expect(await readDatabase(taskRepository.list)).toEqual([]);
  });

  it("offers the family's edited copy in place of its template", async () => {
    await openQuickStart({ tasks: [buildTask({ title: 'Read with Dad', templateId: 'reading-time' })] });

    expect(screen.getByRole('checkbox', { name: 'Read with Dad' })).toBeChecked();
  });

  it('assigns a task that was made before the first child', async () => {
    const { readDatabase } = await openQuickStart({ tasks: [buildTask({ title: 'Feed the hens' })] });

    await pressButton('Add 6 tasks and 4 rewards');

    await screen.findByLabelText(/^Leo,/);
    const [leo] = await readDatabase(childRepository.list);
    const actual = (await readDatabase(taskRepository.list)).filter(({ title }) => title === 'Feed the hens');
    expect(actual).toMatchObject([{ childIds: [leo?.id] }]);
  });

  it('omits a reward that every child already has', async () => {
    await openQuickStart({ rewards: [buildReward({ templateId: 'movie-pick' })] });

    expect(screen.queryByRole('checkbox', { name: 'Movie pick' })).not.toBeOnTheScreen();
  });
});

describe('an existing child', () => {
  it('keeps the PIN when its field is left empty', async () => {
    const app = await openMaya();

    await saveFields({ Name: 'May' });

    expect(await readChildrenAfterClose(app)).toMatchObject([{ name: 'May', pinHash: maya.pinHash }]);
  });

  it('gets a new PIN', async () => {
    const app = await openMaya();

    await saveFields({ 'New PIN': '9876' });

    const [actual] = await readChildrenAfterClose(app);
    expect(actual?.pinHash).toBe(hashText(`${String(actual?.pinSalt)}9876`));
  });

  it("keeps a co-parent's change to another field", async () => {
    const app = await openMaya();
    app.api.sendRecords({ children: [{ ...maya, color: 'teal', updatedAt: NOW }] });

    await saveFields({ Name: 'May' });

    expect(await readChildrenAfterClose(app)).toMatchObject([{ name: 'May', color: 'teal' }]);
  });

  it('gets the display mode chosen under More options', async () => {
    const app = await openMaya();

    await pressButton(/^More options/);
    await selectOption('Teen');
    await pressButton('Done');
    await pressButton('Save child');

    expect(await readChildrenAfterClose(app)).toMatchObject([{ displayMode: 'teen' }]);
  });

  it('asks before its edits are discarded', async () => {
    await openMaya();

    await selectOption('Owl');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is deleted when it has no history', async () => {
    const { readDatabase } = await openMaya();

    await pressButton('Remove');
    await pressButton('Delete');

    await screen.findByText('Add your first child');
    expect(await readDatabase(childRepository.list)).toEqual([]);
  });

  it('is archived when it has history', async () => {
    const app = await openMaya({ transactions: [buildTransaction(maya)] });

    await pressButton('Remove');
    await pressButton('Archive');

    expect(await readChildrenAfterClose(app)).toMatchObject([{ archived: true }]);
  });
});
