import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import type { Executor } from '../database/openDatabase';
import { useRuntime } from '../runtime/RuntimeContext';

export interface SubscriptionOptions {
  /** While false, writes cause no read. A screen that stays mounted passes whether it is focused. */
  isSubscribed?: boolean;
}

interface DatabaseQuery<Data> extends SubscriptionOptions {
  key: QueryKey;
  /** A write to any of these runs `read` again. */
  tables: Table[];
  read: (executor: Executor) => Promise<Data>;
}

/** When `key` changes, as at midnight, the previous data stays on screen until the new data is read. */
export function useDatabaseQuery<Data>({
  key,
  tables,
  read,
  isSubscribed = true,
}: DatabaseQuery<Data>): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(read),
    meta: { tableNames: tables.map(getTableName) },
    placeholderData: keepPreviousData,
    subscribed: isSubscribed,
  });
}
