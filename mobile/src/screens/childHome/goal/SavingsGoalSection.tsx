import { memo } from 'react';
import { Button } from '../../../components/controls/Button';
import { useChildHome } from '../ChildHomeProvider';
import { SavingsGoalCard } from './SavingsGoalCard';
import { useSavingsGoal } from './useSavingsGoal';

interface SavingsGoalSectionProps {
  /** Invites a child without a goal to choose one. */
  hasPrompt?: boolean;
}

export const SavingsGoalSection = memo(function SavingsGoalSection({
  hasPrompt = false,
}: SavingsGoalSectionProps) {
  const { setSheet } = useChildHome().overlayStore.getState();
  const state = useSavingsGoal();
  if (!state) return null;

  const { goal, candidates, savedAmount } = state;
  const openPicker = () => setSheet({ type: 'savingsGoal' });

  if (goal) {
    const openRedeemSheet = () => setSheet({ type: 'redeem', reward: goal });
    return (
      <SavingsGoalCard
        goal={goal}
        savedAmount={savedAmount}
        onChange={openPicker}
        onRedeem={openRedeemSheet}
      />
    );
  }

  if (!hasPrompt || candidates.length === 0) return null;
  return (
    <Button label="Save up for something" icon="flag" variant="tinted" size="medium" onPress={openPicker} />
  );
});
