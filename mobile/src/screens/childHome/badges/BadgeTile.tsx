import { memo } from 'react';
import { View } from 'react-native';
import { Medal } from '../../../components/art/medals/Medal';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { StatusPill } from '../../../components/display/StatusPill';
import { Text } from '../../../components/display/Text';
import type { Badge } from '../../../domain/badges';
import { formatNumber } from '../../../domain/currency';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { useIsTablet } from '../../../theme/useIsTablet';
import { useChildHome } from '../ChildHomeProvider';
import { BADGE_NAMES, describeBadge } from './badgeText';

export const BadgeTile = memo(function BadgeTile({ badge }: { badge: Badge }) {
  const styles = useStyles();
  const { coin, colors } = useTheme();
  const { currency, displayMode } = useChildHome();
  const { id, progress, target, isEarned } = badge;
  const isTablet = useIsTablet();
  const isTeen = displayMode === 'teen';
  const name = BADGE_NAMES[id];
  const description = describeBadge(badge, currency);
  const progressText = `${formatNumber(progress)} of ${formatNumber(target)}`;

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${description}, ${isEarned ? 'earned' : progressText}`}
      style={[styles.tile, isEarned && styles.earnedTile]}
    >
      <Medal badgeId={id} size={(isTeen ? 60 : 88) + (isTablet ? 24 : 0)} isLocked={!isEarned} />
      <Text variant={isTeen ? 'label' : 'cardTitle'} align="center" style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.description}>
        {description}
      </Text>
      {isEarned ? (
        <StatusPill label="Earned" tone="success" icon="checkmark" />
      ) : (
        <View style={styles.progress}>
          <ProgressBar
            progress={progress / target}
            height={6}
            color={coin.fill}
            trackColor={colors.border}
            accessibilityLabel="Progress"
          />
          <Text variant="caption" color="textSecondary" align="center">
            {progressText}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.childTile,
  },
  earnedTile: { backgroundColor: colors.surface, boxShadow: shadows.card },
  name: { marginTop: spacing.xs, fontSize: 16 },
  description: { flexGrow: 1, fontSize: 12, marginBottom: spacing.sm },
  progress: { alignSelf: 'stretch', gap: 2, paddingHorizontal: spacing.sm },
}));
