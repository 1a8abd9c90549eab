import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Coin } from '../../../components/display/Coin';
import { GlossyGlyph } from '../../../components/display/GlossyGlyph';
import { Text } from '../../../components/display/Text';
import { NoticeBanner } from '../../../components/feedback/NoticeBanner';
import { Card } from '../../../components/layout/Card';
import { formatNumber } from '../../../domain/currency';
import type { Child } from '../../../domain/entities';
import { isRewardVisible } from '../../../domain/visibility';
import { useAchievements, useBalance } from '../../../queries/children';
import { useRewards } from '../../../queries/rewards';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { SavingsGoal } from './SavingsGoal';

export function ChildFigures({ child }: { child: Child }) {
  const styles = useStyles();
  const { getHue } = useTheme();
  const { data: balance, isError, refetch } = useBalance(child.id);
  const { data: achievements } = useAchievements(child.id);
  const goal = useRewards().find(
    (reward) => reward.id === child.goalRewardId && isRewardVisible(reward, child),
  );

  return (
    <>
      <Card style={styles.card}>
        <Figure label="Balance" value={balance?.current} icon={<Coin size={24} />} />
        <Figure label="Earned in all" value={balance?.lifetimeEarned} />
        <Figure
          label="Day streak"
          value={achievements?.streakDayCount}
          icon={
            <GlossyGlyph name="fire" backgroundColor={getHue('orange').solid} size={24} borderRadius={12} />
          }
        />
      </Card>
      {isError && (
        <NoticeBanner
          tone="warning"
          icon="alert-circle"
          message="Couldn't read the balance"
          detail="Retry"
          onPress={() => void refetch()}
        />
      )}
      {balance && goal && <SavingsGoal reward={goal} savedAmount={Math.min(balance.spendable, goal.cost)} />}
    </>
  );
}

interface FigureProps {
  label: string;
  /** Undefined while it is being read. */
  value: number | undefined;
  icon?: ReactNode;
}

function Figure({ label, value, icon }: FigureProps) {
  const styles = useStyles();
  const valueText = value === undefined ? '–' : formatNumber(value);

  return (
    <View accessible role="group" aria-label={`${label}: ${valueText}`} style={styles.figure}>
      <View style={styles.value}>
        {icon}
        <Text variant="sheetTitle">{valueText}</Text>
      </View>
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
