import type { SqlConnection } from '../services/types';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate', []);
  try {
    const result = await operation();
    await connection.execute('commit', []);
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and this statement fails.
    await Promise.allSettled([connection.execute('rollback', [])]);
    throw error;
  }
}
