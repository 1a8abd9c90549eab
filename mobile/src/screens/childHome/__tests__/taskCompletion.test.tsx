import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from '../../../domain/calendar';
import {
  buildChild,
  buildCompletion,
  buildOpeningBalance,
  buildTask,
  NOW,
  TODAY,
} from '../../../testing/builders';
import { findButton, getButton, renderChildHome } from '../../../testing/renderChildHome';
import * as taskDescription from '../tasks/describeTaskItem';

const maya = buildChild({ earnedBadgeIds: ['first-task'] });
const childIds = [maya.id];
const reading = buildTask({ childIds });
const bed = buildTask({ childIds, title: 'Make your bed', value: 3 });
const kindness = buildTask({ childIds, title: 'Kindness', frequency: 'unlimited' });
const homework = buildTask({ childIds, title: 'Homework', needsApproval: true });

describe('completing a task', () => {
  it('adds the value to the balance and marks the tile done', async () => {
    const { user } = await renderChildHome(maya, { tasks: [reading, bed] });

    await user.press(getButton('Reading time, 5 stars, tap when done'));

    expect(await findButton('Reading time, 5 stars, done today')).toBeDisabled();
    expect(getButton('Balance: 5 stars')).toBeOnTheScreen();
  });

  it('counts the displayed balance up to the new amount', async () => {
    const { user } = await renderChildHome(maya, {
      tasks: [reading, bed],
      transactions: [buildOpeningBalance(maya, 37)],
    });

    await user.press(getButton(/^Reading time, /));

    expect(await screen.findByText('42')).toBeOnTheScreen();
  });

  it('leaves the balance unchanged while a completion waits for approval', async () => {
    const { user } = await renderChildHome(maya, { tasks: [homework, bed] });

    await user.press(getButton(/^Homework, /));

    expect(await findButton('Homework, 5 stars, pending')).toBeDisabled();
    expect(getButton('Balance: 0 stars')).toBeOnTheScreen();
  });

  it('counts a double tap once, and a tap on another tile before the first write ends', async () => {
    await renderChildHome(maya, { tasks: [kindness, bed] });

    fireEvent.press(getButton(/^Kindness, /));
    fireEvent.press(getButton(/^Kindness, /));
    fireEvent.press(getButton(/^Make your bed, /));

    await findButton('Make your bed, 3 stars, done today');
    expect(getButton('Balance: 8 stars')).toBeOnTheScreen();
  });

  it('accepts an unlimited task again after the tap lock', async () => {
    const { user } = await renderChildHome(maya, { tasks: [kindness, bed] });
    await user.press(getButton(/^Kindness, /));

    await user.press(await screen.findByRole('button', { name: /done once$/, disabled: false }));

    expect(await findButton('Kindness, 5 stars, no limit, done 2 times')).toBeOnTheScreen();
  });

  it('makes a done tile available at midnight, offline and without a restart', async () => {
    const transactions = [buildCompletion(maya, reading)];
    const { services, setConnected } = await renderChildHome(maya, { tasks: [reading], transactions });
    setConnected(false);
    await findButton('Reading time, 5 stars, done today');

    services.clock.setTime(`${addDays(TODAY, 1)}T00:00:00Z`);

    expect(await findButton('Reading time, 5 stars, tap when done')).toBeEnabled();
  });

  it('re-renders no other tile', async () => {
    const { user } = await renderChildHome(maya, { tasks: [reading, bed, homework] });
    // A tile calls describeTaskItem once per render.
    const describeSpy = jest.spyOn(taskDescription, 'describeTaskItem');

    await user.press(getButton(/^Reading time, /));
    await findButton('Undo Reading time');

    const renderedTitles = new Set(describeSpy.mock.calls.map(([item]) => item.task.title));
    expect(renderedTitles).toEqual(new Set(['Reading time']));
  });
});

describe('undoing a completion', () => {
  const recentCompletion = buildCompletion(maya, reading, { createdAt: NOW });

  it('restores the balance from the snackbar', async () => {
    const { user } = await renderChildHome(maya, { tasks: [reading, bed] });
    await user.press(getButton(/^Reading time, /));
    await findButton('Balance: 5 stars');

    await user.press(getButton('Undo'));

    expect(await findButton('Balance: 0 stars')).toBeOnTheScreen();
  });

  it('reopens the task from its tile', async () => {
    const { user } = await renderChildHome(maya, { tasks: [reading], transactions: [recentCompletion] });

    await user.press(getButton('Undo Reading time'));

    expect(await findButton('Reading time, 5 stars, tap when done')).toBeEnabled();
  });

  it('is no longer offered after 60 seconds', async () => {
    const { services } = await renderChildHome(maya, { tasks: [reading], transactions: [recentCompletion] });
    const undoButton = getButton('Undo Reading time');

    services.clock.advanceTime(60_001);

    await waitFor(() => expect(undoButton).not.toBeOnTheScreen());
  });

  it('withdraws a completion that has been pending for an hour', async () => {
    const transactions = [buildCompletion(maya, homework, { status: 'pending' })];
    const { user } = await renderChildHome(maya, { tasks: [homework], transactions });

    await user.press(getButton('Withdraw Homework'));

    expect(await findButton('Homework, 5 stars, tap when done')).toBeEnabled();
  });
});
