import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { useSheetSubmit } from '../../components/sheets/useSheetSubmit';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { formatCredits, type Currency } from '../../domain/currency';
import { getBalanceDelta, isTransitionAllowed } from '../../domain/decisions';
import type { Transaction } from '../../domain/entities';
import { useBalance } from '../../queries/children';
import { useFamily } from '../../queries/family';
import { useCanChildUndo } from '../../queries/time';
import { useUndoTransaction } from '../../queries/transactions';
import type { Audience } from './transactionText';

interface UndoActionProps {
  transaction: Transaction;
  audience: Audience;
}

function describeBalanceDelta(delta: number, currency: Currency): string {
  if (delta === 0) return "The balance won't change.";
  return `The balance will go ${delta > 0 ? 'up' : 'down'} by ${formatCredits(Math.abs(delta), currency)}.`;
}

/** The Undo button of a transaction's sheet, or the reason why it has none. */
export function UndoAction({ transaction, audience }: UndoActionProps) {
  const family = useFamily();
  const canChildUndo = useCanChildUndo(transaction);
  const { showSnackbar } = useSnackbar();
  const { data: balance } = useBalance(transaction.childId);
  const delta = getBalanceDelta(transaction, 'undo');
  const isWithdrawal = audience === 'child' && transaction.status === 'pending';
  const submitUndo = useSheetSubmit(useUndoTransaction(), () =>
    showSnackbar({
      message: `${isWithdrawal ? 'Withdrawn' : 'Undone'}: ${transaction.title}`,
      tone: 'neutral',
    }),
  );

  if (!isTransitionAllowed(transaction, 'undo')) {
    return <Refusal message="This doesn't count towards the balance." />;
  }
  if (audience === 'child' && !canChildUndo) {
    return <Refusal message="Not right? Ask a parent to undo it." />;
  }
  if (balance && balance.current + delta < 0) {
    return <Refusal message={`Those ${family.currencyName} are already spent, so this can't be undone.`} />;
  }
  return (
    <>
      <Button
        label={isWithdrawal ? 'Withdraw' : 'Undo'}
        icon="arrow-undo"
        variant="tinted"
        onPress={() => submitUndo({ id: transaction.id, actor: audience })}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {describeBalanceDelta(delta, family)}
      </Text>
    </>
  );
}

function Refusal({ message }: { message: string }) {
  return <NoticeBanner tone="neutral" icon="information-circle" message={message} />;
}
