import { redeemReward } from '../commands/redeemReward';
import { createReward, removeReward, reorderRewards, restoreReward, updateReward } from '../commands/rewards';
import { readRewardItems } from '../database/childState';
import { children, rewards, transactions } from '../database/schema';
import type { Reward } from '../domain/entities';
import { createCommandHook } from './createCommandHook';
import { useFamilyRecords } from './FamilyProvider';
import { useToday } from './time';
import { useDatabaseQuery, type SubscriptionOptions } from './useDatabaseQuery';

/** Inactive rewards included. */
export function useRewards(): Reward[] {
  return useFamilyRecords().rewards;
}

export function useRewardItems(childId: string, options?: SubscriptionOptions) {
  const today = useToday();
  return useDatabaseQuery({
    key: ['rewardItems', childId, today],
    tables: [children, rewards, transactions],
    read: (executor) => readRewardItems(executor, childId, today),
    ...options,
  });
}

export const useCreateReward = createCommandHook(createReward);
export const useUpdateReward = createCommandHook(updateReward);
export const useRemoveReward = createCommandHook(removeReward);
export const useRestoreReward = createCommandHook(restoreReward);
export const useReorderRewards = createCommandHook(reorderRewards);
export const useRedeemReward = createCommandHook(redeemReward);
