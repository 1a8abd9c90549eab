import { FlatList } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { OptionRow } from '../../../components/controls/OptionRow';
import { Divider } from '../../../components/layout/Divider';
import { Sheet } from '../../../components/sheets/Sheet';
import { formatCredits } from '../../../domain/currency';
import { useSetSavingsGoal } from '../../../queries/children';
import { useServices } from '../../../services/ServicesContext';
import { createStyles } from '../../../theme/createStyles';
import { useChildHome } from '../ChildHomeProvider';
import { ChildIconTile } from '../tiles/ChildIconTile';
import type { SavingsGoalState } from './useSavingsGoal';

interface SavingsGoalSheetProps extends SavingsGoalState {
  onClose: () => void;
}

export function SavingsGoalSheet({ goal, candidates, savedAmount, onClose }: SavingsGoalSheetProps) {
  const styles = useStyles();
  const { child, currency } = useChildHome();
  const { playHaptic } = useServices();
  const setSavingsGoal = useSetSavingsGoal();

  function selectGoal(rewardId: string | null) {
    playHaptic('selection');
    setSavingsGoal.mutate({ childId: child.id, rewardId }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title="What are you saving for?"
      subtitle={`You have ${formatCredits(savedAmount, currency)} so far`}
      isScrollable={false}
      footer={goal && <Button label="Stop saving" variant="secondary" onPress={() => selectGoal(null)} />}
      onClose={onClose}
    >
      <FlatList
        role="radiogroup"
        data={candidates}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: reward }) => (
          <OptionRow
            title={reward.title}
            subtitle={formatCredits(reward.cost, currency)}
            leading={<ChildIconTile icon={reward.icon} size={48} />}
            isSelected={reward.id === goal?.id}
            onPress={() => selectGoal(reward.id)}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
