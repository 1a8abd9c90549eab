import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/display/Text';
import { ALL_WEEKDAYS } from '../../domain/calendar';
import { getWeekdayName } from '../../domain/scheduleText';
import { createStyles } from '../../theme/createStyles';
import { useIsCompact } from '../../theme/useIsCompact';
import { toggleItem } from '../../utils/toggleItem';

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

/** Seven targets do not fit across a compact window, where they take two rows. */
export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();

  const renderWeekday = (weekday: number) => {
    const name = getWeekdayName(weekday);
    const isSelected = weekdays.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => onChange(toggleItem(weekdays, weekday).sort((left, right) => left - right))}
        style={[styles.target, isCompact ? styles.compactTarget : styles.regularTarget]}
      >
        <View
          style={[
            styles.day,
            isCompact ? styles.compactDay : styles.regularDay,
            isSelected && styles.selectedDay,
          ]}
        >
          <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
            {name.slice(0, isCompact ? 3 : 1)}
          </Text>
        </View>
      </Touchable>
    );
  };

  return (
    <View role="group" aria-label="Days of the week" style={[styles.row, isCompact && styles.compactRow]}>
      {ALL_WEEKDAYS.map(renderWeekday)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, touchSize }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -2 },
  compactRow: { flexWrap: 'wrap', justifyContent: 'flex-start' },
  target: { justifyContent: 'center', minHeight: touchSize.icon, padding: 2 },
  regularTarget: { flex: 1, maxWidth: touchSize.primaryAction },
  compactTarget: { width: '25%' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  regularDay: { aspectRatio: 1 },
  compactDay: { minHeight: touchSize.icon },
  selectedDay: { backgroundColor: colors.primary },
}));
