import { screen } from '@testing-library/react-native';
import { addDays } from '../../../domain/calendar';
import { buildChild, buildCompletion, buildTask, TODAY } from '../../../testing/builders';
import { renderChildHome } from '../../../testing/renderChildHome';

const maya = buildChild({ earnedBadgeIds: ['first-task'] });
const reading = buildTask({ childIds: [maya.id] });

/** Today is Wednesday; the task was done on Monday and Tuesday. */
async function renderBadges() {
  const transactions = [-2, -1].map((dayOffset) =>
    buildCompletion(maya, reading, { localDate: addDays(TODAY, dayOffset) }),
  );
  const { user } = await renderChildHome(maya, { tasks: [reading], transactions });
  await user.press(screen.getByRole('tab', { name: 'Badges' }));
}

describe('BadgesScreen', () => {
  it('marks an earned badge', async () => {
    await renderBadges();

    expect(await screen.findByLabelText('First step, Do 1 task, earned')).toBeOnTheScreen();
  });

  it('shows the progress of a locked badge', async () => {
    await renderBadges();

    expect(await screen.findByLabelText('Collector, Earn 250 stars, 10 of 250')).toBeOnTheScreen();
  });

  it('marks the days of this week that have a completion', async () => {
    await renderBadges();

    expect(await screen.findAllByLabelText(/day, done$/)).toHaveLength(2);
  });

  it('keeps the streak before the first completion of today', async () => {
    await renderBadges();

    expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
  });
});
