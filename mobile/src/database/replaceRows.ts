import { getTableColumns, sql, type Table } from 'drizzle-orm';
import type { Executor } from './openDatabase';

/** Timestamps are stored in one fixed-width UTC form, so that they sort as text. */
function buildValueExpression(field: string, columnName: string): string {
  const value = `value ->> '$.${field}'`;
  return columnName.endsWith('_at') ? `strftime('%Y-%m-%dT%H:%M:%fZ', ${value})` : value;
}

/**
 * Inserts `rows`, replacing any with the same primary key. They cross the native bridge as one JSON
 * parameter instead of one parameter per value, which keeps a page of 1,000 rows fast.
 */
export async function replaceRows(executor: Executor, table: Table, rows: object[]): Promise<void> {
  if (rows.length === 0) return;

  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, column]) => `"${column.name}"`).join(', ');
  const values = columns.map(([field, column]) => buildValueExpression(field, column.name)).join(', ');
  await executor.run(sql`
    replace into ${table} (${sql.raw(columnNames)})
    select ${sql.raw(values)} from json_each(${JSON.stringify(rows)})`);
}
