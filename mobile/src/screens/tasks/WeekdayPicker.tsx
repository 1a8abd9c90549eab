import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/display/Text';
import { ALL_WEEKDAYS } from '../../domain/calendar';
import { getWeekdayName } from '../../domain/scheduleText';
import { createStyles } from '../../theme/createStyles';
import { toggleItem } from '../../utils/toggleItem';

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const styles = useStyles();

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
        style={styles.target}
      >
        <View style={[styles.disc, isSelected && styles.selectedDisc]}>
          <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
            {name.charAt(0)}
          </Text>
        </View>
      </Touchable>
    );
  };

  return (
    <View role="group" aria-label="Days of the week" style={styles.row}>
      {ALL_WEEKDAYS.map(renderWeekday)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, touchSize }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -2 },
  target: {
    flex: 1,
    justifyContent: 'center',
    maxWidth: touchSize.primaryAction,
    minHeight: touchSize.icon,
    padding: 2,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  selectedDisc: { backgroundColor: colors.primary },
}));
