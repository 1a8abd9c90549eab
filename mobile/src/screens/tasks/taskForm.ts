import { useController, useWatch, type FieldPath } from 'react-hook-form';
import { z } from 'zod';
import { TASK_TEMPLATES } from '../../catalog/taskTemplates';
import { buildTaskDraftFromTemplate } from '../../catalog/templateDrafts';
import { createWholeNumberSchema } from '../../components/forms/wholeNumber';
import { ALL_WEEKDAYS } from '../../domain/calendar';
import { TASK_DEFAULTS, type TaskDraft } from '../../domain/drafts';
import { INTEGER_RANGE, MAX_TEXT_LENGTH } from '../../domain/limits';
import { getRecurrence } from '../../domain/schedule';
import { createTextSchema } from '../../domain/validation';

export function createTaskSchema(activeChildIds: string[]) {
  // A family with no children yet can prepare tasks that are assigned to nobody.
  const hasRequiredAssignee = (childIds: string[]) =>
    activeChildIds.length === 0 || childIds.some((id) => activeChildIds.includes(id));

  return (
    z
      .object({
        title: createTextSchema(MAX_TEXT_LENGTH.title, 'Give the task a title'),
        icon: z.string(),
        value: createWholeNumberSchema(INTEGER_RANGE.taskValue),
        frequency: z.enum(['daily', 'weekly', 'unlimited']),
        weekdays: z.array(z.number()),
        childIds: z.array(z.string()).refine(hasRequiredAssignee, 'Choose at least one child'),
        needsApproval: z.boolean(),
        minAge: z.number().nullable(),
        maxAge: z.number().nullable(),
        timeOfDay: z.enum(['morning', 'afternoon', 'evening', 'any']),
        assignmentMode: z.enum(['perChild', 'exclusive', 'rotation']),
        alternateWeekStart: z.string().nullable(),
        isOneTime: z.boolean(),
        templateId: z.string().nullable(),
      })
      .refine((task) => getRecurrence(task) !== 'daily' || task.weekdays.length > 0, {
        path: ['weekdays'],
        error: 'Choose at least one day',
      })
      // Only a daily task shows its weekdays, but the server requires at least one on every task.
      .transform((task): TaskDraft => (task.weekdays.length > 0 ? task : { ...task, weekdays: ALL_WEEKDAYS }))
  );
}

export type TaskFormValues = z.input<ReturnType<typeof createTaskSchema>>;

export function buildNewTaskDraft(templateId: string | undefined, childIds: string[]): TaskDraft {
  const template = TASK_TEMPLATES.find(({ id }) => id === templateId);
  return template
    ? buildTaskDraftFromTemplate(template, childIds)
    : { ...TASK_DEFAULTS, title: '', icon: 'star', childIds };
}

export function useTaskField<Name extends FieldPath<TaskFormValues>>(name: Name) {
  const { field, fieldState } = useController<TaskFormValues, Name>({ name });
  return {
    value: field.value,
    onChange: field.onChange,
    fieldRef: field.ref,
    error: fieldState.error?.message,
  };
}

export function useTaskValues(): TaskFormValues {
  return useWatch({ compute: (values: TaskFormValues) => values });
}
