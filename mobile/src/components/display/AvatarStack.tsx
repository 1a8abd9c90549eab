import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { ChildAvatar, type ChildIdentity } from './ChildAvatar';
import { Text } from './Text';

const AVATAR_SIZE = 20;
const OVERLAP = 6;
const MAX_DISC_COUNT = 3;

interface AvatarStackProps {
  profiles: readonly ChildIdentity[];
}

/** Overlapping avatars. When they exceed `MAX_DISC_COUNT`, the last disc counts the rest. */
export function AvatarStack({ profiles }: AvatarStackProps) {
  const styles = useStyles();
  if (profiles.length === 0) return null;

  const visibleProfiles = profiles.length > MAX_DISC_COUNT ? profiles.slice(0, MAX_DISC_COUNT - 1) : profiles;
  const hiddenCount = profiles.length - visibleProfiles.length;

  return (
    <View accessible role="img" aria-label={profiles.map(({ name }) => name).join(', ')} style={styles.stack}>
      {visibleProfiles.map((child) => (
        <View key={child.id} style={styles.disc}>
          <ChildAvatar child={child} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.disc}>
          <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.count}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP },
  disc: {
    marginLeft: -OVERLAP,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  count: { paddingHorizontal: spacing.xs, lineHeight: AVATAR_SIZE },
}));
