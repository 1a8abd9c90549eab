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

const MAX_FONT_SCALE = 1.5;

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
  const isReached = savedAmount >= goal.cost;
  const titleVariant = isTeen ? 'label' : 'cardTitle';
  const titlePrefix = isReached ? 'Saved up for' : 'Saving for';
  const savedText = formatNumber(Math.min(savedAmount, goal.cost));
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
                progress={savedAmount / goal.cost}
                height={isTeen ? 4 : 12}
                color={isTeen ? colors.primary : coin.fill}
                accessibilityLabel="Savings goal"
              />
            </View>
            {!isReached && (
              <Text variant="smallLabel" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {progressText}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {isReached && (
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
