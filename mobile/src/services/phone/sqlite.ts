import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../types';
import { createStatementCache } from './statementCache';

const DATABASE_NAME = 'tallyberry.db';
const STATEMENT_CACHE_CAPACITY = 100;

export async function openConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync('PRAGMA journal_mode = WAL');
  const runWithStatement = createStatementCache(
    (source) => database.prepareAsync(source),
    STATEMENT_CACHE_CAPACITY,
  );

  return {
    execute: (source, parameters) =>
      runWithStatement(source, async (statement) => {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return result.getAllAsync();
      }),
  };
}
