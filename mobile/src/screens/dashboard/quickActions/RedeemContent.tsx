import { Button } from '../../../components/controls/Button';
import { CoinAmount } from '../../../components/display/CoinAmount';
import { IconTile } from '../../../components/display/IconTile';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoticeBanner } from '../../../components/feedback/NoticeBanner';
import { ListRow } from '../../../components/layout/ListRow';
import { useSheetSubmit } from '../../../components/sheets/useSheetSubmit';
import { formatCredits, formatNumber, getCurrencyUnit, type Currency } from '../../../domain/currency';
import type { RewardItem } from '../../../domain/rewardItems';
import { useBalance } from '../../../queries/children';
import { useFamily } from '../../../queries/family';
import { useRedeemReward, useRewardItems } from '../../../queries/rewards';
import { ChildSheetContent } from '../../children/ChildSheetContent';
import { SheetList } from './SheetList';
import type { QuickActionProps } from './types';

function describeAvailability(
  { status, missingAmount, remainingStock }: RewardItem,
  currency: Currency,
): string | undefined {
  if (status === 'outOfStock') return 'None left until Monday';
  if (status === 'unaffordable')
    return `Needs ${formatNumber(missingAmount)} more ${getCurrencyUnit(missingAmount, currency)}`;
  return remainingStock === null ? undefined : `${formatNumber(remainingStock)} left this week`;
}

export function RedeemContent({ child, onSaved, onManageItems }: QuickActionProps) {
  const family = useFamily();
  const itemsQuery = useRewardItems(child.id);
  const { data: balance } = useBalance(child.id);
  const submitRedemption = useSheetSubmit(useRedeemReward(), onSaved);

  const reservationNotice = balance && balance.spendable < balance.current && (
    <NoticeBanner
      tone="warning"
      icon="time"
      message={`${formatCredits(balance.spendable, family)} left to spend. The rest is held for pending rewards.`}
    />
  );

  const renderRow = (item: RewardItem) => {
    const { reward, status } = item;
    const isDisabled = status !== 'available';
    const color = isDisabled ? 'textSecondary' : 'text';
    return (
      <ListRow
        title={reward.title}
        titleColor={color}
        subtitle={describeAvailability(item, family)}
        leading={<IconTile icon={reward.icon} isGreyed={isDisabled} />}
        trailing={<CoinAmount amount={reward.cost} color={color} />}
        isDisabled={isDisabled}
        onPress={() => submitRedemption({ childId: child.id, rewardId: reward.id, actor: 'parent' })}
      />
    );
  };

  return (
    <ChildSheetContent child={child} title="Redeem a reward" toolbar={reservationNotice} isScrollable={false}>
      <SheetList
        query={itemsQuery}
        getKey={({ reward }) => reward.id}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            isCompact
            title="No rewards yet"
            message={`Give ${child.name} something to save ${family.currencyName} for.`}
          >
            <Button label="Add a reward" icon="add" onPress={onManageItems} />
          </EmptyState>
        }
      />
    </ChildSheetContent>
  );
}
