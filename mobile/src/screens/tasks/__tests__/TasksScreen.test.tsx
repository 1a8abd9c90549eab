import { screen, waitFor } from '@testing-library/react-native';
import { taskRepository } from '../../../database/records';
import type { Task } from '../../../domain/entities';
import { buildChild, buildCompletion, buildTask } from '../../../testing/builders';
import { moveRow } from '../../../testing/recordScreens';
import { renderTab } from '../../../testing/renderTab';
import { pressButton, selectOption } from '../../../testing/userActions';

const maya = buildChild({ name: 'Maya' });
const leo = buildChild({ name: 'Leo', birthYear: 2023 });

function renderTasks(...taskFields: Partial<Task>[]) {
  const tasks = taskFields.map((fields) => buildTask({ childIds: [maya.id], ...fields }));
  return renderTab('Tasks', { children: [maya, leo], tasks });
}

describe('the list', () => {
  it('offers templates when there are no tasks', async () => {
    await renderTasks();

    await pressButton('Browse ideas');

    expect(screen.getByRole('heading', { name: 'From template' })).toBeOnTheScreen();
  });

  it("labels a row with the task's value, schedule and children", async () => {
    await renderTasks({ value: 1, weekdays: [1, 3, 6], childIds: [maya.id, leo.id] });

    expect(
      screen.getByRole('button', { name: 'Reading time, 1 star, Mon, Wed, Sat, Maya and Leo' }),
    ).toBeOnTheScreen();
  });

  it('says when no child can see a task', async () => {
    await renderTasks({ minAge: 10 });

    expect(screen.getByText('Not shown to anyone yet')).toBeOnTheScreen();
  });

  it('marks a finished one-time task as done', async () => {
    const task = buildTask({ isOneTime: true, childIds: [maya.id] });

    await renderTab('Tasks', {
      children: [maya],
      tasks: [task],
      transactions: [buildCompletion(maya, task)],
    });

    expect(await screen.findByText('One-time · Done')).toBeOnTheScreen();
  });

  it("shows only the selected child's tasks", async () => {
    await renderTasks({ title: 'Homework' }, { title: 'Tidy toys', childIds: [leo.id] });

    await selectOption('Leo');

    expect(screen.getByText('Tidy toys')).toBeOnTheScreen();
    expect(screen.queryByText('Homework')).not.toBeOnTheScreen();
  });

  it('restores an inactive task', async () => {
    await renderTasks({ active: false });

    await pressButton(/^Inactive tasks/);
    await pressButton('Restore Reading time');

    expect(await screen.findByRole('button', { name: /^Reading time, 5 stars/ })).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  it('moves a task up past an inactive one', async () => {
    const { readDatabase } = await renderTasks({ title: 'A' }, { title: 'X', active: false }, { title: 'B' });

    moveRow(/^B,/, 'moveUp');

    await waitFor(async () => {
      expect(await readDatabase(taskRepository.list)).toMatchObject([
        { title: 'B' },
        { title: 'X' },
        { title: 'A' },
      ]);
    });
  });

  it("keeps the index of another child's task under a filter", async () => {
    const { readDatabase } = await renderTasks(
      { title: 'A' },
      { title: 'L', childIds: [leo.id] },
      { title: 'B' },
    );
    await selectOption('Maya');

    moveRow(/^A,/, 'moveDown');

    await waitFor(async () => {
      expect(await readDatabase(taskRepository.list)).toMatchObject([
        { title: 'B' },
        { title: 'L' },
        { title: 'A' },
      ]);
    });
  });

  it('offers no move up for the first task', async () => {
    await renderTasks({ title: 'A' }, { title: 'B' });

    expect(screen.getByRole('button', { name: /^A,/ })).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
  });
});

describe('templates', () => {
  it('copies a template into a new task', async () => {
    await renderTasks();

    await pressButton('From template');
    await pressButton(/^Reading time/);

    expect(screen.getByRole('heading', { name: 'New task' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Reading time');
  });

  it('opens the copy of a template that is already in use', async () => {
    await renderTasks({ title: 'Bedtime book', templateId: 'reading-time' });

    await pressButton('From template');
    await pressButton(/^Reading time/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bedtime book');
  });

  it("lists only the templates for the selected child's age", async () => {
    await renderTasks();
    await selectOption('Leo');

    await pressButton('From template');

    expect(screen.getByText('Make your bed')).toBeOnTheScreen();
    expect(screen.queryByText('Homework')).not.toBeOnTheScreen();
  });

  it('restores the inactive copy of a template on saving it', async () => {
    await renderTasks({ templateId: 'reading-time', active: false });
    await pressButton('From template');
    await pressButton(/^Reading time/);

    await pressButton('Save and restore');

    expect(await screen.findByRole('button', { name: /^Reading time, 5 stars/ })).toBeOnTheScreen();
  });
});
