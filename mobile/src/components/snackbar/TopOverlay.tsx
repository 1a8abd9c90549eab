import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';

interface TopOverlayProps {
  children: ReactNode;
}

/** Positions a snackbar below the status bar, for when the bottom of the window holds controls. */
export function TopOverlay({ children }: TopOverlayProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" style={[styles.overlay, { top }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, marginTop: spacing.xs },
}));
