import { QueryContent } from '../../../components/feedback/QueryContent';
import { useSheetSubmit } from '../../../components/sheets/useSheetSubmit';
import { useSnackbar } from '../../../components/snackbar/SnackbarContext';
import { formatCredits } from '../../../domain/currency';
import { INTEGER_RANGE } from '../../../domain/limits';
import { useBalance } from '../../../queries/children';
import { useFamily } from '../../../queries/family';
import { useCorrectBalance } from '../../../queries/transactions';
import { AmountForm } from '../AmountForm';
import type { ChildActionProps } from '../ChildSheetContent';

interface CorrectionContentProps extends ChildActionProps {
  onBack: () => void;
}

export function CorrectionContent({ child, onSaved, onBack }: CorrectionContentProps) {
  const family = useFamily();
  const { showSnackbar } = useSnackbar();
  const balanceQuery = useBalance(child.id);
  const submitCorrection = useSheetSubmit(useCorrectBalance(), (transaction) => {
    if (transaction) onSaved(transaction);
    else showSnackbar({ message: `${child.name}'s balance hasn't changed`, tone: 'neutral' });
  });

  function describeDifference(difference: number): string {
    if (difference === 0) return 'Fix a mistake, or carry over a paper chart';
    return `${difference > 0 ? 'Adds' : 'Takes away'} ${formatCredits(Math.abs(difference), family)}`;
  }

  return (
    <QueryContent query={balanceQuery}>
      {({ current }) => (
        <AmountForm
          child={child}
          title="Correct balance"
          amountLabel="New balance"
          range={INTEGER_RANGE.correctedBalance}
          initialAmount={current}
          initialReason="Balance corrected"
          reasonPlaceholder="Why is it changing?"
          submitLabel="Save balance"
          describeEffect={(newBalance) => describeDifference(newBalance - current)}
          onSubmit={({ amount, reason }) =>
            submitCorrection({ childId: child.id, newBalance: amount, reason })
          }
          onBack={onBack}
        />
      )}
    </QueryContent>
  );
}
