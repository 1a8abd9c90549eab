import { QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Database } from '../database/openDatabase';
import type { Unsubscribe } from '../services/types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
    mutationMeta: { shouldReportError: boolean };
  }
}

/** Queries read SQLite, so they ignore the network and go stale only when one of their tables is written. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // An unused result is dropped at once: reading it again is quick, and no screen opens on an old balance.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateOnWrite(queryClient: QueryClient, database: Database): Unsubscribe {
  return database.subscribe((changedTableNames) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) =>
        meta?.tableNames.some((tableName) => changedTableNames.has(tableName)) ?? false,
    });
  });
}

export function useRetryFailedQueries(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
}

/** Calls `onError` for each failed write whose screen does not show the error itself. */
export function useWriteErrorListener(onError: (error: unknown) => void): void {
  const queryClient = useQueryClient();
  const handleError = useEffectEvent(onError);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        const isFailure = event.type === 'updated' && event.action.type === 'error';
        if (isFailure && event.mutation.meta?.shouldReportError) handleError(event.mutation.state.error);
      }),
    [queryClient],
  );
}
