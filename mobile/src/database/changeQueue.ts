import { desc, eq, inArray } from 'drizzle-orm';
import type { Change } from '../domain/entities';
import type { Executor } from './openDatabase';
import { failedChanges, queuedChanges } from './schema';
import { upsertRows } from './upsertRows';

export type FailedChange = typeof failedChanges.$inferSelect;

export function getRecordId(change: Change): string {
  return change.type === 'decideTransaction' ? change.transactionId : change.record.id;
}

export function enqueueChanges(executor: Executor, changes: Change[]): Promise<void> {
  const rows = changes.map((change) => ({
    changeId: change.changeId,
    recordId: getRecordId(change),
    change,
  }));
  return upsertRows(executor, queuedChanges, rows);
}

/** The oldest `limit` changes, in the order in which they were made. */
export async function listQueuedChanges(executor: Executor, limit: number): Promise<Change[]> {
  const rows = await executor.select().from(queuedChanges).orderBy(queuedChanges.sequence).limit(limit);
  return rows.map((row) => row.change);
}

export async function listQueuedRecordIds(executor: Executor): Promise<Set<string>> {
  const rows = await executor.selectDistinct({ recordId: queuedChanges.recordId }).from(queuedChanges);
  return new Set(rows.map((row) => row.recordId));
}

export function countQueuedChanges(executor: Executor): Promise<number> {
  return executor.$count(queuedChanges);
}

export async function dequeueChanges(executor: Executor, changeIds: string[]): Promise<void> {
  await executor.delete(queuedChanges).where(inArray(queuedChanges.changeId, changeIds));
}

export function storeFailedChanges(executor: Executor, failures: FailedChange[]): Promise<void> {
  return upsertRows(executor, failedChanges, failures);
}

export function listFailedChanges(executor: Executor): Promise<FailedChange[]> {
  return executor.select().from(failedChanges).orderBy(desc(failedChanges.failedAt));
}

export async function removeFailedChange(executor: Executor, changeId: string): Promise<Change | undefined> {
  const [row] = await executor.delete(failedChanges).where(eq(failedChanges.changeId, changeId)).returning();
  return row?.change;
}
