import initSqlJs from 'sql.js';
import type { SqlConnection } from '../services/types';

/** An empty in-memory SQLite database. */
export async function openSqlJsConnection(): Promise<SqlConnection & { close: () => void }> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    execute: (statement, parameters) =>
      new Promise((resolve) => resolve(database.exec(statement, parameters)[0]?.values ?? [])),
    close: () => database.close(),
  };
}
