import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

/** More segments than this are sized by their labels, so that a long one does not wrap on a narrow phone. */
const MAX_EQUAL_WIDTH_COUNT = 2;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length <= MAX_EQUAL_WIDTH_COUNT && styles.equalWidth]}
          >
            {/* On Android, a collapsed view that gains a background loses its border radius. */}
            <View collapsable={false} style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="smallLabel"
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing, touchSize }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.surfaceVariant },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: touchSize.control, padding: spacing.xs },
  equalWidth: { flexBasis: 0 },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.small },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.thumb },
}));
