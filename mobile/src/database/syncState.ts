import { isTable } from 'drizzle-orm';
import type { Executor } from './openDatabase';
import * as schema from './schema';
import { upsertRows } from './upsertRows';

export type SyncState = typeof schema.syncStates.$inferSelect;

export async function findSyncState(executor: Executor): Promise<SyncState | undefined> {
  const [syncState] = await executor.select().from(schema.syncStates);
  return syncState;
}

export function storeSyncState(executor: Executor, syncState: SyncState): Promise<void> {
  return upsertRows(executor, schema.syncStates, [syncState]);
}

/** Deletes every row of every table, then assigns the empty database to `familyId`, if there is one. */
export async function resetDatabase(executor: Executor, familyId: string | null): Promise<void> {
  for (const table of Object.values(schema)) {
    if (isTable(table)) await executor.delete(table);
  }
  if (familyId !== null) await storeSyncState(executor, { familyId, cursor: null, lastSyncedAt: null });
}
