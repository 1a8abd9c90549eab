import { formatNumber } from '../../../domain/currency';
import type { RewardItem } from '../../../domain/rewardItems';
import { describePending } from '../tiles/describePending';
import type { TileContentProps, TileStatus } from '../tiles/tileProps';

function describeAvailability({ status, missingAmount, remainingStock }: RewardItem): TileStatus[] {
  switch (status) {
    case 'available':
      return remainingStock === null ? [] : [{ text: `${remainingStock} left this week`, icon: 'calendar' }];
    case 'unaffordable':
      return [
        { text: `need ${formatNumber(missingAmount)} more`, icon: 'lock-closed', color: 'textSecondary' },
      ];
    case 'outOfStock':
      return [{ text: 'back on Monday', icon: 'calendar', color: 'textSecondary' }];
  }
}

type RewardTileState = Pick<TileContentProps, 'appearance' | 'statuses' | 'progress' | 'actionLabel'>;

export function describeRewardItem(item: RewardItem): RewardTileState {
  const { reward, status, missingAmount, pendingRedemptions } = item;
  const pendingStatuses = describePending(pendingRedemptions.length);

  if (status === 'available') {
    return {
      appearance: 'available',
      statuses: [...pendingStatuses, ...describeAvailability(item)],
      actionLabel: 'Get it!',
    };
  }
  // The pending request has reserved the credits or the stock, so "need 5 more" would misinform.
  if (pendingRedemptions.length > 0) return { appearance: 'pending', statuses: pendingStatuses };

  const progress = status === 'unaffordable' ? 1 - missingAmount / reward.cost : undefined;
  return { appearance: 'greyed', statuses: describeAvailability(item), progress };
}
