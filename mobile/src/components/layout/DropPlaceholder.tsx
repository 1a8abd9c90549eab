import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

interface DropPlaceholderProps {
  isFirst: boolean;
  isLast: boolean;
}

/** Fills the gap in a `ReorderableList` at the index where the dragged row would be dropped. */
export function DropPlaceholder({ isFirst, isLast }: DropPlaceholderProps) {
  const styles = useStyles();
  return <View style={[styles.placeholder, isFirst && styles.first, isLast && styles.last]} />;
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  placeholder: { flex: 1, marginHorizontal: spacing.lg, backgroundColor: colors.primaryTint },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
