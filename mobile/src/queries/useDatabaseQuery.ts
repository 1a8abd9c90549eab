import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import type { Executor } from '../database/openDatabase';
import { useRuntime } from '../runtime/RuntimeContext';

interface DatabaseQuery<Data> {
  key: QueryKey;
  /** A write to any of these runs `read` again. */
  tables: Table[];
  read: (executor: Executor) => Promise<Data>;
}

/** When `key` changes, as at midnight, the previous data stays on screen until the new data is read. */
export function useDatabaseQuery<Data>({ key, tables, read }: DatabaseQuery<Data>): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(read),
    meta: { tableNames: tables.map(getTableName) },
    placeholderData: keepPreviousData,
  });
}
