import { useState } from 'react';
import { useSnackbar } from '../../../components/snackbar/SnackbarContext';
import { formatCredits, type Currency } from '../../../domain/currency';
import type { Transaction } from '../../../domain/entities';
import { useCompleteTask } from '../../../queries/tasks';
import { useServices } from '../../../services/ServicesContext';
import { useTimeout } from '../../../utils/useTimeout';
import { useChildHome } from '../ChildHomeProvider';
import { useUndoUsage } from '../tiles/useUndoUsage';

/** A tile ignores taps for this long after one, so that a double tap counts once. */
const TAP_LOCK_DURATION_MS = 1500;

function describeCompletion({ title, amount, status }: Transaction, currency: Currency): string {
  return status === 'pending'
    ? `${title} sent for approval`
    : `+${formatCredits(amount, currency)} for ${title}`;
}

export function useTaskCompletion(taskId: string, onCompleted: (transaction: Transaction) => void) {
  const { child, currency, overlayStore } = useChildHome();
  const { playHaptic } = useServices();
  const { showSnackbar } = useSnackbar();
  const completion = useCompleteTask();
  const undoUsage = useUndoUsage();
  const [isLocked, setIsLocked] = useState(false);

  useTimeout(() => setIsLocked(false), isLocked ? TAP_LOCK_DURATION_MS : null);

  function handleSuccess(transaction: Transaction) {
    playHaptic(transaction.status === 'pending' ? 'impact' : 'success');
    overlayStore.getState().setLastCompletion(transaction);
    showSnackbar({
      message: describeCompletion(transaction, currency),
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
