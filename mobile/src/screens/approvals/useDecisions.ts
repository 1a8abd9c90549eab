import { useState } from 'react';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import type { Transaction } from '../../domain/entities';
import { formatCount } from '../../domain/text';
import { useFamily } from '../../queries/family';
import {
  useApproveTransaction,
  useApproveTransactions,
  useFulfillRedemption,
} from '../../queries/transactions';
import { useServices } from '../../services/ServicesContext';
import { useTimeout } from '../../utils/useTimeout';
import { describeOutcome } from '../history/transactionText';

/** After a decision the next request moves under the finger, where a double tap would decide it too. */
const PRESS_LOCK_MS = 400;

/** The decisions that take one tap, each confirmed by a snackbar. The list takes no presses while `isLocked`. */
export function useDecisions() {
  const family = useFamily();
  const { playHaptic } = useServices();
  const { showSnackbar } = useSnackbar();
  const approveMutation = useApproveTransaction();
  const approveAllMutation = useApproveTransactions();
  const fulfillMutation = useFulfillRedemption();
  const [isLocked, setIsLocked] = useState(false);

  useTimeout(() => setIsLocked(false), isLocked ? PRESS_LOCK_MS : null);

  function confirmDecision(message: string): void {
    playHaptic('success');
    showSnackbar({ message });
  }

  function approveRequest(transaction: Transaction, childName: string): void {
    setIsLocked(true);
    approveMutation.mutate(transaction.id, {
      onSuccess: () => confirmDecision(describeOutcome(transaction, childName, family)),
    });
  }

  function approveAllRequests(transactions: Transaction[]): void {
    if (approveAllMutation.isPending) return;
    const ids = transactions.map(({ id }) => id);
    approveAllMutation.mutate(ids, {
      onSuccess: ({ approvedCount, unaffordableCount }) => {
        const approvedText = `Approved ${formatCount(approvedCount, 'request')}`;
        const unaffordableText = `Not enough ${family.currencyName} for ${formatCount(unaffordableCount, 'reward')}.`;
        if (unaffordableCount === 0) confirmDecision(approvedText);
        else
          showSnackbar({
            message: approvedCount > 0 ? `${approvedText}. ${unaffordableText}` : unaffordableText,
            tone: 'warning',
          });
      },
    });
  }

  function markGiven({ id, title }: Transaction): void {
    setIsLocked(true);
    fulfillMutation.mutate(id, { onSuccess: () => confirmDecision(`Given: ${title}`) });
  }

  return { isLocked, approveRequest, approveAllRequests, markGiven };
}
