import type { Task } from '../../../domain/entities';
import { getRecurrence } from '../../../domain/schedule';
import type { TaskItem } from '../../../domain/taskItems';
import type { Usage } from '../../../domain/usageLimits';
import { describePending } from '../tiles/describePending';
import type { TileStatus } from '../tiles/tileProps';

function describeAvailability(task: Task): TileStatus {
  const recurrence = getRecurrence(task);
  const icon = 'ellipse-outline';
  if (task.assignmentMode === 'rotation') return { text: 'your turn', icon };
  if (recurrence === 'unlimited') return { text: 'no limit', icon: 'infinite' };
  if (task.assignmentMode === 'exclusive') return { text: 'be the first', icon };
  if (recurrence === 'weekly') return { text: 'once this week', icon };
  return { text: 'tap when done', icon };
}

function describeDone(text: string): TileStatus {
  return { text, icon: 'checkmark-circle', color: 'success' };
}

/** An unlimited task stays available, so its tile also counts today's completions. */
function describeRepetitions(completions: Usage[]): TileStatus[] {
  const pendingCount = completions.filter(({ status }) => status === 'pending').length;
  if (pendingCount > 0) return describePending(pendingCount);
  if (completions.length === 0) return [];
  return [describeDone(completions.length === 1 ? 'done once' : `done ${completions.length} times`)];
}

/** `siblingName` is the name of the child who completed a shared task. */
export function describeTaskItem(
  { task, status, completions }: TaskItem,
  siblingName = 'someone else',
): TileStatus[] {
  switch (status) {
    case 'available':
      return [describeAvailability(task), ...describeRepetitions(completions)];
    case 'pending':
      return describePending(1);
    case 'done':
      return [describeDone(getRecurrence(task) === 'weekly' ? 'done this week' : 'done today')];
    case 'doneBySibling':
      return [{ text: `done by ${siblingName}`, icon: 'people', color: 'textSecondary' }];
  }
}
