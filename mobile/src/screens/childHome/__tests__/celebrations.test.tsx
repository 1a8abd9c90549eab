import { act, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import approvalSparkles from '../../../../assets/animations/approval-sparkles.json';
import tileConfetti from '../../../../assets/animations/tile-confetti.json';
import { childRepository } from '../../../database/records';
import {
  buildChild,
  buildCompletion,
  buildReward,
  buildTask,
  buildTransaction,
  NOW,
} from '../../../testing/builders';
import { findButton, getButton, renderChildHome } from '../../../testing/renderChildHome';

const maya = buildChild({ earnedBadgeIds: ['first-task', 'first-bonus'] });
const childWithoutBadges = { ...maya, earnedBadgeIds: [] };
const reading = buildTask({ childIds: [maya.id] });
const bed = buildTask({ childIds: [maya.id], title: 'Make your bed' });

// The test renderer has no layout, so `measure` never calls back by itself.
beforeAll(() => {
  jest.spyOn(View.prototype, 'measure').mockImplementation((callback) => callback(0, 0, 160, 160, 16, 300));
});

describe('tile celebration', () => {
  it.each([
    ['confetti for an approved completion', false, tileConfetti],
    ['sparkles for a pending completion', true, approvalSparkles],
  ])('plays %s', async (_name, needsApproval, expected) => {
    const { user, services } = await renderChildHome(maya, { tasks: [{ ...reading, needsApproval }, bed] });

    await user.press(getButton(/^Reading time, /));

    await waitFor(() => expect(services.AnimationPlayer).toHaveBeenCalled());
    expect(services.AnimationPlayer.mock.lastCall?.[0].source).toBe(expected);
  });

  it('plays the success haptic', async () => {
    const { user, services } = await renderChildHome(maya, { tasks: [reading, bed] });

    await user.press(getButton(/^Reading time, /));

    await waitFor(() => expect(services.playHaptic).toHaveBeenCalledWith('success'));
  });
});

describe('full-screen celebration', () => {
  it('combines the finished day and the first badge', async () => {
    const { user } = await renderChildHome(childWithoutBadges, { tasks: [reading] });

    await user.press(getButton(/^Reading time, /));

    expect(await findButton(/^All done, Maya!, New badge: First step, /)).toBeOnTheScreen();
  });

  it('dismisses itself', async () => {
    const { user } = await renderChildHome(maya, { tasks: [reading] });
    await user.press(getButton(/^Reading time, /));

    const title = await screen.findByText('All done, Maya!');

    await waitFor(() => expect(title).not.toBeOnTheScreen());
  });

  it("closes on Android's Back button", async () => {
    const { user, services } = await renderChildHome(maya, { tasks: [reading] });
    await user.press(getButton(/^Reading time, /));
    const title = await screen.findByText('All done, Maya!');
    const handleBack = services.interceptBackButton.mock.lastCall?.[0];

    act(() => handleBack?.());

    expect(title).not.toBeOnTheScreen();
  });

  it('leaves the badge locked when the completion is undone from the celebration', async () => {
    const { user } = await renderChildHome(childWithoutBadges, { tasks: [reading] });
    await user.press(getButton(/^Reading time, /));
    await screen.findByText('All done, Maya!');

    await user.press(await findButton('Undo'));
    await user.press(screen.getByRole('tab', { name: 'Badges' }));

    expect(await screen.findByLabelText('First step, Do 1 task, 0 of 1')).toBeOnTheScreen();
  });

  it('announces a reached savings goal', async () => {
    const reward = buildReward({ cost: 5 });
    const { user } = await renderChildHome(
      { ...maya, goalRewardId: reward.id },
      { tasks: [reading, bed], rewards: [reward] },
    );

    await user.press(getButton(/^Reading time, /));

    expect(await findButton(/^Goal reached!, You saved enough for Movie pick/)).toBeOnTheScreen();
  });

  it('lists a bonus from before the visit under "While you were away"', async () => {
    await renderChildHome(maya, { transactions: [buildTransaction(maya, { title: 'Helped Grandma' })] });

    expect(await findButton('While you were away, Helped Grandma, Now 5 stars')).toBeOnTheScreen();
  });

  it('announces an approval that arrives during the visit', async () => {
    const completion = buildCompletion(maya, reading, { status: 'pending' });
    const { api } = await renderChildHome(maya, { tasks: [reading], transactions: [completion] });

    api.sendRecords({ transactions: [{ ...completion, status: 'approved', decidedAt: NOW }] });

    expect(await findButton('Good news, Maya!, Reading time, Now 5 stars')).toBeOnTheScreen();
  });

  it('records what it showed when it is dismissed', async () => {
    const bonus = buildTransaction(maya);
    const { user, readDatabase } = await renderChildHome(childWithoutBadges, { transactions: [bonus] });

    await user.press(await findButton(/^While you were away/));

    const expected = { earnedBadgeIds: ['first-bonus'], lastCelebratedAt: bonus.decidedAt };
    await waitFor(async () => expect(await readDatabase(childRepository.list)).toMatchObject([expected]));
  });
});

describe('teen display', () => {
  it('celebrates the finished day without an animation', async () => {
    const { user, services } = await renderChildHome({ ...maya, displayMode: 'teen' }, { tasks: [reading] });

    await user.press(getButton(/^Reading time, /));

    await screen.findByText('All done, Maya!');
    expect(services.AnimationPlayer).not.toHaveBeenCalled();
  });
});
