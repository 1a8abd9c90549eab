import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

interface ChipGroupProps {
  accessibilityLabel: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({ accessibilityLabel, role = 'radiogroup', children }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <View role={role} aria-label={accessibilityLabel} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
