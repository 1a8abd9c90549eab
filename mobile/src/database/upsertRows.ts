import { getTableColumns, sql, type Table } from 'drizzle-orm';
import type { Executor } from './openDatabase';

/** Timestamps are stored in one fixed-width UTC form, so that they sort as text. */
function buildValueExpression(columnName: string, index: number): string {
  const value = `value ->> '$[${index}]'`;
  return columnName.endsWith('_at') ? `strftime('%Y-%m-%dT%H:%M:%fZ', ${value})` : value;
}

/**
 * Inserts `rows`, or updates those with the same primary key. A row that equals the stored one is not written,
 * so it causes no screen to read again. The rows cross the native bridge as one JSON parameter instead of one
 * parameter per value, which keeps a page of 1,000 rows fast.
 */
export async function upsertRows(
  executor: Executor,
  table: Table,
  rows: Record<string, unknown>[],
): Promise<void> {
  if (rows.length === 0) return;

  const columns = getTableColumns(table);
  const fields = Object.keys(columns);
  const names = Object.values(columns).map(({ name }) => name);
  const tuples = JSON.stringify(rows.map((row) => fields.map((field) => row[field])));
  const storedValues = sql.raw(names.map((name) => `"${name}"`).join(', '));
  const newValues = sql.raw(names.map((name) => `excluded."${name}"`).join(', '));

  // Without `where true`, SQLite would parse `on conflict` as a join condition.
  await executor.run(sql`
    insert into ${table} (${storedValues})
    select ${sql.raw(names.map(buildValueExpression).join(', '))} from json_each(${tuples}) where true
    on conflict do update set (${storedValues}) = (${newValues}) where (${storedValues}) is not (${newValues})
    returning 1`);
}
