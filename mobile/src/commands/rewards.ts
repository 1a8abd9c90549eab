import { rewardRepository } from '../database/records';
import { hasTransactions } from '../database/transactions';
import type { RewardDraft } from '../domain/drafts';
import type { Reward } from '../domain/entities';
import { MAX_RECORD_COUNT } from '../domain/limits';
import { defineCommand, type WriteScope } from './context';
import {
  createRecord,
  reorderRecords,
  updateRecord,
  type ListRecordType,
  type RecordEdit,
} from './recordWrites';

const REWARD: ListRecordType<Reward> = {
  repository: rewardRepository,
  changeType: 'saveReward',
  isActive: (reward) => reward.active,
  maxCount: MAX_RECORD_COUNT.rewards,
  pluralName: 'rewards',
};

export function insertReward(scope: WriteScope, draft: RewardDraft): Promise<Reward> {
  return createRecord(scope, REWARD, { ...draft, active: true });
}

export function editReward(scope: WriteScope, edit: RecordEdit<Reward>): Promise<Reward> {
  return updateRecord(scope, REWARD, edit);
}

export const createReward = defineCommand(insertReward);

export const updateReward = defineCommand<RecordEdit<RewardDraft>, Reward>(editReward);

/** Deactivates a reward with history and deletes one without. */
export const removeReward = defineCommand(async (scope, id: string) => {
  const fields = (await hasTransactions(scope.executor, id)) ? { active: false } : { deleted: true };
  return editReward(scope, { id, fields });
});

export const restoreReward = defineCommand((scope, id: string) =>
  editReward(scope, { id, fields: { active: true } }),
);

export const reorderRewards = defineCommand((scope, visibleIds: string[]) =>
  reorderRecords(scope, REWARD, visibleIds),
);
