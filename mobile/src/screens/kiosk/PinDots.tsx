import { View } from 'react-native';
import { formatCount } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';

const DOT_SIZE = 20;

interface PinDotsProps {
  filledCount: number;
  minCount: number;
}

export function PinDots({ filledCount, minCount }: PinDotsProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(filledCount, 'digit')} entered`}
      style={styles.row}
    >
      {Array.from({ length: Math.max(filledCount, minCount) }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.lg },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderColor: colors.onScene,
    borderRadius: radius.full,
  },
  filledDot: { backgroundColor: colors.onScene },
}));
