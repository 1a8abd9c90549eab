import { StatusPill } from '../../components/display/StatusPill';
import { Text } from '../../components/display/Text';
import { formatSignedNumber } from '../../domain/currency';
import type { StatusReason, Transaction, TransactionKind } from '../../domain/entities';
import type { ColorName } from '../../theme/buildTheme';
import type { Audience } from './transactionText';

const REJECTION_LABELS: Partial<Record<StatusReason, string>> = {
  duplicate: 'Not counted',
  undone: 'Undone',
  withdrawn: 'Withdrawn',
};

const AMOUNT_COLORS: Record<TransactionKind, ColorName> = {
  earn: 'success',
  redeem: 'text',
  deduct: 'danger',
  adjust: 'text',
};

interface TransactionResultProps {
  transaction: Transaction;
  audience: Audience;
}

/** The amount of a transaction that counts, or the status of one that does not. */
export function TransactionResult({ transaction, audience }: TransactionResultProps) {
  const { status, statusReason, kind, amount } = transaction;

  if (status === 'approved') {
    return (
      <Text variant="amount" color={AMOUNT_COLORS[kind]}>
        {formatSignedNumber(amount)}
      </Text>
    );
  }
  if (status === 'pending') return <StatusPill label="Pending" tone="warning" icon="time" />;

  const label = statusReason && REJECTION_LABELS[statusReason];
  if (label) return <StatusPill label={label} tone="neutral" />;
  return audience === 'child' ? (
    <StatusPill label="Not this time" tone="neutral" />
  ) : (
    <StatusPill label="Rejected" tone="danger" />
  );
}
