import { FlatList } from 'react-native';
import { CoinAmount } from '../../components/display/CoinAmount';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { RowCardCell } from '../../components/layout/RowCardCell';
import { usePageContentStyle } from '../../components/layout/usePageContentStyle';
import { formatCredits } from '../../domain/currency';
import type { HouseRule } from '../../domain/entities';
import { useChildNavigation } from '../../navigation/types';
import { useHouseRules } from '../../queries/houseRules';
import { useChildHome } from './ChildHomeProvider';
import { ChildEmptyState } from './layout/ChildEmptyState';
import { ChildIconTile } from './tiles/ChildIconTile';
import { ReadAloudButton } from './tiles/ReadAloudButton';

export function ChildHouseRulesScreen() {
  const navigation = useChildNavigation();
  const { currency } = useChildHome();
  const houseRules = useHouseRules();
  const contentStyle = usePageContentStyle();
  const subtitle = houseRules.length > 0 ? `These can cost you ${currency.currencyName}` : undefined;

  return (
    <Page
      isScrollable={false}
      header={<PageHeader title="House rules" subtitle={subtitle} onBack={() => navigation.goBack()} />}
    >
      <FlatList
        data={houseRules}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <RowCardCell isFirst={index === 0} isLast={index === houseRules.length - 1}>
            <HouseRuleRow houseRule={item} />
          </RowCardCell>
        )}
        ListEmptyComponent={
          <ChildEmptyState
            pose="wave"
            icon="home"
            title="No house rules"
            message="If your family adds some, you can read them here."
          />
        }
      />
    </Page>
  );
}

function HouseRuleRow({ houseRule }: { houseRule: HouseRule }) {
  const { currency, displayMode } = useChildHome();
  const { title, icon, amount } = houseRule;
  const costText = `costs ${formatCredits(amount, currency)}`;

  return (
    <ListRow
      title={title}
      leading={<ChildIconTile icon={icon} size={48} />}
      trailing={
        <>
          <CoinAmount isSigned amount={-amount} accessibilityLabel={costText} />
          {displayMode === 'preReader' && <ReadAloudButton title={title} text={`${title} ${costText}`} />}
        </>
      }
    />
  );
}
