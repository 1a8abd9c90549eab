import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmContent } from '../../../components/sheets/ConfirmContent';
import { useSheetControls } from '../../../components/sheets/SheetContext';
import { SheetFrame } from '../../../components/sheets/SheetFrame';
import { formatCredits, formatNumber, type Currency } from '../../../domain/currency';
import type { Reward, Transaction } from '../../../domain/entities';
import { useBalance } from '../../../queries/children';
import { describeError } from '../../../queries/errors';
import { createStyles } from '../../../theme/createStyles';
import { useChildHome } from '../ChildHomeProvider';
import { ChildIconTile } from '../tiles/ChildIconTile';
import { ReadAloudButton } from '../tiles/ReadAloudButton';
import { useRedemption } from './useRedemption';

interface RedeemQuestionProps {
  reward: Reward;
  onRedeemed?: (transaction: Transaction) => void;
}

function describeCost({ cost, needsApproval }: Reward, spendable: number, currency: Currency): string {
  const remainder = formatNumber(Math.max(0, spendable - cost));
  const costText = `It costs ${formatCredits(cost, currency)}. You'll have ${remainder} left.`;
  return needsApproval ? `${costText} A parent needs to say yes first.` : costText;
}

export function RedeemSheet({ onClose, ...questionProps }: RedeemQuestionProps & { onClose: () => void }) {
  return (
    <SheetFrame onClose={onClose}>
      <RedeemQuestion {...questionProps} />
    </SheetFrame>
  );
}

function RedeemQuestion({ reward, onRedeemed }: RedeemQuestionProps) {
  const styles = useStyles();
  const { child, currency, displayMode } = useChildHome();
  const { requestClose } = useSheetControls();
  const { redeemReward, error } = useRedemption(reward, onRedeemed);
  // Read once, so that the text does not change while the sheet closes.
  const [spendable] = useState(useBalance(child.id).data?.spendable ?? 0);
  const title = `Get “${reward.title}”?`;
  const message = describeCost(reward, spendable, currency);

  return (
    <ConfirmContent
      illustration={<ChildIconTile icon={reward.icon} size={88} />}
      title={title}
      message={message}
      confirmLabel={reward.needsApproval ? 'Yes, ask a parent' : 'Yes, get it!'}
      cancelLabel="Not now"
      error={error ? describeError(error) : undefined}
      onConfirm={redeemReward}
      onCancel={requestClose}
    >
      {displayMode === 'preReader' && (
        <View style={styles.readAloud}>
          <ReadAloudButton title={title} text={`${title} ${message}`} />
        </View>
      )}
    </ConfirmContent>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  readAloud: { alignItems: 'center', marginTop: -spacing.lg },
}));
