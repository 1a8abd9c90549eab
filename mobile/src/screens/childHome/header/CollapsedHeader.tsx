import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../../theme/createStyles';
import { ExitButton } from './ExitButton';

const ENTRY_ANIMATION = FadeIn.duration(140);

export function CollapsedHeader({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View entering={ENTRY_ANIMATION} style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <View style={styles.summary}>{children}</View>
        <ExitButton />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ gradient, radius, spacing }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: gradient[0],
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  summary: { flex: 1 },
}));
