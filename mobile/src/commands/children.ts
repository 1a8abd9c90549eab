import { childRepository } from '../database/records';
import { hasTransactions } from '../database/transactions';
import type { LocalDate } from '../domain/calendar';
import type { ChildDraft } from '../domain/drafts';
import type { Child, Transaction } from '../domain/entities';
import { MAX_RECORD_COUNT } from '../domain/limits';
import { addPause, endPauses } from '../domain/pauses';
import { defineCommand, type WriteScope } from './context';
import {
  createRecord,
  getRecord,
  saveEdit,
  updateRecord,
  type ListRecordType,
  type RecordEdit,
} from './recordWrites';

const CHILD: ListRecordType<Child> = {
  repository: childRepository,
  changeType: 'saveChild',
  isActive: (child) => !child.archived,
  maxCount: MAX_RECORD_COUNT.children,
  pluralName: 'children',
};

export const createChild = defineCommand((scope, draft: ChildDraft) =>
  createRecord(scope, CHILD, {
    ...draft,
    archived: false,
    goalRewardId: null,
    earnedBadgeIds: [],
    lastCelebratedAt: null,
    pauses: [],
  }),
);

export const updateChild = defineCommand((scope, edit: RecordEdit<ChildDraft>) =>
  updateRecord(scope, CHILD, edit),
);

/** Archives a child with history and deletes one without. */
export const removeChild = defineCommand(async (scope, id: string) => {
  const fields = (await hasTransactions(scope.executor, id)) ? { archived: true } : { deleted: true };
  return updateRecord(scope, CHILD, { id, fields });
});

export const restoreChild = defineCommand((scope, id: string) =>
  updateRecord(scope, CHILD, { id, fields: { archived: false } }),
);

export const setSavingsGoal = defineCommand((scope, input: { childId: string; rewardId: string | null }) =>
  updateRecord(scope, CHILD, { id: input.childId, fields: { goalRewardId: input.rewardId } }),
);

/** Clears each savings goal whose reward an approved redemption among `transactions` pays for. */
export async function endSavingsGoals(scope: WriteScope, transactions: Transaction[]): Promise<void> {
  const redemptions = transactions.filter(({ kind, status }) => kind === 'redeem' && status === 'approved');
  if (redemptions.length === 0) return;

  for (const child of await childRepository.list(scope.executor)) {
    if (redemptions.some(({ childId, refId }) => childId === child.id && refId === child.goalRewardId)) {
      await saveEdit(scope, CHILD, child, { goalRewardId: null });
    }
  }
}

/** Hides the children's tasks from today through `endDate`. */
export const pauseChildren = defineCommand(
  async (scope, input: { childIds: string[]; endDate: LocalDate }) => {
    for (const childId of input.childIds) {
      const child = await getRecord(scope, CHILD, childId);
      await saveEdit(scope, CHILD, child, { pauses: addPause(child.pauses, scope.today, input.endDate) });
    }
  },
);

export const resumeChildren = defineCommand(async (scope, childIds: string[]) => {
  for (const childId of childIds) {
    const child = await getRecord(scope, CHILD, childId);
    await saveEdit(scope, CHILD, child, { pauses: endPauses(child.pauses, scope.today) });
  }
});

interface Celebration {
  childId: string;
  badgeIds: string[];
  /** The `decidedAt` of the latest approval or bonus that was shown, if any was. */
  lastCelebratedAt?: string;
}

/** Records what the child has been shown, so that no device celebrates it again. */
export const recordCelebration = defineCommand(
  async (scope, { childId, badgeIds, lastCelebratedAt }: Celebration) => {
    const child = await getRecord(scope, CHILD, childId);
    const earnedBadgeIds = [...new Set([...child.earnedBadgeIds, ...badgeIds])];
    await saveEdit(scope, CHILD, child, { earnedBadgeIds, lastCelebratedAt });
  },
);
