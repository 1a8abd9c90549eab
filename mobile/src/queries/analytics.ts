import { readAnalytics } from '../database/analytics';
import type { LedgerFilter } from '../database/ledgerFilter';
import { children, rewards, tasks, transactions } from '../database/schema';
import { useDatabaseQuery, type SubscriptionOptions } from './useDatabaseQuery';

export function useAnalytics(filter: LedgerFilter, options: SubscriptionOptions) {
  return useDatabaseQuery({
    ...options,
    key: ['analytics', filter],
    tables: [children, tasks, rewards, transactions],
    read: (executor) => readAnalytics(executor, filter),
  });
}
