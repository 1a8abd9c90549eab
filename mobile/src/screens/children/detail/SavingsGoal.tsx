import { View } from 'react-native';
import { IconTile } from '../../../components/display/IconTile';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { formatNumber } from '../../../domain/currency';
import type { Reward } from '../../../domain/entities';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';

interface SavingsGoalProps {
  reward: Reward;
  /** At most the reward's cost. */
  savedAmount: number;
}

export function SavingsGoal({ reward, savedAmount }: SavingsGoalProps) {
  const styles = useStyles();
  const { coin } = useTheme();

  return (
    <Card style={styles.card}>
      <IconTile icon={reward.icon} />
      <View style={styles.content}>
        <View style={styles.captions}>
          <Text variant="footnote" color="textSecondary">
            Saving for
          </Text>
          <Text variant="footnote" color="textSecondary">
            {formatNumber(savedAmount)} / {formatNumber(reward.cost)}
          </Text>
        </View>
        <Text variant="label" style={styles.title}>
          {reward.title}
        </Text>
        <ProgressBar
          accessibilityLabel="Savings goal"
          progress={savedAmount / reward.cost}
          color={coin.fill}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  content: { flex: 1, paddingBottom: spacing.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { marginBottom: 6 },
}));
