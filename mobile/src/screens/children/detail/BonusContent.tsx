import { useSheetSubmit } from '../../../components/sheets/useSheetSubmit';
import { formatCredits } from '../../../domain/currency';
import { INTEGER_RANGE } from '../../../domain/limits';
import { useBalance } from '../../../queries/children';
import { useFamily } from '../../../queries/family';
import { useGiveBonus } from '../../../queries/transactions';
import { AmountForm } from '../AmountForm';
import type { ChildActionProps } from '../ChildSheetContent';

const DEFAULT_BONUS = 5;

export function BonusContent({ child, onSaved }: ChildActionProps) {
  const family = useFamily();
  const { data: balance } = useBalance(child.id);
  const submitBonus = useSheetSubmit(useGiveBonus(), onSaved);

  return (
    <AmountForm
      child={child}
      title="Give a bonus"
      amountLabel="Amount"
      range={INTEGER_RANGE.bonus}
      initialAmount={DEFAULT_BONUS}
      reasonPlaceholder="What went well?"
      submitLabel={`Give ${family.currencyName}`}
      describeEffect={(amount) => balance && `That makes ${formatCredits(balance.current + amount, family)}`}
      onSubmit={(values) => submitBonus({ childId: child.id, ...values })}
    />
  );
}
