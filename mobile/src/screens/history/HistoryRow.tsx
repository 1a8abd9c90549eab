import { memo } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { ListRow } from '../../components/layout/ListRow';
import type { Transaction } from '../../domain/entities';
import { useFamily } from '../../queries/family';
import { createStyles } from '../../theme/createStyles';
import { TransactionResult } from './TransactionResult';
import { describeOrigin, explainStatus, type Viewpoint } from './transactionText';
import { useTransactionIcon } from './useTransactionIcon';

interface HistoryRowProps {
  transaction: Transaction;
  viewpoint: Viewpoint;
  onPress?: (transactionId: string) => void;
}

export const HistoryRow = memo(function HistoryRow({ transaction, viewpoint, onPress }: HistoryRowProps) {
  const styles = useStyles();
  const icon = useTransactionIcon(transaction);
  const explanation = explainStatus(transaction, useFamily());
  const isRejected = transaction.status === 'rejected';

  return (
    <View>
      <ListRow
        title={transaction.title}
        titleColor={isRejected ? 'textSecondary' : 'text'}
        subtitle={describeOrigin(transaction, viewpoint)}
        leading={<IconTile icon={icon} isGreyed={isRejected} />}
        trailing={<TransactionResult transaction={transaction} audience={viewpoint.audience} />}
        isTrailingWide={transaction.status !== 'approved'}
        onPress={onPress && (() => onPress(transaction.id))}
      />
      {explanation !== null && (
        <View style={styles.explanation}>
          <Text variant="footnote" color="textSecondary">
            {explanation}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  explanation: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
