import { completeTask } from '../commands/completeTask';
import { createTask, removeTask, reorderTasks, restoreTask, updateTask } from '../commands/tasks';
import { readTaskItems } from '../database/childState';
import { taskRepository } from '../database/records';
import { children, tasks, transactions } from '../database/schema';
import { listTaskUsages } from '../database/usages';
import type { LocalDate } from '../domain/calendar';
import type { Task } from '../domain/entities';
import { createCommandHook } from './createCommandHook';
import { useFamilyRecords } from './FamilyProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Inactive tasks included. */
export function useTasks(): Task[] {
  return useFamilyRecords().tasks;
}

/** An item that did not change keeps its identity, so a memoised tile skips its render. */
export function useTaskItems(childId: string, date: LocalDate) {
  return useDatabaseQuery({
    key: ['taskItems', childId, date],
    tables: [children, tasks, transactions],
    read: (executor) => readTaskItems(executor, childId, date),
  });
}

/** The completions of the active one-time tasks. */
export function useOneTimeUsages(today: LocalDate) {
  return useDatabaseQuery({
    key: ['oneTimeUsages', today],
    tables: [tasks, transactions],
    read: async (executor) => {
      const allTasks = await taskRepository.list(executor);
      const oneTimeTasks = allTasks.filter((task) => task.active && task.isOneTime);
      return listTaskUsages(executor, oneTimeTasks, today);
    },
  });
}

export const useCreateTask = createCommandHook(createTask);
export const useUpdateTask = createCommandHook(updateTask);
export const useRemoveTask = createCommandHook(removeTask);
export const useRestoreTask = createCommandHook(restoreTask);
export const useReorderTasks = createCommandHook(reorderTasks);
export const useCompleteTask = createCommandHook(completeTask);
