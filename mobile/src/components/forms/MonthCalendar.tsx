import { useState } from 'react';
import { View } from 'react-native';
import { addDays, DAYS_PER_WEEK, getWeek, listDates, type LocalDate } from '../../domain/calendar';
import { formatDate } from '../../domain/dateText';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';

/** Every month gets the same number of rows, so that the month buttons stay in place. */
const WEEK_COUNT = 6;

interface MonthCalendarProps {
  /** The first day that can be chosen. The days from it through `value` are highlighted. */
  minDate: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return monthStart.toISOString().slice(0, 10);
}

function listWeeks(monthStart: LocalDate): LocalDate[][] {
  return Array.from({ length: WEEK_COUNT }, (_, index) =>
    listDates(getWeek(addDays(monthStart, index * DAYS_PER_WEEK))),
  );
}

export function MonthCalendar({ minDate, value, onChange }: MonthCalendarProps) {
  const styles = useStyles();
  const [page, setPage] = useState({ value, monthStart: getMonthStart(value) });
  if (page.value !== value) setPage({ value, monthStart: getMonthStart(value) });

  const { monthStart } = page;
  const changeMonth = (monthOffset: number) =>
    setPage({ value, monthStart: getMonthStart(monthStart, monthOffset) });

  const renderDay = (date: LocalDate) =>
    getMonthStart(date) === monthStart ? (
      <DayCell key={date} date={date} minDate={minDate} value={value} onChange={onChange} />
    ) : (
      <View key={date} style={styles.cell} />
    );

  return (
    <View>
      <View style={styles.header}>
        <Text aria-live="polite" variant="cardTitle" style={styles.column}>
          {formatDate(monthStart, 'LLLL yyyy')}
        </Text>
        <IconButton
          icon="chevron-back"
          variant="text"
          accessibilityLabel="Previous month"
          isDisabled={monthStart <= minDate}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="text"
          accessibilityLabel="Next month"
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {listDates(getWeek(monthStart)).map((date) => (
          <Text key={date} variant="caption" color="textSecondary" align="center" style={styles.column}>
            {formatDate(date, 'ccccc')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Date">
        {listWeeks(monthStart).map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

function DayCell({ date, minDate, value, onChange }: MonthCalendarProps & { date: LocalDate }) {
  const styles = useStyles();
  const isSelected = date === value;
  const isDisabled = date < minDate;
  const isHighlighted = !isDisabled && date < value;
  const unselectedColor = isDisabled ? 'disabled' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'cccc d LLLL')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onChange(date)}
      style={styles.cell}
    >
      {/* On Android, a collapsed view that gains a background loses its border radius. */}
      <View
        collapsable={false}
        style={[styles.disc, isHighlighted && styles.highlightedDisc, isSelected && styles.selectedDisc]}
      >
        <Text variant="label" color={isSelected ? 'onPrimary' : unselectedColor} maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'd')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, touchSize }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  // The negative margin fits seven full-size targets on a 320 pt screen.
  week: { flexDirection: 'row', marginHorizontal: -spacing.md },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', height: touchSize.icon },
  disc: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40, borderRadius: radius.full },
  highlightedDisc: { backgroundColor: colors.primaryTint },
  selectedDisc: { backgroundColor: colors.primary },
}));
