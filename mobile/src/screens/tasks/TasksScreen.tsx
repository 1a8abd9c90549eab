import { useCallback } from 'react';
import { TASK_TEMPLATES } from '../../catalog/taskTemplates';
import { buildTaskDraftFromTemplate } from '../../catalog/templateDrafts';
import { isAssigned } from '../../domain/assignment';
import type { Child, Task } from '../../domain/entities';
import { isDoneForEveryone } from '../../domain/oneTimeTasks';
import { describeSchedule } from '../../domain/scheduleText';
import { useParentNavigation } from '../../navigation/types';
import { useActiveChildren } from '../../queries/children';
import { useOneTimeUsages, useReorderTasks, useRestoreTask, useTasks } from '../../queries/tasks';
import { useToday } from '../../queries/time';
import { RecordListPage } from '../records/RecordListPage';
import { describeTask } from './taskText';

const TEMPLATE_SUMMARIES = TASK_TEMPLATES.map((template) => ({
  ...template,
  amount: template.suggestedValue,
  description: describeSchedule(buildTaskDraftFromTemplate(template, [])),
}));

export function TasksScreen() {
  const navigation = useParentNavigation();
  const today = useToday();
  const tasks = useTasks();
  const children = useActiveChildren();
  const { data: usages = [] } = useOneTimeUsages(today);
  const reorder = useReorderTasks();
  const restore = useRestoreTask();
  const isAssignedTo = useCallback((task: Task, child: Child) => isAssigned(task, child, today), [today]);

  const summarizeTask = (task: Task) => ({
    ...task,
    amount: task.value,
    description: isDoneForEveryone(task, children, today, usages) ? 'One-time · Done' : describeTask(task),
  });

  return (
    <RecordListPage
      noun="task"
      records={tasks}
      templates={TEMPLATE_SUMMARIES}
      emptyMessage="Chores, homework, kind deeds: start with two or three small ones."
      summarizeRecord={summarizeTask}
      isAssignedTo={isAssignedTo}
      onOpenEditor={({ recordId, templateId }) =>
        navigation.navigate('TaskEditor', { taskId: recordId, templateId })
      }
      reorder={reorder}
      restore={restore}
    />
  );
}
