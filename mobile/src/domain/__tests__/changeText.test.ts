import {
  buildChild,
  buildCompletion,
  buildFamily,
  buildHouseRule,
  buildRedemption,
  buildReward,
  buildTask,
  buildTransaction,
  NOW,
} from '../../testing/builders';
import { describeChange, describeFailure } from '../changeText';
import type { Change, Transaction } from '../entities';

const HEADER = { changeId: 'change-id', deviceId: 'device-id' };
const family = buildFamily();
const maya = buildChild();
const redemption = buildRedemption(maya, buildReward());

function getDescription(change: Change, transaction?: Transaction): string {
  return describeChange({ change, transaction }, { children: [maya], currency: family });
}

it.each<[string, Change]>([
  ['Change family settings', { ...HEADER, type: 'saveFamily', record: family }],
  ["Add Maya's profile", { ...HEADER, type: 'saveChild', record: maya }],
  [
    'Edit task “Reading time”',
    { ...HEADER, type: 'saveTask', record: buildTask(), changedFields: ['value'] },
  ],
  [
    'Move reward “Movie pick”',
    { ...HEADER, type: 'saveReward', record: buildReward(), changedFields: ['sortIndex'] },
  ],
  [
    'Delete house rule “Shouting”',
    {
      ...HEADER,
      type: 'saveHouseRule',
      record: buildHouseRule({ deleted: true }),
      changedFields: ['deleted'],
    },
  ],
])('describes a save as "%s"', (expected, change) => {
  expect(getDescription(change)).toBe(expected);
});

it.each([
  ['Complete “Reading time” for Maya', buildCompletion(maya, buildTask())],
  ['Give Maya a bonus of 1 star', buildTransaction(maya, { amount: 1 })],
  ['Redeem “Movie pick” for Maya', redemption],
  ['Deduct 2 stars from Maya', buildTransaction(maya, { kind: 'deduct', amount: -2 })],
  ["Correct Maya's balance", buildTransaction(maya, { kind: 'adjust' })],
])('describes a new transaction as "%s"', (expected, record) => {
  expect(getDescription({ ...HEADER, type: 'createTransaction', record })).toBe(expected);
});

it.each([
  ['Reject “Movie pick” for Maya', 'reject', 'parent', redemption],
  ['Withdraw “Movie pick” for Maya', 'reject', 'child', redemption],
  ['Give “Movie pick” to Maya', 'fulfill', 'parent', redemption],
  ['Approve a task or reward', 'approve', 'parent', undefined],
] as const)('describes a decision as "%s"', (expected, action, actor, transaction) => {
  const decision = { transactionId: redemption.id, decidedAt: NOW, action, actor };

  expect(getDescription({ ...HEADER, type: 'decideTransaction', ...decision }, transaction)).toBe(expected);
});

it("names the family's currency when a decision failed for lack of it", () => {
  expect(describeFailure('insufficient_balance', family)).toMatch(/^There weren't enough stars left/);
});
