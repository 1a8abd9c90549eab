import { fromEpochDay, toEpochDay } from './calendar';
import type { Task } from './entities';
import { getRecurrence } from './schedule';
import { isTaskVisible, type ChildDay } from './visibility';

interface Streak {
  currentDayCount: number;
  longestDayCount: number;
}

/** Only a daily task can be missed on a given day, and not one that a sibling could have taken first. */
function hasRequiredTask(tasks: Task[], day: ChildDay): boolean {
  return tasks.some(
    (task) =>
      getRecurrence(task) === 'daily' &&
      task.assignmentMode !== 'exclusive' &&
      (task.createdDate === null || task.createdDate <= day.date) &&
      isTaskVisible(task, day),
  );
}

/**
 * Counts consecutive days with a completion, up to `today.date`. Days without a required task are skipped,
 * and today never breaks a streak. `completionEpochDays` is distinct and ascending.
 */
export function getStreak(completionEpochDays: number[], tasks: Task[], today: ChildDay): Streak {
  // Archiving hides every task, which must not excuse the days that the child missed before it.
  const child = { ...today.child, archived: false };

  function hasMissedDayBetween(startEpochDay: number, endEpochDay: number): boolean {
    for (let epochDay = startEpochDay + 1; epochDay < endEpochDay; epochDay += 1) {
      if (hasRequiredTask(tasks, { ...today, child, date: fromEpochDay(epochDay) })) return true;
    }
    return false;
  }

  const todayEpochDay = toEpochDay(today.date);
  let previousEpochDay = completionEpochDays[0] ?? todayEpochDay;
  let dayCount = 0;
  let longestDayCount = 0;

  for (const epochDay of completionEpochDays.filter((day) => day <= todayEpochDay)) {
    dayCount = hasMissedDayBetween(previousEpochDay, epochDay) ? 1 : dayCount + 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
    previousEpochDay = epochDay;
  }

  const currentDayCount = hasMissedDayBetween(previousEpochDay, todayEpochDay) ? 0 : dayCount;
  return { currentDayCount, longestDayCount };
}
