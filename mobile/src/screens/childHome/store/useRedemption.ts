import { useSheetSubmit } from '../../../components/sheets/useSheetSubmit';
import { useSnackbar } from '../../../components/snackbar/SnackbarContext';
import type { Reward, Transaction } from '../../../domain/entities';
import { useRedeemReward } from '../../../queries/rewards';
import { useServices } from '../../../services/ServicesContext';
import { useChildHome } from '../ChildHomeProvider';
import { useUndoUsage } from '../tiles/useUndoUsage';

/** For the content of a sheet, which closes once the reward is redeemed. */
export function useRedemption(reward: Reward, onRedeemed?: (transaction: Transaction) => void) {
  const { child } = useChildHome();
  const { playHaptic } = useServices();
  const { showSnackbar } = useSnackbar();
  const redemption = useRedeemReward({ isErrorInline: true });
  const undoUsage = useUndoUsage();

  const submitRedemption = useSheetSubmit(redemption, (transaction: Transaction) => {
    playHaptic('success');
    if (transaction.status === 'pending') {
      const action = { label: 'Undo', onPress: () => undoUsage(transaction.id) };
      showSnackbar({ message: `You asked for ${reward.title}`, action });
    } else {
      showSnackbar({ message: `${reward.title} is yours. Enjoy!` });
    }
    onRedeemed?.(transaction);
  });

  return {
    redeemReward: () => submitRedemption({ childId: child.id, rewardId: reward.id, actor: 'child' }),
    error: redemption.error,
  };
}
