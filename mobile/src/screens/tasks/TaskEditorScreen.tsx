import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormNumberStepper } from '../../components/forms/FormNumberStepper';
import { Card } from '../../components/layout/Card';
import type { TaskDraft } from '../../domain/drafts';
import type { Frequency } from '../../domain/entities';
import { INTEGER_RANGE, MAX_RECORD_COUNT } from '../../domain/limits';
import type { ParentScreenProps } from '../../navigation/types';
import { useActiveChildren } from '../../queries/children';
import { useCreateTask, useRemoveTask, useRestoreTask, useTasks, useUpdateTask } from '../../queries/tasks';
import { CountLimitNotice } from '../records/CountLimitNotice';
import { RecordEditorPage } from '../records/RecordEditorPage';
import { TitleAndIconFields } from '../records/TitleAndIconFields';
import { AssigneesCard } from './AssigneesCard';
import { FrequencyCard } from './FrequencyCard';
import { buildNewTaskDraft, createTaskSchema } from './taskForm';
import { TaskOptionsCard } from './TaskOptionsCard';

export function TaskEditorScreen({ route }: ParentScreenProps<'TaskEditor'>) {
  const { taskId, templateId } = route.params;
  const tasks = useTasks();
  const task = tasks.find(({ id }) => id === taskId);
  const childIds = useActiveChildren().map((child) => child.id);
  const writes = {
    create: useCreateTask(),
    update: useUpdateTask(),
    remove: useRemoveTask(),
    restore: useRestoreTask(),
  };

  const [initialDraft] = useState<TaskDraft>(() => task ?? buildNewTaskDraft(templateId, childIds));
  const [isApprovalChosen, setIsApprovalChosen] = useState(task !== undefined);
  const form = useForm({
    resolver: zodResolver(createTaskSchema(childIds)),
    defaultValues: { ...initialDraft, value: String(initialDraft.value) },
  });

  // A child can repeat an unlimited task, so it needs approval unless the parent has chosen otherwise.
  const applyDefaultApproval = (frequency: Frequency) => {
    if (!isApprovalChosen)
      form.setValue('needsApproval', frequency === 'unlimited' || initialDraft.needsApproval);
  };

  return (
    <RecordEditorPage noun="task" record={task} initialDraft={initialDraft} form={form} writes={writes}>
      {taskId === undefined && (
        <CountLimitNotice
          activeCount={tasks.filter(({ active }) => active).length}
          maxCount={MAX_RECORD_COUNT.tasks}
          pluralName="tasks"
        />
      )}
      <Card>
        <TitleAndIconFields placeholder="What's the job?" />
        <FormNumberStepper
          hasCoin
          control={form.control}
          name="value"
          label="Worth"
          {...INTEGER_RANGE.taskValue}
        />
      </Card>
      <FrequencyCard onFrequencyChange={applyDefaultApproval} />
      <AssigneesCard />
      <TaskOptionsCard onApprovalChange={() => setIsApprovalChosen(true)} />
    </RecordEditorPage>
  );
}
