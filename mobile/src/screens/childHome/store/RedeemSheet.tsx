import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useSnackbar } from '../../../components/snackbar/SnackbarContext';
import { formatCredits, formatNumber, type Currency } from '../../../domain/currency';
import type { Reward, Transaction } from '../../../domain/entities';
import { useBalance, useSetSavingsGoal } from '../../../queries/children';
import { describeError } from '../../../queries/errors';
import { useRedeemReward } from '../../../queries/rewards';
import { useServices } from '../../../services/ServicesContext';
import { useChildHome } from '../ChildHomeProvider';
import { ChildIconTile } from '../tiles/ChildIconTile';
import { ReadAloudButton } from '../tiles/ReadAloudButton';
import { useUndoUsage } from '../tiles/useUndoUsage';

interface RedeemSheetProps {
  reward: Reward;
  onRedeemed?: (transaction: Transaction) => void;
  onClose: () => void;
}

function describeCost({ cost, needsApproval }: Reward, spendable: number, currency: Currency): string {
  const remainder = formatNumber(Math.max(0, spendable - cost));
  const costText = `It costs ${formatCredits(cost, currency)}. You'll have ${remainder} left.`;
  return needsApproval ? `${costText} A parent needs to say yes first.` : costText;
}

export function RedeemSheet({ reward, onRedeemed, onClose }: RedeemSheetProps) {
  const { child, currency, displayMode } = useChildHome();
  const { playHaptic } = useServices();
  const { showSnackbar } = useSnackbar();
  const { data: balance } = useBalance(child.id);
  const redemption = useRedeemReward({ isErrorInline: true });
  const setSavingsGoal = useSetSavingsGoal();
  const undoUsage = useUndoUsage();
  const title = `Get ${reward.title}?`;
  const message = balance ? describeCost(reward, balance.spendable, currency) : '';

  function handleSuccess(transaction: Transaction) {
    playHaptic('success');
    if (child.goalRewardId === reward.id) setSavingsGoal.mutate({ childId: child.id, rewardId: null });
    showSnackbar(
      transaction.status === 'pending'
        ? {
            message: `You asked for ${reward.title}`,
            action: { label: 'Undo', onPress: () => undoUsage(transaction.id) },
          }
        : { message: `${reward.title} is yours. Enjoy!` },
    );
    onRedeemed?.(transaction);
    onClose();
  }

  return (
    <ConfirmSheet
      illustration={<ChildIconTile icon={reward.icon} size={88} />}
      title={title}
      message={message}
      confirmLabel={reward.needsApproval ? 'Yes, ask a parent' : 'Yes, get it!'}
      cancelLabel="Not now"
      isLoading={redemption.isPending}
      error={redemption.error ? describeError(redemption.error) : undefined}
      onConfirm={() =>
        redemption.mutate(
          { childId: child.id, rewardId: reward.id, actor: 'child' },
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    >
      {displayMode === 'preReader' && (
        <View style={styles.readAloud}>
          <ReadAloudButton title={title} text={`${title} ${message}`} />
        </View>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ readAloud: { alignItems: 'center', marginTop: -16 } });
