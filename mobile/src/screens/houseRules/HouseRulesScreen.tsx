import { FlatList, type ListRenderItemInfo } from 'react-native';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { CoinAmount } from '../../components/display/CoinAmount';
import { IconTile } from '../../components/display/IconTile';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { RowCardCell } from '../../components/layout/RowCardCell';
import { usePageContentStyle } from '../../components/layout/usePageContentStyle';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { formatCredits } from '../../domain/currency';
import type { HouseRule } from '../../domain/entities';
import type { ParentScreenProps } from '../../navigation/types';
import { useFamily } from '../../queries/family';
import { useHouseRules } from '../../queries/houseRules';
import { useSyncNow } from '../../queries/sync';
import { HouseRuleSuggestions } from './HouseRuleSuggestions';

export function HouseRulesScreen({ navigation }: ParentScreenProps<'HouseRules'>) {
  const family = useFamily();
  const houseRules = useHouseRules();
  const contentStyle = usePageContentStyle({ hasFloatingAction: true });
  const refreshControl = useRefreshControl(useSyncNow().mutateAsync);

  const renderRule = ({ item, index }: ListRenderItemInfo<HouseRule>) => (
    <RowCardCell isFirst={index === 0} isLast={index === houseRules.length - 1}>
      <ListRow
        hasChevron
        title={item.title}
        accessibilityLabel={`${item.title}, takes away ${formatCredits(item.amount, family)}`}
        leading={<IconTile icon={item.icon} />}
        trailing={<CoinAmount isSigned amount={-item.amount} />}
        onPress={() => navigation.navigate('HouseRuleEditor', { houseRuleId: item.id })}
      />
    </RowCardCell>
  );

  return (
    <Page
      isScrollable={false}
      header={
        <PageHeader
          title="House rules"
          subtitle="Children can read these too"
          onBack={() => navigation.goBack()}
        />
      }
      floatingAction={
        <FloatingButton label="New rule" onPress={() => navigation.navigate('HouseRuleEditor', {})} />
      }
    >
      <FlatList
        data={houseRules}
        renderItem={renderRule}
        ListHeaderComponent={
          houseRules.length > 0 ? null : (
            <EmptyState
              isCompact
              title="No house rules yet"
              message={`Agree on a few together, so that losing ${family.currencyName} is never a surprise.`}
            />
          )
        }
        ListFooterComponent={HouseRuleSuggestions}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      />
    </Page>
  );
}
