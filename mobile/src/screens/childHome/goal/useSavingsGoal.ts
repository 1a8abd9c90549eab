import type { Reward } from '../../../domain/entities';
import { isRewardVisible } from '../../../domain/visibility';
import { useBalance } from '../../../queries/children';
import { useRewardItems, useRewards } from '../../../queries/rewards';
import { useChildHome } from '../ChildHomeProvider';

export interface SavingsGoalState {
  /** Undefined when the child has no goal, or its reward has left their Store. */
  goal: Reward | undefined;
  /** The current goal and the rewards that the child cannot afford yet. */
  candidates: Reward[];
  savedAmount: number;
}

/** Undefined while the balance loads. */
export function useSavingsGoal(): SavingsGoalState | undefined {
  const { child } = useChildHome();
  const rewards = useRewards().filter((reward) => isRewardVisible(reward, child));
  const savedAmount = useBalance(child.id).data?.spendable;
  if (savedAmount === undefined) return undefined;

  const goal = rewards.find(({ id }) => id === child.goalRewardId);
  const candidates = rewards.filter((reward) => reward === goal || reward.cost > savedAmount);
  return { goal, candidates, savedAmount };
}

export type GoalStatus = 'saving' | 'reached' | 'requested';

/** Reads the Store only while credits are reserved, because only then can a request for `goal` be pending. */
export function useGoalStatus(goal: Reward, savedAmount: number): GoalStatus {
  const { child } = useChildHome();
  const hasReservedCredits = useBalance(child.id).data?.current !== savedAmount;
  const { data: items } = useRewardItems(child.id, { isSubscribed: hasReservedCredits });
  const goalItem = items?.find(({ reward }) => reward.id === goal.id);

  if (hasReservedCredits && goalItem?.pendingRedemptions.length) return 'requested';
  return savedAmount >= goal.cost ? 'reached' : 'saving';
}
