import { and, between, inArray, like, ne, type SQL } from 'drizzle-orm';
import { getWeek, type LocalDate } from '../domain/calendar';
import type { Reward, Task } from '../domain/entities';
import { ONE_TIME_KEY_SUFFIX, type Usage } from '../domain/usageLimits';
import type { Executor } from './openDatabase';
import { IS_PENDING, transactions } from './schema';

function selectUsages(executor: Executor, ...conditions: SQL[]) {
  const { id, childId, kind, refId, status, actor, createdAt, localDate, fulfilledAt, limitKey } =
    transactions;
  return executor
    .select({ id, childId, kind, refId, status, actor, createdAt, localDate, fulfilledAt, limitKey })
    .from(transactions)
    .where(and(ne(status, 'rejected'), ...conditions));
}

function refersToAny(records: { id: string }[]): SQL {
  return inArray(
    transactions.refId,
    records.map((record) => record.id),
  );
}

function isInWeek(date: LocalDate): SQL {
  const { startDate, endDate } = getWeek(date);
  return between(transactions.localDate, startDate, endDate);
}

/** The completions of `tasks` in the week of `date`, and those of one-time tasks on any day. */
export function listTaskUsages(executor: Executor, tasks: Task[], date: LocalDate): Promise<Usage[]> {
  const oneTimeTasks = tasks.filter((task) => task.isOneTime);
  const hasOneTimeKey = like(transactions.limitKey, `%${ONE_TIME_KEY_SUFFIX}`);
  return selectUsages(executor, refersToAny(tasks), isInWeek(date))
    .union(selectUsages(executor, refersToAny(oneTimeTasks), hasOneTimeKey))
    .orderBy(transactions.createdAt);
}

/** The redemptions of `rewards` in the week of `date`, and every pending transaction. */
export function listRewardUsages(executor: Executor, rewards: Reward[], date: LocalDate): Promise<Usage[]> {
  return selectUsages(executor, refersToAny(rewards), isInWeek(date))
    .union(selectUsages(executor, IS_PENDING))
    .orderBy(transactions.createdAt);
}
