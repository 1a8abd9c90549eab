import { once } from 'node:events';
import type { ChangeResult, PushResponse } from '@tallyberry/mobile/src/api/types';
import { getRecordId } from '@tallyberry/mobile/src/database/changeQueue';
import { applyDecision } from '@tallyberry/mobile/src/domain/decisions';
import type { Change } from '@tallyberry/mobile/src/domain/entities';
import { waitForDelay } from '@tallyberry/mobile/src/sync/backoff';
import { type ApiRequest, type ApiResponse, getPushedChanges, getTimeoutSeconds } from '../faults/messages';
import type { Schemas } from '../seeds/seedClient';
import type { FamilyStore } from './FamilyStore';
import type { ServerState } from './state';

function storeDecision(store: FamilyStore, change: Schemas['DecideTransactionChange']): void {
  const { transactionId, action, decidedAt, actor = 'parent', rejectionNote = null } = change;
  const stored = store.transactions.get(transactionId)?.record;
  if (!stored) return;
  const decided = applyDecision(stored, { action, actor, decidedAt, rejectionNote });
  store.storeRecord(store.transactions, transactionId, decided);
}

/** Applies no conflict rule: the last record to arrive replaces the stored one. */
function storeChange(store: FamilyStore, change: Change): void {
  const id = getRecordId(change);
  switch (change.type) {
    case 'saveFamily': {
      store.updateFamily({ ...change.record, inviteCode: store.family.inviteCode });
      return;
    }
    case 'saveChild': {
      store.storeRecord(store.children, id, change.record);
      return;
    }
    case 'saveTask': {
      store.storeRecord(store.tasks, id, change.record);
      return;
    }
    case 'saveReward': {
      store.storeRecord(store.rewards, id, change.record);
      return;
    }
    case 'saveHouseRule': {
      store.storeRecord(store.houseRules, id, change.record);
      return;
    }
    case 'decideTransaction': {
      storeDecision(store, change);
      return;
    }
    case 'createTransaction':
      if (!store.transactions.has(id)) store.storeRecord(store.transactions, id, change.record);
  }
}

function applyChange(state: ServerState, store: FamilyStore, change: Change): ChangeResult {
  const { changeId } = change;
  const refusal = state.changeRefusals.find(({ type }) => type === change.type);
  if (refusal) {
    state.changeRefusals = state.changeRefusals.filter((other) => other !== refusal);
    return { changeId, status: refusal.status, code: refusal.code };
  }
  storeChange(store, change);
  return { changeId, status: 200 };
}

export function pushChanges(state: ServerState, store: FamilyStore, request: ApiRequest): ApiResponse {
  const changes = getPushedChanges(request);
  const results = changes.map((change) => {
    const result = store.resultsByChangeId.get(change.changeId) ?? applyChange(state, store, change);
    store.resultsByChangeId.set(change.changeId, result);
    return result;
  });
  const recordIds = new Set(changes.map(getRecordId));
  const records = store.readRecords((id) => recordIds.has(id));
  return { status: 200, body: { results, records } satisfies PushResponse };
}

export async function pullRecords(
  store: FamilyStore,
  request: ApiRequest,
  signal: AbortSignal,
): Promise<ApiResponse> {
  const since = request.url.searchParams.get('since');
  const timeoutMs = getTimeoutSeconds(request) * 1000;
  if (timeoutMs > 0 && !store.hasChanges(since)) {
    await Promise.any([once(store, 'change', { signal }), waitForDelay(timeoutMs, signal)]);
  }
  return { status: 200, body: store.readPage(since) };
}
