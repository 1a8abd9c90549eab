import { and, eq, sql, type AnyColumn } from 'drizzle-orm';
import type { Transaction } from '../domain/entities';
import type { Executor } from './openDatabase';
import { dailyTotals, IS_PENDING, transactions } from './schema';

/** Recomputes, from the ledger, the totals of every day that `changedTransactions` belong to. */
export async function refreshDailyTotals(
  executor: Executor,
  changedTransactions: Transaction[],
): Promise<void> {
  if (changedTransactions.length === 0) return;

  const days = JSON.stringify(changedTransactions.map(({ childId, localDate }) => [childId, localDate]));
  await executor.run(sql`
    replace into ${dailyTotals} (child_id, local_date, completion_count, pending_completion_count,
      bonus_count, redemption_count, earned, spent, deducted, net_amount)
    select child_id, local_date,
      count(*) filter (where status = 'approved' and kind = 'earn' and ref_id is not null),
      count(*) filter (where status = 'pending' and kind = 'earn' and ref_id is not null),
      count(*) filter (where status = 'approved' and kind = 'earn' and ref_id is null),
      count(*) filter (where status = 'approved' and kind = 'redeem'),
      total(amount) filter (where status = 'approved' and kind = 'earn'),
      total(-amount) filter (where status = 'approved' and kind = 'redeem'),
      total(-amount) filter (where status = 'approved' and kind = 'deduct'),
      total(amount) filter (where status = 'approved')
    from (select distinct value ->> 0 as child_id, value ->> 1 as local_date from json_each(${days}))
    left join ${transactions} using (child_id, local_date)
    group by child_id, local_date`);
}

/** Unlike `sum`, SQLite's `total` is 0 when there are no rows. */
export function sumColumn(column: AnyColumn) {
  return sql<number>`total(${column})`;
}

function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('aggregate query on daily_totals returned no row');
  return row;
}

/** One statement, because a tap waits for it. */
export async function sumBalanceTotals(executor: Executor, childId: string) {
  const pendingRedemptionSum = executor
    .select({ amount: sumColumn(transactions.amount) })
    .from(transactions)
    .where(and(IS_PENDING, eq(transactions.childId, childId), eq(transactions.kind, 'redeem')));
  const rows = await executor
    .select({
      approvedSum: sumColumn(dailyTotals.netAmount),
      earnedSum: sumColumn(dailyTotals.earned),
      reservedSum: sql<number>`abs(${pendingRedemptionSum})`,
    })
    .from(dailyTotals)
    .where(eq(dailyTotals.childId, childId));
  return getOnlyRow(rows);
}

/** `completionEpochDays` holds the days with a pending or approved completion, in ascending order. */
export async function sumActivityTotals(executor: Executor, childId: string) {
  const rows = await executor
    .select({
      lifetimeEarned: sumColumn(dailyTotals.earned),
      completionCount: sumColumn(dailyTotals.completionCount),
      redemptionCount: sumColumn(dailyTotals.redemptionCount),
      bonusCount: sumColumn(dailyTotals.bonusCount),
      mostCompletionsInADay: sql<number>`coalesce(max(${dailyTotals.completionCount}), 0)`,
      completionEpochDays: sql`json_group_array(unixepoch(local_date) / 86400)
        filter (where completion_count + pending_completion_count > 0)`.mapWith(parseSortedNumbers),
    })
    .from(dailyTotals)
    .where(eq(dailyTotals.childId, childId));
  return getOnlyRow(rows);
}

function parseSortedNumbers(jsonArray: string): number[] {
  return (JSON.parse(jsonArray) as number[]).sort((left, right) => left - right);
}
