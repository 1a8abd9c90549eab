import { suggestRewardTemplates, suggestTaskTemplates } from '../../../catalog/suggestions';
import { buildRewardDraftFromTemplate, buildTaskDraftFromTemplate } from '../../../catalog/templateDrafts';
import { isInAgeRange } from '../../../domain/age';
import type { RewardDraft, TaskDraft } from '../../../domain/drafts';
import type { Reward, Task } from '../../../domain/entities';
import { findActiveCopy } from '../../../domain/templateCopies';
import { isRewardAssigned } from '../../../domain/visibility';

interface QuickStartOffer {
  tasks: TaskDraft[];
  rewards: RewardDraft[];
}

/**
 * The suggestions for a child of `age`. Where the family already uses a template, its own copy is offered
 * instead, unless accepting it would change nothing for the child. Tasks that were made before the first child,
 * and so have no assignee, come first.
 */
export function buildQuickStartOffer(
  childId: string,
  age: number,
  { tasks, rewards }: { tasks: Task[]; rewards: Reward[] },
): QuickStartOffer {
  const unassignedTasks = tasks.filter((task) => task.active && task.childIds.length === 0);
  const suggestedTasks = suggestTaskTemplates(age).map(
    (template) => findActiveCopy(tasks, template.id) ?? buildTaskDraftFromTemplate(template, [childId]),
  );

  return {
    tasks: [...new Set([...unassignedTasks, ...suggestedTasks])].filter((task) => isInAgeRange(age, task)),
    rewards: suggestRewardTemplates(age).flatMap((template) => {
      const copy = findActiveCopy(rewards, template.id);
      if (!copy) return [buildRewardDraftFromTemplate(template)];
      return isRewardAssigned(copy, childId) ? [] : [copy];
    }),
  };
}
