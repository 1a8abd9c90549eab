import { useSnackbar } from '../../../components/snackbar/SnackbarContext';
import { useUndoTransaction } from '../../../queries/transactions';
import { useServices } from '../../../services/ServicesContext';
import { useChildHome } from '../ChildHomeProvider';

/** Returns a function that undoes the child's own completion, or withdraws their pending request. */
export function useUndoUsage() {
  const { playHaptic } = useServices();
  const { hideSnackbar } = useSnackbar();
  const { overlayStore } = useChildHome();
  const undoTransaction = useUndoTransaction();

  return function undoUsage(transactionId: string) {
    playHaptic('selection');
    hideSnackbar();
    overlayStore.getState().setLastCompletion(null);
    undoTransaction.mutate({ id: transactionId, actor: 'child' });
  };
}
