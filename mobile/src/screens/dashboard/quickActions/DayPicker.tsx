import { View } from 'react-native';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/display/Text';
import { addDays } from '../../../domain/calendar';
import { formatDate, formatDay } from '../../../domain/dateText';
import { MAX_BACKDATE_DAYS } from '../../../domain/limits';
import { useToday } from '../../../queries/time';
import { createStyles } from '../../../theme/createStyles';

const FIRST_EARLIER_OFFSET = 2;

const SEGMENTS = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Yesterday' },
  { value: FIRST_EARLIER_OFFSET, label: 'Earlier…' },
];

/** Oldest first. */
const EARLIER_OFFSETS = Array.from(
  { length: MAX_BACKDATE_DAYS - FIRST_EARLIER_OFFSET + 1 },
  (_, index) => MAX_BACKDATE_DAYS - index,
);

interface DayPickerProps {
  /** How many days before today, from 0 to `MAX_BACKDATE_DAYS`. */
  dayOffset: number;
  onChange: (dayOffset: number) => void;
}

export function DayPicker({ dayOffset, onChange }: DayPickerProps) {
  const styles = useStyles();
  const today = useToday();

  const renderDay = (offset: number) => {
    const date = addDays(today, -offset);
    const isSelected = offset === dayOffset;
    return (
      <Touchable
        key={offset}
        role="radio"
        aria-label={formatDay(date, today)}
        aria-checked={isSelected}
        onPress={() => onChange(offset)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <Text
          variant="caption"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(date, 'ccc')}
        </Text>
        <Text variant="amount" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'd')}
        </Text>
      </Touchable>
    );
  };

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Day"
        options={SEGMENTS}
        value={Math.min(dayOffset, FIRST_EARLIER_OFFSET)}
        onChange={onChange}
      />
      {dayOffset >= FIRST_EARLIER_OFFSET && (
        <View role="radiogroup" aria-label="Earlier day" style={styles.days}>
          {EARLIER_OFFSETS.map(renderDay)}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  days: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
