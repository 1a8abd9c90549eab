import { View } from 'react-native';
import { AvatarStack } from '../../components/display/AvatarStack';
import { CoinAmount } from '../../components/display/CoinAmount';
import { IconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { ListRow } from '../../components/layout/ListRow';
import type { MoveActionProps } from '../../components/layout/ReorderableList';
import { formatCredits } from '../../domain/currency';
import type { Child } from '../../domain/entities';
import { formatList } from '../../domain/text';
import { useActiveChildren } from '../../queries/children';
import { useFamily } from '../../queries/family';
import { createStyles } from '../../theme/createStyles';
import { useIsCompact } from '../../theme/useIsCompact';
import { useIsTablet } from '../../theme/useIsTablet';
import type { RecordSummary } from './types';

interface RecordRowProps extends MoveActionProps {
  summary: RecordSummary;
  assignees: Child[];
  onPress: () => void;
}

export function RecordRow({ summary, assignees, ...rowProps }: RecordRowProps) {
  const styles = useStyles();
  const family = useFamily();
  const hasSeveralChildren = useActiveChildren().length > 1;
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();

  const { title, icon, amount } = summary;
  const description = assignees.length > 0 ? summary.description : 'Not shown to anyone yet';
  const names = formatList(assignees.map((child) => child.name));

  const amountAndAssignees = (
    <>
      <View style={isTablet && styles.amountColumn}>
        <CoinAmount amount={amount} />
      </View>
      {hasSeveralChildren && <AvatarStack profiles={assignees} />}
    </>
  );

  const compactDetails = (
    <>
      <Text variant="footnote" color="textSecondary">
        {description}
      </Text>
      <View style={styles.compactLine}>{amountAndAssignees}</View>
    </>
  );

  return (
    <ListRow
      title={title}
      subtitle={isCompact ? compactDetails : description}
      accessibilityLabel={[title, formatCredits(amount, family), description, names]
        .filter(Boolean)
        .join(', ')}
      leading={<IconTile icon={icon} />}
      trailing={
        !isCompact && <View style={isTablet ? styles.inline : styles.stacked}>{amountAndAssignees}</View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  compactLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 2,
  },
  stacked: { alignItems: 'flex-end', gap: 2, marginVertical: -spacing.xs },
  amountColumn: { minWidth: 56 },
  inline: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.md },
}));
