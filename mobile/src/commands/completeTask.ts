import { readTaskItems } from '../database/childState';
import { addDays, isInRange, type LocalDate } from '../domain/calendar';
import type { Actor } from '../domain/entities';
import { MAX_BACKDATE_DAYS } from '../domain/limits';
import { RuleError } from '../domain/RuleError';
import { getTaskLimit } from '../domain/usageLimits';
import { appendTransaction } from './appendTransaction';
import { defineCommand } from './context';

interface TaskCompletion {
  childId: string;
  taskId: string;
  actor: Actor;
  /** Defaults to today. Only a parent can pass an earlier day. */
  date?: LocalDate;
}

export const completeTask = defineCommand(async (scope, input: TaskCompletion) => {
  const { childId, taskId, actor, date = scope.today } = input;
  const startDate = actor === 'parent' ? addDays(scope.today, -MAX_BACKDATE_DAYS) : scope.today;
  if (!isInRange(date, { startDate, endDate: scope.today })) {
    throw new RuleError('date_out_of_range', `Choose one of the last ${MAX_BACKDATE_DAYS} days.`);
  }

  const items = await readTaskItems(scope.executor, childId, date);
  const item = items.find(({ task }) => task.id === taskId);
  if (!item) throw new RuleError('task_unavailable', "This task isn't on the list any more.");
  if (item.status !== 'available') throw new RuleError('limit_reached', 'This task is already done.');

  const { task } = item;
  return appendTransaction(scope, {
    childId,
    actor,
    kind: 'earn',
    refId: task.id,
    title: task.title,
    amount: task.value,
    needsApproval: task.needsApproval,
    localDate: date,
    ...getTaskLimit(task, childId, date),
  });
});
