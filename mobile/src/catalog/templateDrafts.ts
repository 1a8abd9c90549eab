import { REWARD_DEFAULTS, TASK_DEFAULTS, type RewardDraft, type TaskDraft } from '../domain/drafts';
import type { RewardTemplate } from './rewardTemplates';
import type { TaskTemplate } from './taskTemplates';

export function buildTaskDraftFromTemplate(template: TaskTemplate, childIds: string[]): TaskDraft {
  const { id, suggestedValue, ageMin, ageMax, ...fields } = template;
  return { ...TASK_DEFAULTS, ...fields, templateId: id, value: suggestedValue, childIds };
}

export function buildRewardDraftFromTemplate(template: RewardTemplate): RewardDraft {
  const { id, suggestedCost, ageMin, ageMax, ...fields } = template;
  return { ...REWARD_DEFAULTS, ...fields, templateId: id, cost: suggestedCost };
}
