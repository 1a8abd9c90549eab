import { rewardRepository, taskRepository } from '../database/records';
import type { RewardDraft, TaskDraft } from '../domain/drafts';
import type { Task } from '../domain/entities';
import { findActiveCopy } from '../domain/templateCopies';
import { isRewardAssigned } from '../domain/visibility';
import { defineCommand, type WriteScope } from './context';
import { editReward, insertReward } from './rewards';
import { editTask, insertTask } from './tasks';

interface QuickStart {
  childId: string;
  tasks: (Task | TaskDraft)[];
  rewards: RewardDraft[];
}

async function assignTask(scope: WriteScope, draft: Task | TaskDraft, childId: string): Promise<void> {
  const tasks = await taskRepository.list(scope.executor);
  const copy =
    'id' in draft ? tasks.find(({ id }) => id === draft.id) : findActiveCopy(tasks, draft.templateId);
  if (!copy) {
    await insertTask(scope, { ...draft, childIds: [childId] });
  } else if (!copy.childIds.includes(childId)) {
    await editTask(scope, { id: copy.id, fields: { childIds: [...copy.childIds, childId] } });
  }
}

async function assignReward(scope: WriteScope, draft: RewardDraft, childId: string): Promise<void> {
  const copy = findActiveCopy(await rewardRepository.list(scope.executor), draft.templateId);
  if (!copy) {
    await insertReward(scope, draft);
  } else if (!isRewardAssigned(copy, childId)) {
    await editReward(scope, { id: copy.id, fields: { childIds: [...copy.childIds, childId] } });
  }
}

/** Gives a child tasks and rewards. A stored task, or a template that is in use, is shared and not copied. */
export const applyQuickStart = defineCommand(async (scope, { childId, tasks, rewards }: QuickStart) => {
  for (const draft of tasks) await assignTask(scope, draft, childId);
  for (const draft of rewards) await assignReward(scope, draft, childId);
});
