import { useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { RedeemSheet } from '../store/RedeemSheet';
import { SavingsGoalCard } from './SavingsGoalCard';
import { SavingsGoalSheet } from './SavingsGoalSheet';
import { useSavingsGoal } from './useSavingsGoal';

interface SavingsGoalSectionProps {
  /** Invites a child without a goal to choose one. */
  hasPrompt?: boolean;
}

export function SavingsGoalSection({ hasPrompt = false }: SavingsGoalSectionProps) {
  const state = useSavingsGoal();
  const [openSheet, setOpenSheet] = useState<'picker' | 'redeem' | null>(null);
  if (!state) return null;

  const { goal, candidates, savedAmount } = state;
  const openPicker = () => setOpenSheet('picker');
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {goal && (
        <SavingsGoalCard
          goal={goal}
          savedAmount={savedAmount}
          onChange={openPicker}
          onRedeem={() => setOpenSheet('redeem')}
        />
      )}
      {!goal && hasPrompt && candidates.length > 0 && (
        <Button
          label="Save up for something"
          icon="flag"
          variant="tinted"
          size="medium"
          onPress={openPicker}
        />
      )}
      {openSheet === 'picker' && <SavingsGoalSheet {...state} onClose={closeSheet} />}
      {openSheet === 'redeem' && goal && <RedeemSheet reward={goal} onClose={closeSheet} />}
    </>
  );
}
