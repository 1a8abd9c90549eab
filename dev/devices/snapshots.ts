import type { PullResponse } from '@tallyberry/mobile/src/api/types';
import type { Executor } from '@tallyberry/mobile/src/database/openDatabase';
import { findFamily } from '@tallyberry/mobile/src/database/records';
import { getEntityColumns } from '@tallyberry/mobile/src/database/repository';
import { children, houseRules, rewards, tasks, transactions } from '@tallyberry/mobile/src/database/schema';
import type { Child, HouseRule, Reward, Task, Transaction } from '@tallyberry/mobile/src/domain/entities';
import { type Schemas, type SeedClient, sendRequest } from '../seeds/seedClient';

/** Every synced record, deleted ones included, in a form that is the same for a device and a server. */
export interface Snapshot {
  family: Schemas['Family'] | undefined;
  children: Child[];
  tasks: Task[];
  rewards: Reward[];
  houseRules: HouseRule[];
  transactions: Transaction[];
}

export const EMPTY_SNAPSHOT: Snapshot = {
  family: undefined,
  children: [],
  tasks: [],
  rewards: [],
  houseRules: [],
  transactions: [],
};

export async function readDeviceSnapshot(executor: Executor): Promise<Snapshot> {
  return {
    family: await findFamily(executor),
    children: await executor.select(getEntityColumns(children)).from(children).orderBy(children.id),
    tasks: await executor.select(getEntityColumns(tasks)).from(tasks).orderBy(tasks.id),
    rewards: await executor.select(getEntityColumns(rewards)).from(rewards).orderBy(rewards.id),
    houseRules: await executor.select(getEntityColumns(houseRules)).from(houseRules).orderBy(houseRules.id),
    transactions: await executor
      .select(getEntityColumns(transactions))
      .from(transactions)
      .orderBy(transactions.id),
  };
}

function toDeviceRecords<Value extends { id: string; familyId?: string }>(records: Value[]) {
  return [...records]
    .sort((left, right) => (left.id < right.id ? -1 : 1))
    .map(({ familyId, ...record }) => record);
}

export function toSnapshot(records: Schemas['Records']): Snapshot {
  return {
    family: records.family,
    children: toDeviceRecords(records.children).map(({ balance, lifetimeEarned, ...child }) => child),
    tasks: toDeviceRecords(records.tasks),
    rewards: toDeviceRecords(records.rewards),
    houseRules: toDeviceRecords(records.houseRules),
    transactions: toDeviceRecords(records.transactions),
  };
}

/** Reads a family whose ledger fits in one page, without the app's sync code. */
export async function readServerRecords(client: SeedClient): Promise<Schemas['Records']> {
  const { records, hasMore } = await sendRequest<PullResponse>(client, 'GET', '/sync/pull');
  if (hasMore) throw new Error('the family has more transactions than one page holds');
  return records;
}
