import { screen } from '@testing-library/react-native';
import { listQueuedChanges } from '../../../database/changeQueue';
import { taskRepository } from '../../../database/records';
import { buildChild, buildCompletion, buildTask } from '../../../testing/builders';
import { saveEditor, waitForEditorToClose } from '../../../testing/recordScreens';
import type { AppOptions } from '../../../testing/renderApp';
import { renderTab } from '../../../testing/renderTab';
import { fillFields, pressButton } from '../../../testing/userActions';

const maya = buildChild();
const task = buildTask({ childIds: [maya.id] });

async function openEditor(options: AppOptions = {}) {
  const app = await renderTab('Tasks', { children: [maya], tasks: [task], ...options });
  await pressButton(/^Reading time/);
  return app;
}

describe('saving', () => {
  it('queues only the field that the parent changed', async () => {
    const { readDatabase, setConnected } = await openEditor();
    setConnected(false);

    await fillFields({ Title: 'Bedtime book' });
    await saveEditor();

    const actual = await readDatabase((executor) => listQueuedChanges(executor, 10));
    expect(actual).toMatchObject([{ changedFields: ['title'] }]);
  });

  it("keeps a co-parent's edit of another field that arrives while the editor is open", async () => {
    const { api, readDatabase } = await openEditor();
    api.sendRecords({ tasks: [{ ...task, value: 9 }] });
    await screen.findByLabelText(/^Reading time, 9 stars/, { includeHiddenElements: true });

    await fillFields({ Title: 'Bedtime book' });
    await saveEditor();

    expect(await readDatabase(taskRepository.list)).toMatchObject([{ title: 'Bedtime book', value: 9 }]);
  });

  it('adds the task again after another device deleted it', async () => {
    const { api, readDatabase } = await openEditor();
    api.sendRecords({ tasks: [{ ...task, deleted: true }] });
    await screen.findByText('This task was removed on another device. Saving adds it again.');

    await saveEditor();

    expect(await readDatabase(taskRepository.list)).toMatchObject([{ title: 'Reading time' }]);
  });
});

describe('closing', () => {
  it('does not ask when nothing has changed', async () => {
    await openEditor();

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  });

  it('keeps the edits when the parent chooses to keep editing', async () => {
    await openEditor();
    await fillFields({ Title: 'Bedtime book' });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bedtime book');
  });

  it('saves nothing when the parent discards the edits', async () => {
    const { readDatabase } = await openEditor();
    await fillFields({ Title: 'Bedtime book' });

    await pressButton('Close');
    await pressButton('Discard');
    await waitForEditorToClose();

    expect(await readDatabase(taskRepository.list)).toEqual([task]);
  });
});

describe('removing', () => {
  it('deletes a task without history', async () => {
    const { readDatabase } = await openEditor();

    await pressButton('Remove');
    await pressButton('Delete task');
    await waitForEditorToClose();

    expect(await readDatabase(taskRepository.list)).toEqual([]);
  });

  it('deactivates a task with history', async () => {
    const { readDatabase } = await openEditor({ transactions: [buildCompletion(maya, task)] });

    await pressButton('Remove');
    await pressButton('Deactivate task');
    await waitForEditorToClose();

    expect(await readDatabase(taskRepository.list)).toMatchObject([{ active: false }]);
  });
});
