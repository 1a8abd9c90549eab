import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { Mascot } from '../../components/art/Mascot';
import { Touchable } from '../../components/controls/Touchable';
import { ControlIconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { ListRow } from '../../components/layout/ListRow';
import { RowCard } from '../../components/layout/RowCard';
import { formatNumber } from '../../domain/currency';
import type { Transaction } from '../../domain/entities';
import { formatCount, formatTaskAndRewardCounts } from '../../domain/text';
import { useParentNavigation } from '../../navigation/types';
import { useApprovals } from '../../queries/transactions';
import { createStyles } from '../../theme/createStyles';
import { NEUTRAL_COLORS } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsCompact } from '../../theme/useIsCompact';

/** Opens Approvals: a highlighted card while requests are pending, or a plain row for unfulfilled redemptions. */
export function ApprovalsCard() {
  const navigation = useParentNavigation();
  const { data: approvals } = useApprovals();
  const openApprovals = () => navigation.navigate('Approvals');

  if (!approvals) return null;
  const { pendingTransactions, unfulfilledRedemptions, unfulfilledCount } = approvals;
  if (pendingTransactions.length > 0)
    return <WaitingCard transactions={pendingTransactions} onPress={openApprovals} />;

  const [latestRedemption] = unfulfilledRedemptions;
  if (!latestRedemption) return null;
  const { title } = latestRedemption;
  return (
    <RowCard>
      <ListRow
        hasChevron
        title={`${formatCount(unfulfilledCount, 'reward')} to give`}
        subtitle={unfulfilledCount > 1 ? `${title} and ${formatNumber(unfulfilledCount - 1)} more` : title}
        leading={<ControlIconTile icon="gift" hue="pink" size={44} />}
        onPress={openApprovals}
      />
    </RowCard>
  );
}

interface WaitingCardProps {
  transactions: Transaction[];
  onPress: () => void;
}

function WaitingCard({ transactions, onPress }: WaitingCardProps) {
  const styles = useStyles();
  const { gradient } = useTheme();
  const isCompact = useIsCompact();
  const rewardCount = transactions.filter(({ kind }) => kind === 'redeem').length;
  const title = `${formatNumber(transactions.length)} waiting for you`;
  const subtitle = formatTaskAndRewardCounts(transactions.length - rewardCount, rewardCount);

  return (
    <Touchable aria-label={`Review: ${title}, ${subtitle}`} onPress={onPress}>
      <LinearGradient colors={gradient} style={styles.card}>
        {!isCompact && <Mascot pose="wave" size={52} />}
        <View style={styles.texts}>
          <Text variant="cardTitle" color="onScene">
            {title}
          </Text>
          <Text variant="footnote" color="onScene">
            {subtitle}
          </Text>
        </View>
        <View style={styles.action}>
          <Text variant="label" maxFontSizeMultiplier={1.4} style={styles.actionLabel}>
            Review
          </Text>
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, touchSize }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  action: {
    justifyContent: 'center',
    minHeight: touchSize.icon,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.onScene,
  },
  // The button is white in both colour schemes.
  actionLabel: { color: NEUTRAL_COLORS.light.text },
}));
