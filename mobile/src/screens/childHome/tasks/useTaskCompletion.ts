import { useState } from 'react';
import { useSnackbar } from '../../../components/snackbar/SnackbarContext';
import { formatCredits, type Currency } from '../../../domain/currency';
import type { Transaction } from '../../../domain/entities';
import { useCompleteTask } from '../../../queries/tasks';
import { useServices } from '../../../services/ServicesContext';
import { useIsCompact } from '../../../theme/useIsCompact';
import { useTimeout } from '../../../utils/useTimeout';
import { useChildHome } from '../ChildHomeProvider';
import { useUndoUsage } from '../tiles/useUndoUsage';

/** A tile ignores taps for this long after one, so that a double tap counts once. */
const TAP_LOCK_DURATION_MS = 1500;

/** A compact window omits the title, because a second line would cover the next tile. */
function describeCompletion({ title, amount, status }: Transaction, currency: Currency, isCompact: boolean) {
  if (status === 'pending') return isCompact ? 'Sent for approval' : `${title} sent for approval`;
  const amountText = `+${formatCredits(amount, currency)}`;
  return isCompact ? amountText : `${amountText} for ${title}`;
}

export function useTaskCompletion(taskId: string, onCompleted: (transaction: Transaction) => void) {
  const { child, currency, overlayStore } = useChildHome();
  const { playHaptic } = useServices();
  const { showSnackbar } = useSnackbar();
  const isCompact = useIsCompact();
  // The snackbar and the burst would otherwise render ahead of the new balance.
  const completion = useCompleteTask({ shouldAwaitReads: true });
  const undoUsage = useUndoUsage();
  const [isLocked, setIsLocked] = useState(false);

  useTimeout(() => setIsLocked(false), isLocked ? TAP_LOCK_DURATION_MS : null);

  function handleSuccess(transaction: Transaction) {
    playHaptic(transaction.status === 'pending' ? 'impact' : 'success');
    overlayStore.getState().setLastCompletion(transaction);
    showSnackbar({
      message: describeCompletion(transaction, currency, isCompact),
      action: { label: 'Undo', onPress: () => undoUsage(transaction.id) },
    });
    onCompleted(transaction);
  }

  function completeTask() {
    setIsLocked(true);
    completion.mutate({ childId: child.id, taskId, actor: 'child' }, { onSuccess: handleSuccess });
  }

  return { isLocked, completeTask };
}
