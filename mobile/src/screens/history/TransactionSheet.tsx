import { Button } from '../../components/controls/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { formatCredits } from '../../domain/currency';
import { formatDay } from '../../domain/dateText';
import type { Transaction } from '../../domain/entities';
import { useFamily } from '../../queries/family';
import { useToday } from '../../queries/time';
import { HistoryRow } from './HistoryRow';
import type { Viewpoint } from './transactionText';
import { UndoAction } from './UndoAction';

interface TransactionSheetProps {
  transaction: Transaction;
  viewpoint: Viewpoint;
  onReview: (() => void) | undefined;
  onClose: () => void;
}

function getKindLabel({ kind, refId }: Transaction): string {
  const labels = {
    earn: refId === null ? 'Bonus' : 'Task',
    redeem: 'Reward',
    deduct: 'Deduction',
    adjust: 'Correction',
  };
  return labels[kind];
}

export function TransactionSheet({ transaction, viewpoint, onReview, onClose }: TransactionSheetProps) {
  const day = formatDay(transaction.localDate, useToday());
  const credits = formatCredits(Math.abs(transaction.amount), useFamily());

  const handleReview = () => {
    onClose();
    onReview?.();
  };

  return (
    <Sheet title={getKindLabel(transaction)} subtitle={`${day} · ${credits}`} onClose={onClose}>
      <HistoryRow transaction={transaction} viewpoint={viewpoint} />
      {onReview && transaction.status === 'pending' ? (
        <Button label="Approve or reject" onPress={handleReview} />
      ) : (
        <UndoAction transaction={transaction} audience={viewpoint.audience} />
      )}
    </Sheet>
  );
}
