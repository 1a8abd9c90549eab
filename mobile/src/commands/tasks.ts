import { taskRepository } from '../database/records';
import { hasTransactions } from '../database/transactions';
import type { TaskDraft } from '../domain/drafts';
import type { Task } from '../domain/entities';
import { MAX_RECORD_COUNT } from '../domain/limits';
import { defineCommand, type WriteScope } from './context';
import {
  createRecord,
  reorderRecords,
  updateRecord,
  type ListRecordType,
  type RecordEdit,
} from './recordWrites';

const TASK: ListRecordType<Task> = {
  repository: taskRepository,
  changeType: 'saveTask',
  isActive: (task) => task.active,
  maxCount: MAX_RECORD_COUNT.tasks,
  pluralName: 'tasks',
};

export function insertTask(scope: WriteScope, draft: TaskDraft): Promise<Task> {
  return createRecord(scope, TASK, { ...draft, active: true, createdDate: scope.today });
}

export function editTask(scope: WriteScope, edit: RecordEdit<Task>): Promise<Task> {
  return updateRecord(scope, TASK, edit);
}

export const createTask = defineCommand(insertTask);

export const updateTask = defineCommand<RecordEdit<TaskDraft>, Task>(editTask);

/** Deactivates a task with history and deletes one without. */
export const removeTask = defineCommand(async (scope, id: string) => {
  const fields = (await hasTransactions(scope.executor, id)) ? { active: false } : { deleted: true };
  return editTask(scope, { id, fields });
});

/** Resets `createdDate`, so that the days on which the task was inactive break no streak. */
export const restoreTask = defineCommand((scope, id: string) =>
  editTask(scope, { id, fields: { active: true, createdDate: scope.today } }),
);

export const reorderTasks = defineCommand((scope, visibleIds: string[]) =>
  reorderRecords(scope, TASK, visibleIds),
);
