import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import type { Child, Transaction } from '../../domain/entities';
import { useFamily } from '../../queries/family';
import { useUndoTransaction } from '../../queries/transactions';
import { useServices } from '../../services/ServicesContext';
import { describeOutcome } from './transactionText';

/** Returns a function that announces a transaction that a parent has just made, and offers to undo it. */
export function useUndoSnackbar() {
  const family = useFamily();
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
    playHaptic(transaction.kind === 'earn' ? 'success' : 'impact');
    showSnackbar({
      message: describeOutcome(transaction, child.name, family),
      tone: transaction.statusReason === 'capped' ? 'warning' : 'success',
      action: { label: 'Undo', onPress: () => handleUndo(transaction) },
    });
  };
}
