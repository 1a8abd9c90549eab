import { readRewardItems } from '../database/childState';
import type { Actor } from '../domain/entities';
import { RuleError } from '../domain/RuleError';
import { getRewardLimit } from '../domain/usageLimits';
import { appendTransaction } from './appendTransaction';
import { endSavingsGoals } from './children';
import { defineCommand } from './context';

interface Redemption {
  childId: string;
  rewardId: string;
  actor: Actor;
}

export const redeemReward = defineCommand(async (scope, { childId, rewardId, actor }: Redemption) => {
  const items = await readRewardItems(scope.executor, childId, scope.today);
  const item = items.find(({ reward }) => reward.id === rewardId);
  if (!item) throw new RuleError('reward_unavailable', "This reward isn't in the Store any more.");
  if (item.status === 'outOfStock') throw new RuleError('out_of_stock', 'This reward is back on Monday.');
  if (item.status === 'unaffordable') {
    throw new RuleError('insufficient_balance', `Not enough ${scope.family.currencyName} for this yet.`);
  }

  const { reward } = item;
  const transaction = await appendTransaction(scope, {
    childId,
    actor,
    kind: 'redeem',
    refId: reward.id,
    title: reward.title,
    amount: -reward.cost,
    needsApproval: reward.needsApproval,
    ...getRewardLimit(reward, childId, scope.today),
  });
  await endSavingsGoals(scope, [transaction]);
  return transaction;
});
