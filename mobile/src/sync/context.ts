import type { SyncTransport } from '../api/syncTransport';
import type { Database, Executor } from '../database/openDatabase';
import { findSyncState, type SyncState } from '../database/syncState';
import type { Clock } from '../services/types';

export interface SyncContext {
  database: Database;
  clock: Clock;
  transport: SyncTransport;
  familyId: string;
}

export class FamilyMismatchError extends Error {}

/** Throws if the device erased the data of `familyId`, so that a request in flight cannot mix two families. */
export async function getSyncState(executor: Executor, familyId: string): Promise<SyncState> {
  const syncState = await findSyncState(executor);
  if (syncState?.familyId !== familyId) {
    throw new FamilyMismatchError(`the database does not belong to familyId ${familyId}`);
  }
  return syncState;
}
