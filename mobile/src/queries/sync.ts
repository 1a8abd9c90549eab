import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { dismissFailedChange, retryFailedChange } from '../commands/failedChanges';
import {
  countQueuedChanges,
  getRecordId,
  listFailedChanges,
  listQueuedChanges,
  type FailedChange,
} from '../database/changeQueue';
import type { Executor } from '../database/openDatabase';
import { failedChanges, queuedChanges, syncStates } from '../database/schema';
import { findSyncState } from '../database/syncState';
import { transactionRepository } from '../database/transactions';
import type { ChangeDetails } from '../domain/changeText';
import type { Change } from '../domain/entities';
import { useRuntime } from '../runtime/RuntimeContext';
import { createCommandHook } from './createCommandHook';
import { useDatabaseQuery } from './useDatabaseQuery';

export type FailedChangeDetails = FailedChange & ChangeDetails;

export function useConnection() {
  return useStore(useRuntime().syncLoop.store, (state) => state.connection);
}

export function useDownloadProgress() {
  return useStore(useRuntime().syncLoop.store, (state) => state.download);
}

/** Null until the first sync has finished. */
export function useLastSyncedAt() {
  return useDatabaseQuery({
    key: ['lastSyncedAt'],
    tables: [syncStates],
    read: async (executor) => (await findSyncState(executor))?.lastSyncedAt ?? null,
  });
}

export function useHasSynced() {
  return useDatabaseQuery({
    key: ['hasSynced'],
    tables: [syncStates],
    read: async (executor) => Boolean((await findSyncState(executor))?.lastSyncedAt),
  });
}

export function useQueuedChangeCount() {
  return useDatabaseQuery({ key: ['queuedChangeCount'], tables: [queuedChanges], read: countQueuedChanges });
}

async function addTransactions<Row extends { change: Change }>(
  executor: Executor,
  rows: Row[],
): Promise<(Row & ChangeDetails)[]> {
  const recordIds = rows.map(({ change }) => getRecordId(change));
  const transactions = await transactionRepository.listByIds(executor, recordIds);
  return rows.map((row) => ({
    ...row,
    transaction: transactions.find(({ id }) => id === getRecordId(row.change)),
  }));
}

/** The oldest `limit` changes that the server has not acknowledged. */
export function useQueuedChanges(limit: number) {
  return useDatabaseQuery({
    key: ['queuedChanges', limit],
    tables: [queuedChanges],
    read: async (executor): Promise<ChangeDetails[]> => {
      const rows = (await listQueuedChanges(executor, limit)).map((change) => ({ change }));
      return addTransactions(executor, rows);
    },
  });
}

export function useFailedChanges() {
  return useDatabaseQuery({
    key: ['failedChanges'],
    tables: [failedChanges],
    read: async (executor): Promise<FailedChangeDetails[]> =>
      addTransactions(executor, await listFailedChanges(executor)),
  });
}

/** Never rejects: it resolves to whether the sync succeeded, and a failure shows in `useConnection`. */
export function useSyncNow() {
  const { syncLoop } = useRuntime();
  return useMutation({ mutationFn: () => syncLoop.syncOnce() });
}

export const useRetryFailedChange = createCommandHook(retryFailedChange);
export const useDismissFailedChange = createCommandHook(dismissFailedChange);
