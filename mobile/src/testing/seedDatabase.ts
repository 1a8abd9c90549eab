import type { Database } from '../database/openDatabase';
import { storeSyncState } from '../database/syncState';
import type { Child, Family, HouseRule, Member, Reward, Task, Transaction } from '../domain/entities';
import { applyRecords } from '../sync/applyRecords';
import { NOW } from './builders';

export interface SeedRecords {
  members?: Member[];
  children?: Child[];
  tasks?: Task[];
  rewards?: Reward[];
  houseRules?: HouseRule[];
  transactions?: Transaction[];
}

export function assignSortIndexes<Entity>(records: Entity[] = []): Entity[] {
  return records.map((record, sortIndex) => ({ ...record, sortIndex }));
}

/** Leaves `database` as a finished first sync would. Lists keep the order in which they are given. */
export function seedDatabase(database: Database, family: Family, records: SeedRecords): Promise<void> {
  return database.write(async (executor) => {
    await storeSyncState(executor, { familyId: family.id, cursor: NOW, lastSyncedAt: NOW });
    await applyRecords(executor, {
      family,
      members: (records.members ?? []).map((member) => ({ ...member, familyId: family.id })),
      children: assignSortIndexes(records.children),
      tasks: assignSortIndexes(records.tasks),
      rewards: assignSortIndexes(records.rewards),
      houseRules: assignSortIndexes(records.houseRules),
      transactions: records.transactions ?? [],
    });
  });
}
