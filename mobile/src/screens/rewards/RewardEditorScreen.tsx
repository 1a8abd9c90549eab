import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { FormNumberStepper } from '../../components/forms/FormNumberStepper';
import { Card } from '../../components/layout/Card';
import { RowCard } from '../../components/layout/RowCard';
import type { RewardDraft } from '../../domain/drafts';
import { INTEGER_RANGE, MAX_RECORD_COUNT } from '../../domain/limits';
import type { ParentScreenProps } from '../../navigation/types';
import {
  useCreateReward,
  useRemoveReward,
  useRestoreReward,
  useRewards,
  useUpdateReward,
} from '../../queries/rewards';
import { ChildChips } from '../records/ChildChips';
import { CountLimitNotice } from '../records/CountLimitNotice';
import { FieldCard } from '../records/FieldCard';
import { RecordEditorPage } from '../records/RecordEditorPage';
import { TitleAndIconFields } from '../records/TitleAndIconFields';
import { buildNewRewardDraft, buildRewardFormValues, rewardSchema } from './rewardForm';
import { StockCard } from './StockCard';

export function RewardEditorScreen({ route }: ParentScreenProps<'RewardEditor'>) {
  const { rewardId, templateId } = route.params;
  const rewards = useRewards();
  const reward = rewards.find(({ id }) => id === rewardId);
  const writes = {
    create: useCreateReward(),
    update: useUpdateReward(),
    remove: useRemoveReward(),
    restore: useRestoreReward(),
  };

  const [initialDraft] = useState<RewardDraft>(() => reward ?? buildNewRewardDraft(templateId));
  const form = useForm({
    resolver: zodResolver(rewardSchema),
    defaultValues: buildRewardFormValues(initialDraft),
  });
  const { control } = form;
  const { field: childIds } = useController({ control, name: 'childIds' });
  const { field: needsApproval } = useController({ control, name: 'needsApproval' });

  return (
    <RecordEditorPage noun="reward" record={reward} initialDraft={initialDraft} form={form} writes={writes}>
      {rewardId === undefined && (
        <CountLimitNotice
          activeCount={rewards.filter(({ active }) => active).length}
          maxCount={MAX_RECORD_COUNT.rewards}
          pluralName="rewards"
        />
      )}
      <Card>
        <TitleAndIconFields placeholder="What's the treat?" />
        <FormNumberStepper hasCoin control={control} name="cost" label="Cost" {...INTEGER_RANGE.rewardCost} />
      </Card>
      <FieldCard title="Who can have it">
        <ChipGroup role="group" accessibilityLabel="Who can have it">
          <Chip
            role="checkbox"
            label="Everyone"
            isSelected={childIds.value.length === 0}
            onPress={() => childIds.onChange([])}
          />
          <ChildChips childIds={childIds.value} onChange={childIds.onChange} />
        </ChipGroup>
      </FieldCard>
      <StockCard control={control} />
      <RowCard>
        <SwitchRow
          title="Needs my approval"
          subtitle="They ask, and you say yes or no"
          value={needsApproval.value}
          onChange={needsApproval.onChange}
        />
      </RowCard>
    </RecordEditorPage>
  );
}
