import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { CoinAmount } from '../../components/display/CoinAmount';
import { IconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { Card } from '../../components/layout/Card';
import { formatCredits, formatNumber } from '../../domain/currency';
import { formatElapsedTime } from '../../domain/dateText';
import type { Transaction } from '../../domain/entities';
import { useBalance } from '../../queries/children';
import { useFamily } from '../../queries/family';
import { useCurrentMinute } from '../../queries/time';
import { createStyles } from '../../theme/createStyles';
import { useIsCompact } from '../../theme/useIsCompact';
import { explainStatus } from '../history/transactionText';
import { useTransactionIcon } from '../history/useTransactionIcon';
import { ChildCaption } from './ChildCaption';

interface RequestCardProps {
  transaction: Transaction;
  childName: string;
  onApprove: () => void;
  onReject: () => void;
}

export function RequestCard({ transaction, childName, onApprove, onReject }: RequestCardProps) {
  const { title, amount, kind, childId, createdAt } = transaction;
  const styles = useStyles();
  const isCompact = useIsCompact();
  const family = useFamily();
  const now = useCurrentMinute();
  const icon = useTransactionIcon(transaction);
  const { data: balance } = useBalance(childId);

  const missingAmount = balance ? Math.max(0, -amount - balance.current) : 0;
  const approveLabel = missingAmount > 0 ? `Needs ${formatNumber(missingAmount)} more` : 'Approve';
  const conflictText = explainStatus(transaction, family);
  const detail =
    kind === 'redeem' && balance && missingAmount === 0
      ? `leaves ${formatCredits(balance.current + amount, family)}`
      : formatElapsedTime(createdAt, now, family.timeZone);

  return (
    <Card style={styles.card}>
      <View style={styles.request}>
        <IconTile icon={icon} size={isCompact ? 44 : 52} />
        <View style={styles.texts}>
          <Text variant="cardTitle">{title}</Text>
          <ChildCaption childId={childId} detail={detail} />
          {isCompact && <CoinAmount isSigned amount={amount} />}
        </View>
        {!isCompact && <CoinAmount isSigned amount={amount} />}
      </View>
      {conflictText !== null && <NoticeBanner tone="warning" icon="alert-circle" message={conflictText} />}
      <View style={styles.actions}>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${title} for ${childName}`}
          variant="secondary"
          size="medium"
          onPress={onReject}
          style={styles.rejectButton}
        />
        <Button
          label={approveLabel}
          accessibilityLabel={missingAmount > 0 ? approveLabel : `Approve ${title} for ${childName}`}
          icon={missingAmount > 0 ? undefined : 'checkmark'}
          size="medium"
          isDisabled={missingAmount > 0}
          onPress={onApprove}
          style={styles.approveButton}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { marginBottom: spacing.md },
  request: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  rejectButton: { minWidth: '38%' },
  approveButton: { flex: 1 },
}));
