import { isAssigned } from './assignment';
import type { LocalDate } from './calendar';
import type { Child, Task } from './entities';
import { listCompletions } from './taskItems';
import type { Usage } from './usageLimits';

/** Whether a one-time task has an approved completion for every child to whom it is assigned. */
export function isDoneForEveryone(task: Task, children: Child[], date: LocalDate, usages: Usage[]): boolean {
  const assignees = children.filter((child) => isAssigned(task, child, date));
  const isDoneFor = (child: Child) =>
    listCompletions(task, { child, children, date }, usages).some(({ status }) => status === 'approved');
  return task.isOneTime && assignees.length > 0 && assignees.every(isDoneFor);
}
