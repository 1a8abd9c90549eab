import { getWeek, type LocalDate } from './calendar';
import type { Reward, Task, Transaction } from './entities';
import { getOccurrenceRange, getRecurrence } from './schedule';

/** What the server needs to enforce a limit across devices without knowing any calendar rule. */
type UsageLimit = Pick<Transaction, 'limitKey' | 'limitCount'>;

/** A pending or approved completion or redemption. Rejected ones count toward no limit. */
export type Usage = Pick<
  Transaction,
  | 'id'
  | 'childId'
  | 'kind'
  | 'refId'
  | 'status'
  | 'actor'
  | 'createdAt'
  | 'localDate'
  | 'fulfilledAt'
  | 'limitKey'
>;

export const ONE_TIME_KEY_SUFFIX = ':once';

const NO_LIMIT: UsageLimit = { limitKey: null, limitCount: null };
const FAMILY_SCOPE = 'family';

/** Whether one child's completion closes the task for the others. */
export function isSharedTask(task: Task): boolean {
  return task.assignmentMode !== 'perChild';
}

export function getTaskLimit(task: Task, childId: string, date: LocalDate): UsageLimit {
  const recurrence = getRecurrence(task);
  if (recurrence === 'unlimited') return NO_LIMIT;

  const scope = isSharedTask(task) ? FAMILY_SCOPE : childId;
  const suffix =
    recurrence === 'once'
      ? ONE_TIME_KEY_SUFFIX
      : `:${recurrence}:${getOccurrenceRange(task, date).startDate}`;
  return { limitKey: `${task.id}:${scope}${suffix}`, limitCount: 1 };
}

export function getRewardLimit(reward: Reward, childId: string, date: LocalDate): UsageLimit {
  if (reward.weeklyStock === null) return NO_LIMIT;

  const scope = reward.stockPerChild ? childId : FAMILY_SCOPE;
  return {
    limitKey: `${reward.id}:${scope}:weekly:${getWeek(date).startDate}`,
    limitCount: reward.weeklyStock,
  };
}
