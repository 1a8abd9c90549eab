import type { Balance } from '../domain/balance';
import type { LocalDate } from '../domain/calendar';
import type { Child } from '../domain/entities';
import { getDayProgress, listTaskItems, type DayProgress } from '../domain/taskItems';
import { readBalance } from './childState';
import type { Executor } from './openDatabase';
import { childRepository, taskRepository } from './records';
import { listPendingTransactions } from './transactions';
import { listTaskUsages } from './usages';

export interface ChildSummary {
  child: Child;
  balance: Balance;
  progress: DayProgress;
  pendingCount: number;
}

/** One summary per child who is not archived. */
export async function readChildSummaries(executor: Executor, date: LocalDate): Promise<ChildSummary[]> {
  const children = (await childRepository.list(executor)).filter((child) => !child.archived);
  const tasks = await taskRepository.list(executor);
  const usages = await listTaskUsages(executor, tasks, date);
  const pendingTransactions = await listPendingTransactions(executor);

  return Promise.all(
    children.map(async (child) => ({
      child,
      balance: await readBalance(executor, child.id),
      progress: getDayProgress(listTaskItems(tasks, { child, children, date }, usages), child.id, date),
      pendingCount: pendingTransactions.filter(({ childId }) => childId === child.id).length,
    })),
  );
}
