import { DEFAULT_CURRENCY } from '../../../domain/currency';
import {
  buildChild,
  buildCompletion,
  buildMember,
  buildRedemption,
  buildReward,
  buildTask,
  buildTransaction,
  NOW,
} from '../../../testing/builders';
import { describeOrigin, explainStatus, type Viewpoint } from '../transactionText';

const maya = buildChild();
const reading = buildTask();
const alex = buildMember({ displayName: 'Alex' });
const unnamedParent = buildMember({ displayName: '' });
const parentViewpoint: Viewpoint = {
  audience: 'parent',
  childName: 'Maya',
  ownUid: alex.uid,
  members: [alex, unnamedParent],
  timeZone: 'UTC',
};
const childViewpoint: Viewpoint = { ...parentViewpoint, audience: 'child' };

describe('describeOrigin', () => {
  it.each([
    ['8:00 · by Maya', buildCompletion(maya, reading)],
    ['8:00 · by Maya · given', buildRedemption(maya, buildReward(), { fulfilledAt: NOW })],
    ['8:00 · bonus from you', buildTransaction(maya, { parentUid: alex.uid })],
    [
      '8:00 · deducted by jo@example.com',
      buildTransaction(maya, { kind: 'deduct', parentUid: unnamedParent.uid }),
    ],
    ['8:00 · corrected by a parent', buildTransaction(maya, { kind: 'adjust', parentUid: null })],
    [
      'Added later · by you',
      buildCompletion(maya, reading, {
        actor: 'parent',
        parentUid: alex.uid,
        localDate: '2027-01-04',
        createdAt: NOW,
      }),
    ],
  ])('tells a parent "%s"', (expected, transaction) => {
    expect(describeOrigin(transaction, parentViewpoint)).toBe(expected);
  });

  it.each([
    ['8:00 · by you', buildCompletion(maya, reading)],
    ['8:00 · bonus from Alex', buildTransaction(maya, { parentUid: alex.uid })],
    ['8:00 · bonus from a parent', buildTransaction(maya, { parentUid: unnamedParent.uid })],
  ])('tells a child "%s"', (expected, transaction) => {
    expect(describeOrigin(transaction, childViewpoint)).toBe(expected);
  });

  it("gives the time in the family's time zone", () => {
    const actual = describeOrigin(buildCompletion(maya, reading), {
      ...parentViewpoint,
      timeZone: 'Asia/Tokyo',
    });

    expect(actual).toBe('17:00 · by Maya');
  });
});

describe('explainStatus', () => {
  it.each([
    ['duplicate', 5, "This was already done on another device, so it didn't count again."],
    ['capped', -1, 'Stopped at 1 credit, as that was all there was.'],
    ['capped', 0, 'There were no credits left to take.'],
  ] as const)('explains %s with the amount %i', (statusReason, amount, expected) => {
    expect(explainStatus(buildTransaction(maya, { statusReason, amount }), DEFAULT_CURRENCY)).toBe(expected);
  });
});
