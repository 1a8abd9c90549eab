import { REWARD_TEMPLATES, type RewardTemplate } from './rewardTemplates';
import { TASK_TEMPLATES, type TaskTemplate } from './taskTemplates';

const MIN_TEMPLATE_AGE = 4;
const MAX_TEMPLATE_AGE = 16;
const SUGGESTED_TASK_COUNT = 5;
const SUGGESTED_REWARD_COUNT = 4;

/** An `age` outside the range that the templates cover counts as the nearest age inside it. */
export function isSuggestedForAge(
  { ageMin, ageMax }: Pick<TaskTemplate, 'ageMin' | 'ageMax'>,
  age: number,
): boolean {
  const clampedAge = Math.min(Math.max(age, MIN_TEMPLATE_AGE), MAX_TEMPLATE_AGE);
  return ageMin <= clampedAge && clampedAge <= ageMax;
}

/** The tasks that quick start offers. */
export function suggestTaskTemplates(age: number): TaskTemplate[] {
  return TASK_TEMPLATES.filter((template) => isSuggestedForAge(template, age)).slice(0, SUGGESTED_TASK_COUNT);
}

/** The rewards that quick start offers. */
export function suggestRewardTemplates(age: number): RewardTemplate[] {
  return REWARD_TEMPLATES.filter((template) => isSuggestedForAge(template, age)).slice(
    0,
    SUGGESTED_REWARD_COUNT,
  );
}
