import { and, desc, eq, gt, gte, ne, or, sql } from 'drizzle-orm';
import type { DateRange, LocalDate } from '../domain/calendar';
import type { Child, Transaction } from '../domain/entities';
import { refreshDailyTotals } from './dailyTotals';
import { buildLedgerCondition } from './ledgerFilter';
import type { Executor } from './openDatabase';
import { createRepository, getEntityColumns, type Repository } from './repository';
import { IS_PENDING, IS_UNFULFILLED, transactions } from './schema';

const rowRepository: Repository<Transaction> = createRepository(transactions);

export const transactionRepository: Repository<Transaction> = {
  listByIds: rowRepository.listByIds,
  async store(executor, records, state) {
    await rowRepository.store(executor, records, state);
    await refreshDailyTotals(executor, records);
  },
  async remove(executor, ids) {
    const removedRecords = await rowRepository.listByIds(executor, ids);
    await rowRepository.remove(executor, ids);
    await refreshDailyTotals(executor, removedRecords);
  },
};

function selectTransactions(executor: Executor) {
  return executor.select(getEntityColumns(transactions)).from(transactions);
}

/** Whether any transaction belongs to the child, task or reward with id `recordId`. */
export async function hasTransactions(executor: Executor, recordId: string): Promise<boolean> {
  const rows = await selectTransactions(executor)
    .where(or(eq(transactions.childId, recordId), eq(transactions.refId, recordId)))
    .limit(1);
  return rows.length > 0;
}

export function listPendingTransactions(executor: Executor): Promise<Transaction[]> {
  return selectTransactions(executor).where(IS_PENDING).orderBy(transactions.createdAt, transactions.id);
}

/** The latest `limit` approved redemptions that are not marked given, newest first. */
export function listUnfulfilledRedemptions(executor: Executor, limit: number): Promise<Transaction[]> {
  return selectTransactions(executor)
    .where(IS_UNFULFILLED)
    .orderBy(desc(transactions.createdAt))
    .limit(limit);
}

export function countUnfulfilledRedemptions(executor: Executor): Promise<number> {
  return executor.$count(transactions, IS_UNFULFILLED);
}

/** Every child's transactions on the days of `range`, oldest first. */
export function listTransactionsInRange(executor: Executor, range: DateRange): Promise<Transaction[]> {
  return selectTransactions(executor)
    .where(buildLedgerCondition(transactions, { childId: null, range }))
    .orderBy(transactions.localDate, transactions.createdAt, transactions.id);
}

export type HistoryCursor = Pick<Transaction, 'localDate' | 'createdAt' | 'id'>;

/** Up to `limit` of a child's transactions that precede `cursor`, newest first. */
export function listHistory(
  executor: Executor,
  { childId, cursor, limit }: { childId: string; cursor: HistoryCursor | null; limit: number },
): Promise<Transaction[]> {
  const precedesCursor = cursor
    ? sql`(local_date, created_at, id) < (${cursor.localDate}, ${cursor.createdAt}, ${cursor.id})`
    : undefined;
  return selectTransactions(executor)
    .where(and(eq(transactions.childId, childId), precedesCursor))
    .orderBy(desc(transactions.localDate), desc(transactions.createdAt), desc(transactions.id))
    .limit(limit);
}

/** The credits from `startDate` on that a parent gave or approved after `child.lastCelebratedAt`, oldest first. */
export function listUncelebratedEarnings(
  executor: Executor,
  child: Pick<Child, 'id' | 'lastCelebratedAt'>,
  startDate: LocalDate,
): Promise<Transaction[]> {
  // A completion that needs no approval is decided at the instant of its creation.
  const isFromParent = or(
    eq(transactions.actor, 'parent'),
    ne(transactions.decidedAt, transactions.createdAt),
  );
  return selectTransactions(executor)
    .where(
      and(
        eq(transactions.childId, child.id),
        gte(transactions.localDate, startDate),
        eq(transactions.kind, 'earn'),
        eq(transactions.status, 'approved'),
        gt(transactions.decidedAt, child.lastCelebratedAt ?? ''),
        isFromParent,
      ),
    )
    .orderBy(transactions.decidedAt);
}
