import { enqueueChanges } from '../database/changeQueue';
import { transactionRepository } from '../database/transactions';
import { formatTimestamp } from '../domain/calendar';
import type { Transaction } from '../domain/entities';
import { createChangeHeader, type WriteScope } from './context';

type TransactionFields = Pick<Transaction, 'childId' | 'kind' | 'title' | 'amount' | 'actor'> &
  Partial<Pick<Transaction, 'refId' | 'localDate' | 'statusReason' | 'limitKey' | 'limitCount'>> & {
    needsApproval?: boolean;
  };

/** A parent's own transaction is approved at once, whatever `needsApproval` says. */
export async function appendTransaction(
  scope: WriteScope,
  { needsApproval = false, ...fields }: TransactionFields,
): Promise<Transaction> {
  const createdAt = formatTimestamp(scope.now);
  const isPending = needsApproval && fields.actor === 'child';
  const record: Transaction = {
    id: scope.generateId(),
    refId: null,
    status: isPending ? 'pending' : 'approved',
    statusReason: null,
    parentUid: fields.actor === 'parent' ? scope.parentUid : null,
    createdAt,
    localDate: scope.today,
    decidedAt: isPending ? null : createdAt,
    fulfilledAt: null,
    rejectionNote: null,
    limitKey: null,
    limitCount: null,
    deviceId: scope.deviceId,
    ...fields,
  };

  await transactionRepository.store(scope.executor, [record], { synced: false });
  await enqueueChanges(scope.executor, [{ ...createChangeHeader(scope), type: 'createTransaction', record }]);
  return record;
}
