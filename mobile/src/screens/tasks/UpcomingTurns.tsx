import { View } from 'react-native';
import { ChildAvatar } from '../../components/display/ChildAvatar';
import { Text } from '../../components/display/Text';
import { listUpcomingTurns, type Assignment } from '../../domain/assignment';
import { addDays, getWeekIndex, type LocalDate } from '../../domain/calendar';
import { formatDate, formatDay } from '../../domain/dateText';
import { getRecurrence, type Schedule } from '../../domain/schedule';
import { useActiveChildren } from '../../queries/children';
import { useToday } from '../../queries/time';
import { createStyles } from '../../theme/createStyles';

const TURN_COUNT = 3;

interface UpcomingTurnsProps {
  task: Assignment & Schedule;
}

export function UpcomingTurns({ task }: UpcomingTurnsProps) {
  const styles = useStyles();
  const today = useToday();
  const turns = listUpcomingTurns(task, useActiveChildren(), today).slice(0, TURN_COUNT);
  const formatTurnDate = getRecurrence(task) === 'weekly' ? formatWeek : formatShortDay;

  return (
    <View style={styles.turns}>
      {turns.map(({ date, child }, index) => (
        <View
          key={date}
          accessible
          role="group"
          aria-label={`${formatTurnDate(date, today)}: ${child.name}`}
          style={[styles.turn, index === 0 && styles.nextTurn]}
        >
          <ChildAvatar child={child} size={36} />
          <Text variant="smallLabel" numberOfLines={1} style={styles.name}>
            {child.name}
          </Text>
          <Text variant="caption" color={index === 0 ? 'primary' : 'textSecondary'} align="center">
            {formatTurnDate(date, today)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function formatShortDay(date: LocalDate, today: LocalDate): string {
  return date <= addDays(today, 1) ? formatDay(date, today) : formatDate(date, 'ccc d LLL');
}

function formatWeek(date: LocalDate, today: LocalDate): string {
  const weekOffset = getWeekIndex(date) - getWeekIndex(today);
  return ['This week', 'Next week'][weekOffset] ?? `From ${formatDate(date, 'd LLL')}`;
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  turns: { flexDirection: 'row', gap: spacing.sm },
  turn: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  nextTurn: { backgroundColor: colors.primaryTint },
  name: { marginTop: spacing.xs },
}));
