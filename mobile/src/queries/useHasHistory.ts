import { transactions } from '../database/schema';
import { hasTransactions } from '../database/transactions';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Whether a child, task or reward has any transaction, which decides what removing it does. */
export function useHasHistory(recordId: string) {
  return useDatabaseQuery({
    key: ['hasHistory', recordId],
    tables: [transactions],
    read: (executor) => hasTransactions(executor, recordId),
  });
}
