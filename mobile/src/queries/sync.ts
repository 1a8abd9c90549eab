import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { dismissFailedChange, retryFailedChange } from '../commands/failedChanges';
import { countQueuedChanges, listFailedChanges } from '../database/changeQueue';
import { failedChanges, queuedChanges, syncStates } from '../database/schema';
import { findSyncState } from '../database/syncState';
import { useRuntime } from '../runtime/RuntimeContext';
import { createCommandHook } from './createCommandHook';
import { useDatabaseQuery } from './useDatabaseQuery';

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

export function useFailedChanges() {
  return useDatabaseQuery({ key: ['failedChanges'], tables: [failedChanges], read: listFailedChanges });
}

/** For pull to refresh. A failure shows in `useConnection`. */
export function useSyncNow() {
  const { syncLoop } = useRuntime();
  return useMutation({ mutationFn: () => syncLoop.syncOnce() });
}

export const useRetryFailedChange = createCommandHook(retryFailedChange);
export const useDismissFailedChange = createCommandHook(dismissFailedChange);
