import { formatNumber } from '../../domain/currency';
import type { RewardDraft } from '../../domain/drafts';

/** "No limit", "2 a week" or "2 a week each". */
export function describeStock({ weeklyStock, stockPerChild }: RewardDraft): string {
  if (weeklyStock === null) return 'No limit';
  return `${formatNumber(weeklyStock)} a week${stockPerChild ? ' each' : ''}`;
}

export function describeReward(reward: RewardDraft): string {
  return reward.needsApproval ? `${describeStock(reward)} · Approval` : describeStock(reward);
}
