import { completeTask } from '../commands/completeTask';
import { createTask, removeTask, reorderTasks, restoreTask, updateTask } from '../commands/tasks';
import { readTaskItems } from '../database/childState';
import { children, tasks, transactions } from '../database/schema';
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

export const useCreateTask = createCommandHook(createTask);
export const useUpdateTask = createCommandHook(updateTask);
export const useRemoveTask = createCommandHook(removeTask);
export const useRestoreTask = createCommandHook(restoreTask);
export const useReorderTasks = createCommandHook(reorderTasks);
export const useCompleteTask = createCommandHook(completeTask);
