import { ApiError } from '../api/ApiError';
import type { PushResponse } from '../api/types';
import {
  dequeueChanges,
  getRecordId,
  listQueuedChanges,
  storeFailedChanges,
  type FailedChange,
} from '../database/changeQueue';
import type { Executor } from '../database/openDatabase';
import { storeSyncState } from '../database/syncState';
import { formatTimestamp } from '../domain/calendar';
import type { Change } from '../domain/entities';
import { applyRecords } from './applyRecords';
import { getSyncState, type SyncContext } from './context';

export const MAX_BATCH_SIZE = 200;
const NO_RECORDS = { members: [], children: [], tasks: [], rewards: [], houseRules: [], transactions: [] };

async function applyPushResponse(executor: Executor, changes: Change[], response: PushResponse, now: number) {
  const failures = changes.flatMap((change, index): FailedChange[] => {
    const result = response.results[index];
    if (!result) throw new Error(`push response has no result for changeId ${change.changeId}`);
    if (result.status === 200) return [];
    return [
      {
        changeId: change.changeId,
        change,
        code: result.code ?? 'invalid_request',
        failedAt: formatTimestamp(now),
      },
    ];
  });
  const changeIds = changes.map((change) => change.changeId);
  const failedRecordIds = failures.map((failure) => getRecordId(failure.change));

  await dequeueChanges(executor, changeIds);
  await storeFailedChanges(executor, failures);
  await applyRecords(executor, response.records, failedRecordIds);
}

/** A refused request returns no records, so the row is removed and a full pull restores the server's version. */
function failRefusedChange({ database, clock, familyId }: SyncContext, change: Change, error: ApiError) {
  const result = { changeId: change.changeId, status: 400, code: error.code ?? undefined };
  return database.write(async (executor) => {
    await storeSyncState(executor, { ...(await getSyncState(executor, familyId)), cursor: null });
    await applyPushResponse(executor, [change], { results: [result], records: NO_RECORDS }, clock.now());
  });
}

/** A proxy's 413 is about the batch. Its 400 is not, and would otherwise fail every queued change in turn. */
function isBatchRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 413 || (error.status === 400 && error.code !== null));
}

/** Halves a batch that the server refuses as a whole, until the change at fault is alone. */
async function pushBatch(context: SyncContext, changes: Change[]): Promise<void> {
  try {
    const response = await context.transport.push(changes);
    await context.database.write(async (executor) => {
      await getSyncState(executor, context.familyId);
      await applyPushResponse(executor, changes, response, context.clock.now());
    });
  } catch (error) {
    if (!isBatchRefusal(error)) throw error;
    const [firstChange] = changes;
    if (firstChange && changes.length === 1) return failRefusedChange(context, firstChange, error);

    const middleIndex = Math.ceil(changes.length / 2);
    await pushBatch(context, changes.slice(0, middleIndex));
    await pushBatch(context, changes.slice(middleIndex));
  }
}

/** Pushes until the queue is empty. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const changes = await context.database.read(async (executor) => {
    await getSyncState(executor, context.familyId);
    return listQueuedChanges(executor, MAX_BATCH_SIZE);
  });
  if (changes.length === 0) return;

  await pushBatch(context, changes);
  await pushChanges(context);
}
