import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { CoinAmount } from '../../../components/display/CoinAmount';
import { IconTile } from '../../../components/display/IconTile';
import { NoticeBanner } from '../../../components/feedback/NoticeBanner';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useSheetSubmit } from '../../../components/sheets/useSheetSubmit';
import type { Balance } from '../../../domain/balance';
import { formatCredits, type Currency } from '../../../domain/currency';
import { INTEGER_RANGE } from '../../../domain/limits';
import { useBalance } from '../../../queries/children';
import { useFamily } from '../../../queries/family';
import { useHouseRules } from '../../../queries/houseRules';
import { useDeductCredits } from '../../../queries/transactions';
import { createStyles } from '../../../theme/createStyles';
import { AmountForm } from '../../children/AmountForm';
import { ChildSheetContent } from '../../children/ChildSheetContent';
import type { QuickActionProps } from './types';

/** About four and a half rows, which keeps the first rule within a thumb's reach above the footer. */
const MAX_LIST_HEIGHT = 310;

function describeDeduction(amount: number, { current }: Balance, currency: Currency): string {
  if (current === 0) return `There are no ${currency.currencyName} to deduct`;
  if (amount > current) return `Only ${formatCredits(current, currency)} can be deducted`;
  return `That leaves ${formatCredits(current - amount, currency)}`;
}

export function DeductContent({ child, onSaved, onManageItems }: QuickActionProps) {
  const styles = useStyles();
  const family = useFamily();
  const houseRules = useHouseRules();
  const { data: balance } = useBalance(child.id);
  const submitDeduction = useSheetSubmit(useDeductCredits(), onSaved);
  const hasHouseRules = houseRules.length > 0;
  const [isCustom, setIsCustom] = useState(!hasHouseRules);
  const title = `Deduct ${family.currencyName}`;

  if (isCustom) {
    return (
      <AmountForm
        child={child}
        title={title}
        amountLabel="Amount"
        range={INTEGER_RANGE.deduction}
        initialAmount={INTEGER_RANGE.deduction.min}
        reasonPlaceholder="What happened?"
        submitLabel="Deduct"
        describeEffect={(amount) => balance && describeDeduction(amount, balance, family)}
        onSubmit={(values) => submitDeduction({ childId: child.id, ...values })}
        onBack={hasHouseRules ? () => setIsCustom(false) : undefined}
        link={
          !hasHouseRules && (
            <NoticeBanner
              tone="primary"
              icon="home-outline"
              message="No house rules yet"
              detail="Add some"
              onPress={onManageItems}
            />
          )
        }
      />
    );
  }

  return (
    <ChildSheetContent
      child={child}
      title={title}
      isScrollable={false}
      footer={
        <>
          <Button
            label="Custom reason and amount"
            icon="create-outline"
            variant="tinted"
            size="medium"
            onPress={() => setIsCustom(true)}
          />
          <Button label="Edit house rules" variant="text" size="medium" onPress={onManageItems} />
        </>
      }
    >
      <ScrollView alwaysBounceVertical={false} style={styles.list} contentContainerStyle={styles.content}>
        <RowGroup>
          {houseRules.map(({ id, title: reason, icon, amount }) => (
            <ListRow
              key={id}
              title={reason}
              leading={<IconTile icon={icon} />}
              trailing={<CoinAmount isSigned amount={-amount} />}
              onPress={() => submitDeduction({ childId: child.id, houseRuleId: id, reason, amount })}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </ChildSheetContent>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { maxHeight: MAX_LIST_HEIGHT },
  content: { paddingHorizontal: spacing.lg },
}));
