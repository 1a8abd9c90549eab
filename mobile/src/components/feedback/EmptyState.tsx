import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Mascot } from '../art/Mascot';
import { Text } from '../display/Text';

const DISC_SIZE = 208;
const COMPACT_DISC_SIZE = 128;
const MASCOT_SCALE = 0.8;
/** Below this window height, the full-size disc would push the action off the screen. */
const MIN_FULL_SIZE_HEIGHT = 720;

interface EmptyStateProps {
  title: string;
  message?: string;
  pose?: ComponentProps<typeof Mascot>['pose'];
  /** For a sheet, or a section of a page. */
  isCompact?: boolean;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, pose = 'wave', isCompact = false, children }: EmptyStateProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const discSize = isCompact || height < MIN_FULL_SIZE_HEIGHT ? COMPACT_DISC_SIZE : DISC_SIZE;

  return (
    <View style={styles.container}>
      <View style={[styles.disc, { width: discSize, height: discSize }]}>
        <Mascot pose={pose} size={discSize * MASCOT_SCALE} />
      </View>
      <Text role="heading" variant={discSize === DISC_SIZE ? 'screenTitle' : 'sheetTitle'} align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 400,
    padding: spacing.lg,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
}));
