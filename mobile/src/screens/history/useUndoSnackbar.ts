import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { formatInlineDay } from '../../domain/dateText';
import type { Child, Transaction } from '../../domain/entities';
import { useFamily } from '../../queries/family';
import { useToday } from '../../queries/time';
import { useUndoTransaction } from '../../queries/transactions';
import { useServices } from '../../services/ServicesContext';
import { describeOutcome } from './transactionText';

/** Returns a function that announces a transaction that a parent has just made, and offers to undo it. */
export function useUndoSnackbar() {
  const family = useFamily();
  const today = useToday();
  const { playHaptic } = useServices();
  const { showSnackbar } = useSnackbar();
  const undoTransaction = useUndoTransaction();

  function handleUndo({ id, title }: Transaction): void {
    undoTransaction.mutate(
      { id, actor: 'parent' },
      { onSuccess: () => showSnackbar({ message: `Undone: ${title}`, tone: 'neutral' }) },
    );
  }

  return function showUndoSnackbar(transaction: Transaction, child: Child): void {
    const outcome = describeOutcome(transaction, child.name, family);
    const isBackdated = transaction.localDate < today;
    playHaptic(transaction.kind === 'earn' ? 'success' : 'impact');
    showSnackbar({
      message: isBackdated ? `${outcome} for ${formatInlineDay(transaction.localDate, today)}` : outcome,
      tone: transaction.statusReason === 'capped' ? 'warning' : 'success',
      action: { label: 'Undo', onPress: () => handleUndo(transaction) },
    });
  };
}
