import { and, count, desc, eq } from 'drizzle-orm';
import { fillDays, type Analytics, type PeriodTotals, type RankedItem } from '../domain/analytics';
import { sumColumn } from './dailyTotals';
import { buildLedgerCondition, type LedgerFilter } from './ledgerFilter';
import type { Executor } from './openDatabase';
import { dailyTotals, rewards, tasks, transactions } from './schema';

const TOP_ITEM_COUNT = 5;

async function listDayTotals(executor: Executor, filter: LedgerFilter): Promise<PeriodTotals[]> {
  const rows = await executor
    .select({
      date: dailyTotals.localDate,
      completionCount: sumColumn(dailyTotals.completionCount),
      earned: sumColumn(dailyTotals.earned),
      spent: sumColumn(dailyTotals.spent),
      deducted: sumColumn(dailyTotals.deducted),
    })
    .from(dailyTotals)
    .where(buildLedgerCondition(dailyTotals, filter))
    .groupBy(dailyTotals.localDate);
  return fillDays(filter.range, new Map(rows.map(({ date, ...totals }) => [date, totals])));
}

/** Groups by id, so that a renamed task or reward is one row with its current title. */
function listTopItems(
  executor: Executor,
  table: typeof tasks | typeof rewards,
  filter: LedgerFilter,
): Promise<RankedItem[]> {
  const uses = executor
    .select({ refId: transactions.refId, useCount: count().as('use_count') })
    .from(transactions)
    .where(and(buildLedgerCondition(transactions, filter), eq(transactions.status, 'approved')))
    .groupBy(transactions.refId)
    .as('uses');

  return executor
    .select({ id: table.id, title: table.title, icon: table.icon, useCount: uses.useCount })
    .from(uses)
    .innerJoin(table, eq(table.id, uses.refId))
    .orderBy(desc(uses.useCount), table.sortIndex)
    .limit(TOP_ITEM_COUNT);
}

/** Reads only the rows in `filter.range`, so its cost does not grow with the length of the history. */
export async function readAnalytics(executor: Executor, filter: LedgerFilter): Promise<Analytics> {
  return {
    days: await listDayTotals(executor, filter),
    topTasks: await listTopItems(executor, tasks, filter),
    topRewards: await listTopItems(executor, rewards, filter),
  };
}
