import { childRepository } from '../../database/records';
import { buildChild, buildOpeningBalance, buildReward } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import type { CommandContext } from '../context';
import { approveTransaction, rejectTransaction } from '../decisions';
import { redeemReward } from '../redeemReward';

const goal = buildReward({ needsApproval: true });
const otherReward = buildReward({ title: 'Ice cream' });
const child = buildChild({ goalRewardId: goal.id });
const goalRequest = { childId: child.id, rewardId: goal.id, actor: 'child' } as const;

function createContext() {
  return createCommandContext({
    children: [child],
    rewards: [goal, otherReward],
    transactions: [buildOpeningBalance(child, 100)],
  });
}

async function getStoredGoalId({ database }: CommandContext) {
  const [storedChild] = await database.read(childRepository.list);
  return storedChild?.goalRewardId;
}

it('ends when a parent redeems its reward', async () => {
  const context = await createContext();

  await redeemReward(context, { ...goalRequest, actor: 'parent' });

  expect(await getStoredGoalId(context)).toBeNull();
});

it('ends when the request for its reward is approved', async () => {
  const context = await createContext();
  const { id } = await redeemReward(context, goalRequest);

  await approveTransaction(context, id);

  expect(await getStoredGoalId(context)).toBeNull();
});

it('stays when the request for its reward is rejected', async () => {
  const context = await createContext();
  const { id } = await redeemReward(context, goalRequest);

  await rejectTransaction(context, { id, note: '' });

  expect(await getStoredGoalId(context)).toBe(goal.id);
});

it('stays when another reward is redeemed', async () => {
  const context = await createContext();

  await redeemReward(context, { ...goalRequest, rewardId: otherReward.id });

  expect(await getStoredGoalId(context)).toBe(goal.id);
});
