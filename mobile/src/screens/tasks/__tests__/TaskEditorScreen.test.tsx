import { screen } from '@testing-library/react-native';
import { taskRepository } from '../../../database/records';
import { findTurnChild } from '../../../domain/assignment';
import { buildChild, buildTask, TODAY } from '../../../testing/builders';
import { saveEditor } from '../../../testing/recordScreens';
import { renderTab } from '../../../testing/renderTab';
import {
  fillFields,
  pressButton,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
} from '../../../testing/userActions';

const maya = buildChild({ name: 'Maya' });
const sam = buildChild({ name: 'Sam', birthYear: 2012 });

async function openNewTask({ title = 'Feed the dog', children = [maya, sam] } = {}) {
  const { readDatabase } = await renderTab('Tasks', { children });
  await pressButton('New task');
  await fillFields({ Title: title });

  async function saveTask() {
    await saveEditor();
    return (await readDatabase(taskRepository.list))[0];
  }
  return { saveTask };
}

async function openMondayTask(fields: Parameters<typeof buildTask>[0] = {}) {
  const tasks = [buildTask({ childIds: [maya.id], weekdays: [1], ...fields })];
  const app = await renderTab('Tasks', { children: [maya], tasks });
  await pressButton(/^Reading time/);
  return app;
}

describe('a new task', () => {
  it('needs only a title, and is daily for every child', async () => {
    const { saveTask } = await openNewTask({ title: ' Feed the dog ' });

    expect(await saveTask()).toMatchObject({
      title: 'Feed the dog',
      frequency: 'daily',
      childIds: [maya.id, sam.id],
    });
  });

  it('can be saved before the family has a child', async () => {
    const { saveTask } = await openNewTask({ children: [] });

    expect(await saveTask()).toMatchObject({ childIds: [] });
  });

  it('needs approval when it is unlimited', async () => {
    const { saveTask } = await openNewTask();

    await selectOption('Unlimited');

    expect(await saveTask()).toMatchObject({ frequency: 'unlimited', needsApproval: true });
  });

  it("keeps the parent's choice of approval when the frequency changes", async () => {
    await openNewTask();
    await toggleSwitch('Needs my approval');

    await selectOption('Weekly');

    expect(screen.getByRole('switch', { name: 'Needs my approval' })).toBeChecked();
  });
});

describe('validation', () => {
  it.each([
    { label: 'Title', text: '  ', expected: 'Give the task a title' },
    { label: 'Title', text: 'a'.repeat(41), expected: 'Use 40 characters or fewer' },
    { label: 'Worth', text: '1001', expected: 'Enter a whole number from 1 to 1,000' },
  ])('shows "$expected" and keeps the typed text', async ({ label, text, expected }) => {
    await openNewTask();
    await fillFields({ [label]: text });

    await pressButton('Save task');

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  it('requires a child', async () => {
    await openMondayTask();
    await toggleCheckbox('Maya');

    await pressButton('Save task');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one child');
  });

  it('does not accept an archived child as the only assignee', async () => {
    const children = [maya, { ...sam, archived: true }];
    await renderTab('Tasks', { children, tasks: [buildTask({ childIds: [maya.id, sam.id] })] });
    await pressButton(/^Reading time/);
    await toggleCheckbox('Maya');

    await pressButton('Save task');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one child');
  });

  it('requires a weekday for a daily task', async () => {
    await openMondayTask();
    await toggleCheckbox('Monday');

    await pressButton('Save task');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one day');
  });

  it('gives every weekday to a weekly task that has none', async () => {
    const { readDatabase } = await openMondayTask();
    await toggleCheckbox('Monday');
    await selectOption('Weekly');

    await saveEditor();

    expect(await readDatabase(taskRepository.list)).toMatchObject([{ weekdays: [1, 2, 3, 4, 5, 6, 7] }]);
  });
});

describe('the age range', () => {
  it('saves one limit and leaves the other open', async () => {
    const { saveTask } = await openNewTask();

    await pressButton(/^Age range/);
    await fillFields({ Youngest: ' 6 ' });
    await pressButton('Done');

    expect(await saveTask()).toMatchObject({ minAge: 6, maxAge: null });
  });

  it('names an assigned child whom it excludes', async () => {
    await openNewTask();

    await pressButton(/^Age range/);
    await fillFields({ Youngest: '10' });

    expect(screen.getByText('The age range hides this from Maya (8)')).toBeOnTheScreen();
  });

  it('refuses an oldest age below the youngest', async () => {
    await openNewTask();

    await pressButton(/^Age range/);
    await fillFields({ Youngest: '10' });
    await fillFields({ Oldest: '9' });
    await pressButton('Done');

    expect(await screen.findByRole('alert')).toHaveTextContent("Can't be below the youngest age");
  });
});

describe('routines', () => {
  it('saves the chosen weekdays', async () => {
    const { saveTask } = await openNewTask();

    await toggleCheckbox('Saturday');
    await toggleCheckbox('Sunday');

    expect(await saveTask()).toMatchObject({ weekdays: [1, 2, 3, 4, 5] });
  });

  it.each([
    { chooseOption: selectOption, name: 'Evening', expected: { timeOfDay: 'evening' } },
    { chooseOption: selectOption, name: 'First come', expected: { assignmentMode: 'exclusive' } },
    { chooseOption: selectOption, name: 'Taking turns', expected: { assignmentMode: 'rotation' } },
    { chooseOption: toggleSwitch, name: 'One-time', expected: { isOneTime: true } },
    { chooseOption: toggleSwitch, name: 'Every other week', expected: { alternateWeekStart: '2027-01-04' } },
  ])('saves the option $name', async ({ chooseOption, name, expected }) => {
    const { saveTask } = await openNewTask();

    await pressButton(/^More options/);
    await chooseOption(name);
    await pressButton('Done');

    expect(await saveTask()).toMatchObject(expected);
  });

  it('shows "Next week" for a task that began an odd number of weeks ago', async () => {
    await openMondayTask({ alternateWeekStart: '2026-12-14' });

    await pressButton(/^More options/);

    expect(screen.getByRole('radio', { name: 'Next week' })).toBeChecked();
  });

  it('shows whose turn it is', async () => {
    const expectedChild = findTurnChild(buildTask({ childIds: [maya.id, sam.id] }), [maya, sam], TODAY);
    await openNewTask();

    await pressButton(/^More options/);
    await selectOption('Taking turns');

    expect(screen.getByLabelText(`Today: ${String(expectedChild?.name)}`)).toBeOnTheScreen();
  });

  it('makes a one-time task repeat again', async () => {
    await openMondayTask({ isOneTime: true });

    await pressButton(/Make it repeat/);

    expect(screen.getByRole('radio', { name: 'Daily' })).toBeChecked();
  });
});
