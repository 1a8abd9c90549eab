import initSqlJs from 'sql.js';
import type { SqlConnection } from '../services/types';

/** An empty in-memory SQLite database. */
export async function openSqlJsConnection(): Promise<SqlConnection & { close: () => void }> {
  const { Database } = await initSqlJs();
  const database = new Database();
  // sql.js emulates a file system, on which a journal file and file locks make every statement slower.
  database.run('pragma journal_mode = memory; pragma locking_mode = exclusive');

  return {
    execute: (statement, parameters) =>
      new Promise((resolve) => resolve(database.exec(statement, parameters)[0]?.values ?? [])),
    close: () => database.close(),
  };
}
