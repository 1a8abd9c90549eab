import type { PushResponse, Records } from '@tallyberry/mobile/src/api/types';
import { getWeekIndex } from '@tallyberry/mobile/src/domain/calendar';
import type { Change, Task, Transaction } from '@tallyberry/mobile/src/domain/entities';
import { toSnapshot } from '../devices/snapshots';
import type { ApiResponse } from '../faults/messages';
import { groupFieldEdits, readField } from './fieldEdits';
import { groupBy } from './groupBy';

interface Outcome {
  /** Every change that a command queued. */
  changes: Change[];
  /** Every response of the server, oldest first. */
  responses: ApiResponse[];
  /** The server's records once every device has synced. */
  records: Records;
}

function listBodies(responses: ApiResponse[]): Partial<PushResponse>[] {
  return responses.map(({ body }) => body as Partial<PushResponse>);
}

function sumApproved(transactions: Transaction[]): number {
  return transactions.reduce((sum, { status, amount }) => (status === 'approved' ? sum + amount : sum), 0);
}

function checkNoRequestFailed({ responses }: Outcome): void {
  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
}

function checkEachTransactionIsStoredOnce({ changes, records }: Outcome): void {
  const created = changes.flatMap((change) => (change.type === 'createTransaction' ? change.record : []));
  const listIds = (transactions: Transaction[]) => transactions.map(({ id }) => id).sort();
  expect(listIds(records.transactions)).toEqual(listIds(created));

  const amountsById = new Map(created.map(({ id, amount }) => [id, amount]));
  const canBeCapped = ({ kind }: Transaction) => kind === 'deduct' || kind === 'adjust';
  const changedTransactions = records.transactions.filter(({ id, amount }) => amount !== amountsById.get(id));
  expect(changedTransactions.filter((transaction) => !canBeCapped(transaction))).toEqual([]);
}

function checkBalancesMatchLedger({ records }: Outcome): void {
  for (const child of records.children) {
    const ledger = records.transactions.filter(({ childId }) => childId === child.id);
    const lifetimeEarned = sumApproved(ledger.filter(({ kind }) => kind === 'earn'));
    expect(child).toMatchObject({ balance: sumApproved(ledger), lifetimeEarned });
  }
}

function checkNoBalanceWasNegative({ responses }: Outcome): void {
  const childVersions = listBodies(responses).flatMap(({ records }) => records?.children ?? []);
  expect(childVersions.filter(({ balance = 0 }) => balance < 0)).toEqual([]);
}

/** Independent of `limitKey`, so that a wrong key on the device is a failure too. */
function getOccurrenceKey(task: Task, { childId, localDate }: Transaction): string {
  const owner = task.assignmentMode === 'perChild' ? childId : 'family';
  if (task.isOneTime) return owner;
  return `${owner} ${task.frequency === 'weekly' ? getWeekIndex(localDate) : localDate}`;
}

function checkCompletionLimits({ records }: Outcome): void {
  for (const task of records.tasks.filter(({ frequency }) => frequency !== 'unlimited')) {
    const completions = records.transactions.filter(
      ({ refId, status }) => refId === task.id && status !== 'rejected',
    );
    const groups = groupBy(completions, (completion) => getOccurrenceKey(task, completion));
    expect([...groups.values()].filter((group) => group.length > 1)).toEqual([]);
  }
}

/** Only a parent's explicit approval can exceed the weekly stock. */
function checkWeeklyStock({ changes, records }: Outcome): void {
  const approvedIds = changes.flatMap((change) =>
    change.type === 'decideTransaction' && change.action === 'approve' ? change.transactionId : [],
  );
  for (const reward of records.rewards) {
    const redemptions = records.transactions.filter(
      ({ id, refId, status }) => refId === reward.id && status === 'approved' && !approvedIds.includes(id),
    );
    const groups = groupBy(
      redemptions,
      ({ childId, localDate }) => `${reward.stockPerChild ? childId : 'family'} ${getWeekIndex(localDate)}`,
    );
    expect([...groups.values()].filter((group) => group.length > (reward.weeklyStock ?? Infinity))).toEqual(
      [],
    );
  }
}

function checkNoRecordWithHistoryIsDeleted({ records }: Outcome): void {
  const referencedIds = new Set(records.transactions.flatMap(({ childId, refId }) => [childId, refId]));
  const listRecords = [...records.children, ...records.tasks, ...records.rewards];
  expect(listRecords.filter(({ id, deleted }) => deleted && referencedIds.has(id))).toEqual([]);
}

/** A status leaves `pending` once. After that, only an undo changes it. */
function checkFirstDecisionStands({ responses }: Outcome): void {
  const latestVersions = new Map<string, Transaction>();
  for (const version of listBodies(responses).flatMap(({ records }) => records?.transactions ?? [])) {
    const previous = latestVersions.get(version.id);
    if (previous && previous.status !== 'pending' && version.statusReason !== 'undone') {
      expect(version).toMatchObject({ id: previous.id, status: previous.status });
    }
    latestVersions.set(version.id, version);
  }
}

function checkRepeatedChangeHasOneResult({ responses }: Outcome): void {
  const results = listBodies(responses).flatMap((body) => body.results ?? []);
  const groups = [...groupBy(results, ({ changeId }) => changeId).values()];
  expect(groups.filter((group) => new Set(group.map(({ code }) => code)).size > 1)).toEqual([]);
}

function checkLatestEditWinsPerField({ changes, records }: Outcome): void {
  const snapshot = toSnapshot(records);
  for (const [path, edits] of groupFieldEdits(changes)) {
    const time = Math.max(...edits.map((edit) => edit.time));
    expect(edits).toContainEqual({ path, time, value: readField(snapshot, path) });
  }
}

export function checkServerInvariants(outcome: Outcome): void {
  checkNoRequestFailed(outcome);
  checkEachTransactionIsStoredOnce(outcome);
  checkBalancesMatchLedger(outcome);
  checkNoBalanceWasNegative(outcome);
  checkCompletionLimits(outcome);
  checkWeeklyStock(outcome);
  checkNoRecordWithHistoryIsDeleted(outcome);
  checkFirstDecisionStands(outcome);
  checkRepeatedChangeHasOneResult(outcome);
  checkLatestEditWinsPerField(outcome);
}
