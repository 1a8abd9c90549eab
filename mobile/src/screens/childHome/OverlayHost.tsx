import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRewards } from '../../queries/rewards';
import { BurstAnimation } from './celebration/BurstAnimation';
import { PendingCelebration } from './celebration/PendingCelebration';
import { useChildHome } from './ChildHomeProvider';
import { SavingsGoalSheet } from './goal/SavingsGoalSheet';
import { useSavingsGoal } from './goal/useSavingsGoal';
import { RedeemSheet } from './store/RedeemSheet';

/** Renders sheets, bursts and celebrations above `children`. It must fill the window, for the bursts' coordinates. */
export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <View style={styles.host}>
      {children}
      <Bursts />
      <PendingCelebration />
      <OpenSheet />
    </View>
  );
}

function Bursts() {
  const bursts = useStore(useChildHome().overlayStore, (state) => state.bursts);
  return (
    <View pointerEvents="none" style={styles.bursts}>
      {bursts.map((burst) => (
        <BurstAnimation key={burst.transaction.id} burst={burst} />
      ))}
    </View>
  );
}

/** Sheets are mounted outside the grid, because a list nested in another list does not scroll. */
function OpenSheet() {
  const { sheet, setSheet } = useStore(useChildHome().overlayStore);
  const rewards = useRewards();
  const savingsGoal = useSavingsGoal();
  const closeSheet = () => setSheet(null);

  if (!sheet || !savingsGoal) return null;
  if (sheet.type === 'savingsGoal') return <SavingsGoalSheet {...savingsGoal} onClose={closeSheet} />;

  // A parent may change the cost, or remove the reward, while the sheet is open.
  const reward = rewards.find(({ id }) => id === sheet.reward.id) ?? sheet.reward;
  return <RedeemSheet reward={reward} onRedeemed={sheet.onRedeemed} onClose={closeSheet} />;
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  bursts: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
