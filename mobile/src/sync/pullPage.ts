import type { PullOptions } from '../api/syncTransport';
import type { PullResponse } from '../api/types';
import { storeSyncState } from '../database/syncState';
import { formatTimestamp } from '../domain/calendar';
import { applyRecords } from './applyRecords';
import { getSyncState, type SyncContext } from './context';

/** Pulls the page after the stored cursor, and stores its records and its cursor together. */
export async function pullPage(context: SyncContext, options: PullOptions): Promise<PullResponse> {
  const { database, clock, transport, familyId } = context;
  const { cursor } = await database.read((executor) => getSyncState(executor, familyId));
  const page = await transport.pull(cursor, options);

  await database.write(async (executor) => {
    const syncState = await getSyncState(executor, familyId);
    // The database was reset during the request, so this page does not follow what it holds.
    if (syncState.cursor !== cursor) return;

    const lastSyncedAt = page.hasMore ? syncState.lastSyncedAt : formatTimestamp(clock.now());
    await applyRecords(executor, page.records);
    await storeSyncState(executor, { familyId, cursor: page.cursor, lastSyncedAt });
  });
  return page;
}
