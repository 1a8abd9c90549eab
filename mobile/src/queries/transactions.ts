import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { correctBalance, deductCredits, giveBonus } from '../commands/balanceChanges';
import {
  approveTransaction,
  approveTransactions,
  fulfillAllRedemptions,
  fulfillRedemption,
  rejectTransaction,
  undoTransaction,
} from '../commands/decisions';
import { transactions } from '../database/schema';
import {
  countUnfulfilledRedemptions,
  hasTransactions,
  listHistory,
  listPendingTransactions,
  listUncelebratedEarnings,
  listUnfulfilledRedemptions,
  type HistoryCursor,
} from '../database/transactions';
import { addDays } from '../domain/calendar';
import type { Child, Transaction } from '../domain/entities';
import { useRuntime } from '../runtime/RuntimeContext';
import { createCommandHook } from './createCommandHook';
import { useToday } from './time';
import { useDatabaseQuery } from './useDatabaseQuery';

const HISTORY_PAGE_SIZE = 40;
const MAX_UNFULFILLED_COUNT = 100;
const MAX_UNCELEBRATED_DAYS = 30;

/** One read, so that an approved redemption moves from the first list to the second in one render. */
export function useApprovals() {
  return useDatabaseQuery({
    key: ['approvals'],
    tables: [transactions],
    read: async (executor) => ({
      pendingTransactions: await listPendingTransactions(executor),
      unfulfilledRedemptions: await listUnfulfilledRedemptions(executor, MAX_UNFULFILLED_COUNT),
      unfulfilledCount: await countUnfulfilledRedemptions(executor),
    }),
  });
}

/** Whether the child, task or reward with id `recordId` has history, and so cannot be deleted. */
export function useHasTransactions(recordId: string) {
  return useDatabaseQuery({
    key: ['hasTransactions', recordId],
    tables: [transactions],
    read: (executor) => hasTransactions(executor, recordId),
  });
}

export function useUncelebratedEarnings({ id, lastCelebratedAt }: Child) {
  const startDate = addDays(useToday(), -MAX_UNCELEBRATED_DAYS);
  return useDatabaseQuery({
    key: ['uncelebratedEarnings', id, lastCelebratedAt, startDate],
    tables: [transactions],
    read: (executor) => listUncelebratedEarnings(executor, { id, lastCelebratedAt }, startDate),
  });
}

function flattenPages({ pages }: InfiniteData<Transaction[]>): Transaction[] {
  return pages.flat();
}

/** A child's transactions, newest first, one page per `fetchNextPage`. */
export function useHistory(childId: string) {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['history', childId],
    queryFn: ({ pageParam: cursor }) =>
      database.read((executor) => listHistory(executor, { childId, cursor, limit: HISTORY_PAGE_SIZE })),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (lastPage) => lastPage[HISTORY_PAGE_SIZE - 1],
    select: flattenPages,
    meta: { tableNames: [getTableName(transactions)] },
  });
}

export const useGiveBonus = createCommandHook(giveBonus);
export const useDeductCredits = createCommandHook(deductCredits);
export const useCorrectBalance = createCommandHook(correctBalance);
export const useApproveTransaction = createCommandHook(approveTransaction);
export const useApproveTransactions = createCommandHook(approveTransactions);
export const useRejectTransaction = createCommandHook(rejectTransaction);
export const useFulfillRedemption = createCommandHook(fulfillRedemption);
export const useFulfillAllRedemptions = createCommandHook(fulfillAllRedemptions);
export const useUndoTransaction = createCommandHook(undoTransaction);
