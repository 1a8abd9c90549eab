import { findTurnChild, isAssigned } from './assignment';
import type { LocalDate } from './calendar';
import type { Child, Reward, Task } from './entities';
import { isPaused } from './pauses';
import { isScheduled } from './schedule';

export interface ChildDay {
  child: Child;
  /** Every child of the family, for rotating tasks. */
  children: Child[];
  date: LocalDate;
}

/** The one rule behind tiles, quick actions and counts. */
export function isTaskVisible(task: Task, { child, children, date }: ChildDay): boolean {
  return (
    task.active &&
    isAssigned(task, child, date) &&
    !isPaused(child, date) &&
    isScheduled(task, date) &&
    (task.assignmentMode !== 'rotation' || findTurnChild(task, children, date)?.id === child.id)
  );
}

export function isRewardAssigned(reward: Pick<Reward, 'childIds'>, childId: string): boolean {
  return reward.childIds.length === 0 || reward.childIds.includes(childId);
}

export function isRewardVisible(reward: Reward, child: Child): boolean {
  return reward.active && !child.archived && isRewardAssigned(reward, child.id);
}
