import { useIsFocused } from '@react-navigation/native';
import { Coin } from '../../../components/display/Coin';
import { NoticeBanner } from '../../../components/feedback/NoticeBanner';
import { formatCredits, getCurrencyUnit } from '../../../domain/currency';
import { useBalance } from '../../../queries/children';
import { useRewardItems } from '../../../queries/rewards';
import { useChildHome } from '../ChildHomeProvider';
import { SavingsGoalSection } from '../goal/SavingsGoalSection';
import { HeaderSummary } from '../header/HeaderSummary';
import { TabHeader } from '../header/TabHeader';
import { ChildEmptyState } from '../layout/ChildEmptyState';
import { GridPage } from '../layout/GridPage';
import { MIN_TILE_WIDTHS, useHasSidebar } from '../layout/useGridLayout';
import { RewardTile } from './RewardTile';

export function StoreScreen() {
  const { child, currency, displayMode } = useChildHome();
  const hasSidebar = useHasSidebar();
  const { data: balance } = useBalance(child.id);
  const query = useRewardItems(child.id, { isSubscribed: useIsFocused() });
  const reservedAmount = balance ? balance.current - balance.spendable : 0;
  const summary = balance && {
    icon: <Coin size={32} />,
    value: balance.spendable,
    caption: `${getCurrencyUnit(balance.spendable, currency)} to spend`,
  };

  return (
    <GridPage
      header={<TabHeader title="Store" summary={summary} hasMascot={query.data?.length !== 0} />}
      collapsedSummary={summary && <HeaderSummary {...summary} />}
      introduction={!hasSidebar && <SavingsGoalSection hasPrompt />}
      footer={
        reservedAmount > 0 && (
          <NoticeBanner
            tone="warning"
            icon="time"
            message={`${formatCredits(reservedAmount, currency)} set aside until a parent answers`}
          />
        )
      }
      emptyState={
        <ChildEmptyState
          pose="sleep"
          icon="bag-handle"
          title="The Store is empty"
          message={`Ask a parent to add some rewards. You keep all your ${currency.currencyName}.`}
        />
      }
      query={query}
      sections={[{ items: query.data ?? [] }]}
      minTileWidth={MIN_TILE_WIDTHS[displayMode]}
      getKey={({ reward }) => reward.id}
      renderTile={(item) => <RewardTile item={item} />}
    />
  );
}
