import { View } from 'react-native';
import { GlossyGlyph } from '../../../components/display/GlossyGlyph';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { formatNumber } from '../../../domain/currency';
import { formatDate } from '../../../domain/dateText';
import { useAchievements, type Achievements } from '../../../queries/children';
import { useToday } from '../../../queries/time';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChildHome } from '../ChildHomeProvider';

const FLAME_SIZE = 34;

export function WeekCard() {
  const styles = useStyles();
  const { child, displayMode } = useChildHome();
  const { data: achievements } = useAchievements(child.id);
  if (!achievements) return null;

  const { streakDayCount, week } = achievements;
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant={displayMode === 'teen' ? 'label' : 'cardTitle'}>
          This week
        </Text>
        <Text variant="footnote" color="textSecondary">
          {streakDayCount > 0 ? `${formatNumber(streakDayCount)}-day streak` : 'Do a task to start a streak'}
        </Text>
      </View>
      <View style={styles.days}>
        {week.map((day) => (
          <WeekDay key={day.date} {...day} />
        ))}
      </View>
    </Card>
  );
}

function WeekDay({ date, hasCompletion }: Achievements['week'][number]) {
  const styles = useStyles();
  const { getHue } = useTheme();
  const isToday = useToday() === date;
  const dayName = formatDate(date, 'cccc');

  return (
    <View
      accessible
      role="group"
      aria-label={`${dayName}, ${hasCompletion ? 'done' : 'no task done'}`}
      style={styles.day}
    >
      {hasCompletion ? (
        <GlossyGlyph
          name="fire"
          backgroundColor={getHue('orange').solid}
          size={FLAME_SIZE}
          borderRadius={FLAME_SIZE / 2}
        />
      ) : (
        <View style={[styles.emptyCircle, isToday && styles.todayCircle]} />
      )}
      <Text variant="caption" color={isToday ? 'primary' : 'textSecondary'} maxFontSizeMultiplier={1.5}>
        {dayName.charAt(0)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, getHue, radius, spacing }) => ({
  card: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md, borderRadius: radius.childTile },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  emptyCircle: {
    width: FLAME_SIZE,
    height: FLAME_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  todayCircle: { borderWidth: 2, borderStyle: 'dashed', borderColor: getHue('orange').solid },
}));
