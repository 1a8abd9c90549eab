import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { createStyles } from '../../../theme/createStyles';

interface ChoiceGridProps<Value> {
  title: string;
  options: Value[];
  value: Value;
  columnCount: number;
  getLabel: (option: Value) => string;
  renderOption: (option: Value) => ReactNode;
  onChange: (value: Value) => void;
}

/** A card of round options, with a ring around the selected one. */
export function ChoiceGrid<Value extends string>({
  title,
  options,
  value,
  columnCount,
  getLabel,
  renderOption,
  onChange,
}: ChoiceGridProps<Value>) {
  const styles = useStyles();
  return (
    <Card>
      <Text aria-hidden variant="label">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={getLabel(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            // Rounded down, so that a row never exceeds 100% and wraps early.
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <View style={[styles.ring, option === value && styles.selectedRing]}>{renderOption(option)}</View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, touchSize }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.xs,
  },
  cell: { alignItems: 'center', justifyContent: 'center', minHeight: touchSize.control },
  ring: { padding: 2, borderWidth: 2.5, borderColor: 'transparent', borderRadius: radius.full },
  selectedRing: { borderColor: colors.text },
}));
