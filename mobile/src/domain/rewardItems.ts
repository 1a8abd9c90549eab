import { getWeek, isInRange, type LocalDate } from './calendar';
import type { Child, Reward } from './entities';
import type { Usage } from './usageLimits';
import { isRewardVisible } from './visibility';

export type RewardStatus = 'available' | 'unaffordable' | 'outOfStock';

/** A reward as one child sees it. */
export interface RewardItem {
  reward: Reward;
  status: RewardStatus;
  /** How many more credits the child needs; 0 when the reward is affordable. */
  missingAmount: number;
  /** Null for a reward without a weekly stock. */
  remainingStock: number | null;
  /** The child's own requests that wait for approval, oldest first. They do not block another request. */
  pendingRedemptions: Usage[];
}

interface StoreState {
  child: Child;
  date: LocalDate;
  spendable: number;
  /** Must cover the week of `date` and every pending redemption. */
  usages: Usage[];
}

function getRemainingStock(reward: Reward, { child, date, usages }: StoreState): number | null {
  if (reward.weeklyStock === null) return null;

  const week = getWeek(date);
  const usedCount = usages
    .filter((usage) => usage.refId === reward.id && isInRange(usage.localDate, week))
    .filter((usage) => !reward.stockPerChild || usage.childId === child.id).length;
  return Math.max(0, reward.weeklyStock - usedCount);
}

function getRewardStatus(remainingStock: number | null, missingAmount: number): RewardStatus {
  if (remainingStock === 0) return 'outOfStock';
  return missingAmount > 0 ? 'unaffordable' : 'available';
}

export function listRewardItems(rewards: Reward[], state: StoreState): RewardItem[] {
  const pendingUsages = state.usages.filter(
    (usage) => usage.childId === state.child.id && usage.status === 'pending',
  );

  return rewards
    .filter((reward) => isRewardVisible(reward, state.child))
    .map((reward) => {
      const remainingStock = getRemainingStock(reward, state);
      const missingAmount = Math.max(0, reward.cost - state.spendable);
      return {
        reward,
        status: getRewardStatus(remainingStock, missingAmount),
        missingAmount,
        remainingStock,
        pendingRedemptions: pendingUsages.filter((usage) => usage.refId === reward.id),
      };
    });
}
