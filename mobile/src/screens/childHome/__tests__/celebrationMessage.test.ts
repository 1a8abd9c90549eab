import { listBadges } from '../../../domain/badges';
import {
  buildChild,
  buildCompletion,
  buildFamily,
  buildTask,
  buildTransaction,
} from '../../../testing/builders';
import { buildCelebrationMessage, type Celebration } from '../celebration/celebrationMessage';

const maya = buildChild();
const METRICS = {
  completionCount: 25,
  mostCompletionsInADay: 5,
  longestStreak: 3,
  lifetimeEarned: 0,
  redemptionCount: 0,
  bonusCount: 0,
};
const fourBadges = listBadges(METRICS, []).filter(({ isEarned }) => isEarned);

function buildMessage(fields: Partial<Celebration>) {
  const celebration = {
    isDayFinished: false,
    reachedGoal: undefined,
    badges: [],
    earnings: [],
    wasAway: false,
    lastCompletion: null,
    ...fields,
  };
  return buildCelebrationMessage(celebration, { childName: 'Maya', balance: 47, currency: buildFamily() });
}

describe('buildCelebrationMessage', () => {
  it('states the completion that finished the day and the new balance', () => {
    const actual = buildMessage({ isDayFinished: true, lastCompletion: buildCompletion(maya, buildTask()) });

    expect(actual).toMatchObject({
      title: 'All done, Maya!',
      amount: 5,
      subtitle: 'Reading time · now 47 stars',
    });
  });

  it('shows no amount for a completion that is pending', () => {
    const lastCompletion = buildCompletion(maya, buildTask(), { status: 'pending' });

    const actual = buildMessage({ isDayFinished: true, lastCompletion });

    expect(actual).toMatchObject({ amount: 0, subtitle: 'Reading time · waiting for a parent' });
  });

  it('sums the earnings that exceed three lines', () => {
    const earnings = Array.from({ length: 6 }, () => buildTransaction(maya, { amount: 5 }));

    const actual = buildMessage({ earnings });

    expect(actual.lines).toMatchObject([{ amount: 5 }, { amount: 5 }, { text: '4 more', amount: 20 }]);
  });

  it('features the first badge and names the others', () => {
    const actual = buildMessage({ badges: fourBadges });

    expect(actual).toMatchObject({
      subtitle: 'First step · Do 1 task',
      lines: [{ text: 'New badges: Busy bee, Bright spark and High five' }],
    });
  });

  it('counts more than three badges instead of naming them', () => {
    const actual = buildMessage({ isDayFinished: true, badges: fourBadges });

    expect(actual.lines).toMatchObject([{ text: '4 new badges' }]);
  });
});
