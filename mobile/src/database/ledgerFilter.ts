import { and, between, eq, sql, type AnyColumn } from 'drizzle-orm';
import type { DateRange } from '../domain/calendar';
import { children } from './schema';

export interface LedgerFilter {
  /** Null selects every child, archived ones included. */
  childId: string | null;
  range: DateRange;
}

/** Always constrains the child, even for the whole family: the indexes on the day start with that column. */
export function buildLedgerCondition(
  table: { childId: AnyColumn; localDate: AnyColumn },
  { childId, range }: LedgerFilter,
) {
  return and(
    childId === null ? sql`${table.childId} in (select id from ${children})` : eq(table.childId, childId),
    between(table.localDate, range.startDate, range.endDate),
  );
}
