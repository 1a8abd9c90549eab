import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Divider } from './Divider';

interface RowCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One cell of a virtualised list. Adjacent cells together look like a `RowCard`. */
export function RowCardCell({ isFirst, isLast, children }: RowCardCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
