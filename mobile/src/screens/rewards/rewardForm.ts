import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { REWARD_TEMPLATES } from '../../catalog/rewardTemplates';
import { buildRewardDraftFromTemplate } from '../../catalog/templateDrafts';
import { createWholeNumberSchema } from '../../components/forms/wholeNumber';
import { REWARD_DEFAULTS, type RewardDraft } from '../../domain/drafts';
import { INTEGER_RANGE, MAX_TEXT_LENGTH } from '../../domain/limits';
import { createTextSchema } from '../../domain/validation';

export const rewardSchema = z.object({
  title: createTextSchema(MAX_TEXT_LENGTH.title, 'Give the reward a title'),
  icon: z.string(),
  cost: createWholeNumberSchema(INTEGER_RANGE.rewardCost),
  weeklyStock: createWholeNumberSchema(INTEGER_RANGE.weeklyStock).nullable(),
  stockPerChild: z.boolean(),
  childIds: z.array(z.string()),
  needsApproval: z.boolean(),
  templateId: z.string().nullable(),
});

type RewardFormValues = z.input<typeof rewardSchema>;

export type RewardControl = Control<RewardFormValues, unknown, RewardDraft>;

export function buildNewRewardDraft(templateId: string | undefined): RewardDraft {
  const template = REWARD_TEMPLATES.find(({ id }) => id === templateId);
  return template ? buildRewardDraftFromTemplate(template) : { ...REWARD_DEFAULTS, title: '', icon: 'gift' };
}

export function buildRewardFormValues(draft: RewardDraft): RewardFormValues {
  return { ...draft, cost: String(draft.cost), weeklyStock: draft.weeklyStock?.toString() ?? null };
}
