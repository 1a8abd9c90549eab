import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { OptionRow } from '../../../components/controls/OptionRow';
import { ChildAvatar } from '../../../components/display/ChildAvatar';
import { CoinAmount } from '../../../components/display/CoinAmount';
import { IconTile } from '../../../components/display/IconTile';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { SheetContent } from '../../../components/sheets/SheetContent';
import { useSheetControls } from '../../../components/sheets/SheetContext';
import { useSheetSubmit } from '../../../components/sheets/useSheetSubmit';
import { useSnackbar } from '../../../components/snackbar/SnackbarContext';
import { getAge } from '../../../domain/age';
import type { RewardDraft, TaskDraft } from '../../../domain/drafts';
import type { Child } from '../../../domain/entities';
import { describeSchedule } from '../../../domain/scheduleText';
import { formatTaskAndRewardCounts } from '../../../domain/text';
import { useApplyQuickStart } from '../../../queries/children';
import { useRewards } from '../../../queries/rewards';
import { useTasks } from '../../../queries/tasks';
import { useToday } from '../../../queries/time';
import { toggleItem } from '../../../utils/toggleItem';
import { buildQuickStartOffer } from './quickStartOffer';

export function QuickStartContent({ child }: { child: Child }) {
  const { closeSheet } = useSheetControls();
  const { showSnackbar } = useSnackbar();
  const age = getAge(child, useToday());
  const records = { tasks: useTasks(), rewards: useRewards() };
  const [offer] = useState(() => buildQuickStartOffer(child.id, age, records));
  const [declinedDrafts, setDeclinedDrafts] = useState<(TaskDraft | RewardDraft)[]>([]);

  const isSelected = (draft: TaskDraft | RewardDraft) => !declinedDrafts.includes(draft);
  const tasks = offer.tasks.filter(isSelected);
  const rewards = offer.rewards.filter(isSelected);
  const selectionText = formatTaskAndRewardCounts(tasks.length, rewards.length);
  const hasSelection = tasks.length + rewards.length > 0;
  const submitSelection = useSheetSubmit(useApplyQuickStart(), () =>
    showSnackbar({ message: `Added ${selectionText} for ${child.name}` }),
  );

  const renderOption = (draft: TaskDraft | RewardDraft, index: number) => (
    <OptionRow
      key={index}
      role="checkbox"
      title={draft.title}
      subtitle={'cost' in draft ? undefined : describeSchedule(draft)}
      leading={<IconTile icon={draft.icon} size={40} />}
      trailing={<CoinAmount amount={'cost' in draft ? draft.cost : draft.value} />}
      isSelected={isSelected(draft)}
      onPress={() => setDeclinedDrafts(toggleItem(declinedDrafts, draft))}
    />
  );

  return (
    <SheetContent
      title="Quick start"
      subtitle={`Ideas for ${child.name}, age ${age}`}
      leading={<ChildAvatar child={child} />}
      footer={
        <>
          <Button
            label={hasSelection ? `Add ${selectionText}` : 'Nothing ticked'}
            isDisabled={!hasSelection}
            onPress={() => submitSelection({ childId: child.id, tasks, rewards })}
          />
          <Button label="Skip" variant="text" size="medium" onPress={closeSheet} />
        </>
      }
    >
      <OptionSection title="Tasks">{offer.tasks.map(renderOption)}</OptionSection>
      <OptionSection title="Rewards">{offer.rewards.map(renderOption)}</OptionSection>
    </SheetContent>
  );
}

function OptionSection({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) return null;
  return (
    <View>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
