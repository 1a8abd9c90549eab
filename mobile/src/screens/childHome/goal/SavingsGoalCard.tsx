import { View } from 'react-native';
import { PillButton } from '../../../components/controls/PillButton';
import { Touchable } from '../../../components/controls/Touchable';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { formatCredits, formatNumber } from '../../../domain/currency';
import type { Reward } from '../../../domain/entities';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChildHome } from '../ChildHomeProvider';
import { ChildIconTile } from '../tiles/ChildIconTile';
import { useGoalStatus, type GoalStatus } from './useSavingsGoal';

const MAX_FONT_SCALE = 1.5;
const TITLE_PREFIXES: Record<GoalStatus, string> = {
  saving: 'Saving for',
  reached: 'Saved up for',
  requested: 'You asked for',
};

interface SavingsGoalCardProps {
  goal: Reward;
  savedAmount: number;
  onChange: () => void;
  onRedeem: () => void;
}

export function SavingsGoalCard({ goal, savedAmount, onChange, onRedeem }: SavingsGoalCardProps) {
  const styles = useStyles();
  const { coin, colors } = useTheme();
  const { currency, displayMode } = useChildHome();
  const isTeen = displayMode === 'teen';
  const status = useGoalStatus(goal, savedAmount);
  const displayedAmount = status === 'saving' ? savedAmount : goal.cost;
  const titleVariant = isTeen ? 'label' : 'cardTitle';
  const titlePrefix = TITLE_PREFIXES[status];
  const savedText = formatNumber(displayedAmount);
  const progressText = `${savedText} / ${formatNumber(goal.cost)}`;

  return (
    <Card style={[styles.card, isTeen && styles.teenCard]}>
      <Touchable
        aria-label={`${titlePrefix} ${goal.title}, ${savedText} of ${formatCredits(goal.cost, currency)}`}
        accessibilityHint="Changes your goal"
        feedback="fade"
        onPress={() => onChange()}
        style={styles.button}
      >
        <ChildIconTile icon={goal.icon} size={isTeen ? 40 : 52} />
        <View style={styles.details}>
          <Text variant={titleVariant} numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            <Text
              variant={titleVariant}
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >{`${titlePrefix} `}</Text>
            {goal.title}
          </Text>
          <View style={styles.progressRow}>
            <View style={styles.bar}>
              <ProgressBar
                progress={displayedAmount / goal.cost}
                height={isTeen ? 4 : 12}
                color={isTeen ? colors.primary : coin.fill}
                accessibilityLabel="Savings goal"
              />
            </View>
            {status === 'saving' && (
              <Text variant="smallLabel" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {progressText}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {status === 'reached' && (
        <PillButton
          label="Get it!"
          variant="primary"
          accessibilityLabel={`Get it! ${goal.title}`}
          onPress={onRedeem}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md, borderRadius: radius.childTile },
  teenCard: { borderRadius: radius.control },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 44 },
  details: { flex: 1, gap: spacing.xs },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
}));
