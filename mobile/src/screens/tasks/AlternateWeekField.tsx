import { View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { addDays, DAYS_PER_WEEK, getWeek } from '../../domain/calendar';
import { formatDate } from '../../domain/dateText';
import { isScheduledWeek } from '../../domain/schedule';
import { useToday } from '../../queries/time';
import { createStyles } from '../../theme/createStyles';
import { useTaskField } from './taskForm';

export function AlternateWeekField() {
  const styles = useStyles();
  const { value: alternateWeekStart, onChange } = useTaskField('alternateWeekStart');
  const thisMonday = getWeek(useToday()).startDate;
  const nextMonday = addDays(thisMonday, DAYS_PER_WEEK);

  const isAlternating = alternateWeekStart !== null;
  // The stored Monday can be any number of weeks in the past.
  const firstMonday = isScheduledWeek({ alternateWeekStart }, thisMonday) ? thisMonday : nextMonday;

  return (
    <View style={isAlternating && styles.expanded}>
      <SwitchRow
        title="Every other week"
        subtitle={
          isAlternating ? `From ${formatDate(firstMonday, 'cccc d LLL')}` : 'Handy for life in two homes'
        }
        value={isAlternating}
        onChange={(shouldAlternate) => onChange(shouldAlternate ? thisMonday : null)}
      />
      {isAlternating && (
        <SegmentedControl
          accessibilityLabel="Which weeks"
          options={[
            { value: thisMonday, label: 'This week' },
            { value: nextMonday, label: 'Next week' },
          ]}
          value={firstMonday}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  expanded: { paddingBottom: spacing.md },
}));
