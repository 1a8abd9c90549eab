import { REWARD_TEMPLATES } from '@tallyberry/mobile/src/catalog/rewardTemplates';
import { TASK_TEMPLATES } from '@tallyberry/mobile/src/catalog/taskTemplates';
import {
  buildRewardDraftFromTemplate,
  buildTaskDraftFromTemplate,
} from '@tallyberry/mobile/src/catalog/templateDrafts';
import type { Child, Reward, Task } from '@tallyberry/mobile/src/domain/entities';
import { buildReward, buildTask } from '@tallyberry/mobile/src/testing/builders';

function getTemplate<Template extends { id: string }>(templates: Template[], templateId: string): Template {
  const template = templates.find(({ id }) => id === templateId);
  if (!template) throw new Error(`No template has the id "${templateId}".`);
  return template;
}

export function copyTaskTemplate(templateId: string, children: Child[], fields: Partial<Task> = {}): Task {
  const childIds = children.map(({ id }) => id);
  return buildTask({
    ...buildTaskDraftFromTemplate(getTemplate(TASK_TEMPLATES, templateId), childIds),
    ...fields,
  });
}

export function copyRewardTemplate(
  templateId: string,
  children: Child[],
  fields: Partial<Reward> = {},
): Reward {
  const childIds = children.map(({ id }) => id);
  return buildReward({
    ...buildRewardDraftFromTemplate(getTemplate(REWARD_TEMPLATES, templateId)),
    childIds,
    ...fields,
  });
}
