import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue, Unsubscribe } from '../services/types';
import { createMutex } from '../utils/createMutex';
import { applyMigrations } from './applyMigrations';
import migrations from './migrations.json';
import { runInTransaction } from './runInTransaction';

export type Executor = SqliteRemoteDatabase;
type Operation<Result> = (executor: Executor) => Promise<Result>;
type ChangeListener = (changedTableNames: ReadonlySet<string>) => void;

/** Reads and writes run one at a time: on one connection, a read would otherwise join an open transaction. */
export interface Database {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in one SQLite transaction, and notifies subscribers after the commit. */
  write: <Result>(operation: Operation<Result>) => Promise<Result>;
  subscribe: (listener: ChangeListener) => Unsubscribe;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:(?:insert|replace) into|update|delete from) "(\w+)"/;
const RETURNING_PATTERN = /\sreturning\s/;

/** A write that has a `returning` clause and returned no row has changed nothing. */
function findChangedTableName(statement: string, returnedRowCount: number): string | undefined {
  if (returnedRowCount === 0 && RETURNING_PATTERN.test(statement)) return undefined;
  return WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
}

function createExecutor(connection: SqlConnection, onTableWrite?: (tableName: string) => void): Executor {
  return drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await connection.execute(statement, parameters);
    const changedTableName = findChangedTableName(statement, rows.length);
    if (changedTableName) onTableWrite?.(changedTableName);
    return { rows: method === 'get' ? (rows[0] ?? []) : rows };
  });
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // Deleted rows are overwritten, so that erasing a family leaves none of its data in the file.
  await connection.execute('pragma secure_delete = on', []);
  await applyMigrations(connection, migrations);

  const runExclusive = createMutex();
  const listeners = new Set<ChangeListener>();

  async function write<Result>(operation: Operation<Result>): Promise<Result> {
    const changedTableNames = new Set<string>();
    const executor = createExecutor(connection, (tableName) => changedTableNames.add(tableName));
    const result = await runExclusive(() => runInTransaction(connection, () => operation(executor)));
    listeners.forEach((listener) => listener(changedTableNames));
    return result;
  }

  return {
    read: (operation) => runExclusive(() => operation(createExecutor(connection))),
    write,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
