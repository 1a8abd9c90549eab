import { REWARD_TEMPLATES } from '../../catalog/rewardTemplates';
import { buildRewardDraftFromTemplate } from '../../catalog/templateDrafts';
import { isRewardVisible } from '../../domain/visibility';
import { useParentNavigation } from '../../navigation/types';
import { useFamily } from '../../queries/family';
import { useReorderRewards, useRestoreReward, useRewards } from '../../queries/rewards';
import { RecordListPage } from '../records/RecordListPage';
import { describeReward, describeStock } from './rewardText';

const TEMPLATE_SUMMARIES = REWARD_TEMPLATES.map((template) => ({
  ...template,
  amount: template.suggestedCost,
  description: describeStock(buildRewardDraftFromTemplate(template)),
}));

export function RewardsScreen() {
  const navigation = useParentNavigation();
  const { currencyName } = useFamily();
  const rewards = useRewards();
  const reorder = useReorderRewards();
  const restore = useRestoreReward();

  return (
    <RecordListPage
      noun="reward"
      records={rewards}
      templates={TEMPLATE_SUMMARIES}
      emptyMessage={`Fill the Store with treats and outings worth saving ${currencyName} for.`}
      summarizeRecord={(reward) => ({ ...reward, amount: reward.cost, description: describeReward(reward) })}
      isAssignedTo={isRewardVisible}
      onOpenEditor={({ recordId, templateId }) =>
        navigation.navigate('RewardEditor', { rewardId: recordId, templateId })
      }
      reorder={reorder}
      restore={restore}
    />
  );
}
