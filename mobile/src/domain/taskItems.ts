import { getWeek, isInRange, type LocalDate } from './calendar';
import type { Task } from './entities';
import { getOccurrenceRange, getRecurrence } from './schedule';
import { isSharedTask, ONE_TIME_KEY_SUFFIX, type Usage } from './usageLimits';
import { isTaskVisible, type ChildDay } from './visibility';

export type TaskStatus = 'available' | 'pending' | 'done' | 'doneBySibling';

/** A task as one child sees it on one day. */
export interface TaskItem {
  task: Task;
  /** An unlimited task is always `available`. */
  status: TaskStatus;
  /** The completions that count in the current period, oldest first. For a shared task, a sibling's too. */
  completions: Usage[];
}

export interface DayProgress {
  doneCount: number;
  totalCount: number;
}

/** Matches by task and date instead of by `limitKey`, so that editing the frequency reopens nothing. */
export function listCompletions(task: Task, { child, date }: ChildDay, usages: Usage[]): Usage[] {
  const recurrence = getRecurrence(task);
  const range = getOccurrenceRange(task, date);
  const includesSiblings = isSharedTask(task) && recurrence !== 'unlimited';

  return usages
    .filter((usage) => usage.refId === task.id && (includesSiblings || usage.childId === child.id))
    .filter((usage) =>
      recurrence === 'once'
        ? usage.limitKey?.endsWith(ONE_TIME_KEY_SUFFIX)
        : isInRange(usage.localDate, range),
    );
}

function getTaskStatus(task: Task, childId: string, completions: Usage[]): TaskStatus {
  if (completions.length === 0 || getRecurrence(task) === 'unlimited') return 'available';
  const ownCompletion = completions.find((completion) => completion.childId === childId);
  if (!ownCompletion) return 'doneBySibling';
  return ownCompletion.status === 'pending' ? 'pending' : 'done';
}

function isFinishedOneTimeTask({ task, status, completions }: TaskItem, date: LocalDate): boolean {
  return (
    task.isOneTime && status !== 'pending' && completions.some((completion) => completion.localDate < date)
  );
}

/** `usages` must cover the week of `day.date` and every one-time task. */
export function listTaskItems(tasks: Task[], day: ChildDay, usages: Usage[]): TaskItem[] {
  return tasks
    .filter((task) => isTaskVisible(task, day))
    .map((task) => {
      const completions = listCompletions(task, day, usages);
      return { task, completions, status: getTaskStatus(task, day.child.id, completions) };
    })
    .filter((item) => !isFinishedOneTimeTask(item, day.date));
}

/** A weekly task is due on the last day of its week, and an unlimited one never. */
function isDue(task: Task, date: LocalDate): boolean {
  const recurrence = getRecurrence(task);
  return recurrence === 'weekly' ? date === getWeek(date).endDate : recurrence !== 'unlimited';
}

/** The total is the tasks that the child did on `date` plus those that are still due on it. */
export function getDayProgress(items: TaskItem[], childId: string, date: LocalDate): DayProgress {
  const doneCount = items.filter(({ completions }) =>
    completions.some((completion) => completion.childId === childId && completion.localDate === date),
  ).length;
  const dueCount = items.filter(({ task, status }) => status === 'available' && isDue(task, date)).length;
  return { doneCount, totalCount: doneCount + dueCount };
}

export function isDayFinished({ doneCount, totalCount }: DayProgress): boolean {
  return totalCount > 0 && doneCount === totalCount;
}
