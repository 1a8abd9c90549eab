import { View } from 'react-native';
import type { MascotPose } from '../../../components/art/Mascot';
import { Icon, type IconName } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { createStyles } from '../../../theme/createStyles';
import { useIsTablet } from '../../../theme/useIsTablet';
import { useChildHome } from '../ChildHomeProvider';

interface ChildEmptyStateProps {
  title: string;
  message: string;
  pose: MascotPose;
  /** Replaces the mascot in the teen display. */
  icon: IconName;
}

export function ChildEmptyState({ title, message, pose, icon }: ChildEmptyStateProps) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { displayMode } = useChildHome();
  if (displayMode !== 'teen')
    return <EmptyState isCompact={!isTablet} pose={pose} title={title} message={message} />;

  return (
    <View style={styles.container}>
      <Icon name={icon} size={40} color="primary" />
      <Text role="heading" variant="button" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
}));
