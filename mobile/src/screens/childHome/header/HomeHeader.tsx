import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { ChildAvatar } from '../../../components/display/ChildAvatar';
import type { IconName } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { formatNumber } from '../../../domain/currency';
import { formatCount } from '../../../domain/text';
import { useAchievements, useBalance } from '../../../queries/children';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChildHome } from '../ChildHomeProvider';
import { BalanceButton } from './BalanceButton';
import { HeaderFrame } from './HeaderFrame';
import { HomeMascot } from './HomeMascot';

export const HomeHeader = memo(function HomeHeader() {
  const styles = useStyles();
  const { child, displayMode } = useChildHome();
  const { data: balance } = useBalance(child.id);
  const { data: achievements } = useAchievements(child.id);
  const isTeen = displayMode === 'teen';
  const streakText = formatCount(achievements?.streakDayCount ?? 0, 'day');
  const earnedText = `${formatNumber(balance?.lifetimeEarned ?? 0)} earned`;

  return (
    <HeaderFrame
      title={isTeen ? `Hi, ${child.name}` : `Hi, ${child.name}!`}
      leading={
        <View style={styles.avatarBorder}>
          <ChildAvatar child={child} size={isTeen ? 32 : 44} />
        </View>
      }
      mascot={<HomeMascot />}
    >
      <View style={styles.figures}>
        {balance && (
          <>
            <BalanceButton amount={balance.current} />
            <View style={styles.statistics}>
              <StatisticPill icon="trophy" text={earnedText} accessibilityLabel={`${earnedText} in total`} />
              {Boolean(achievements?.streakDayCount) && (
                <StatisticPill icon="flame" text={streakText} accessibilityLabel={`Streak: ${streakText}`} />
              )}
            </View>
          </>
        )}
      </View>
    </HeaderFrame>
  );
});

interface StatisticPillProps {
  icon: IconName;
  text: string;
  accessibilityLabel: string;
}

function StatisticPill({ icon, text, accessibilityLabel }: StatisticPillProps) {
  const styles = useStyles();
  const { coin } = useTheme();
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.pill}>
      <Ionicons aria-hidden name={icon} size={16} color={coin.fill} />
      <Text variant="smallLabel" color="onScene" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, gradient, radius, spacing }) => ({
  avatarBorder: { borderWidth: 2, borderColor: colors.onScene, borderRadius: radius.full },
  // The minimum height keeps the grid still while the figures load.
  figures: { justifyContent: 'center', gap: spacing.xs, minHeight: 104 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginRight: -spacing.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radius.full,
    backgroundColor: gradient[0],
  },
}));
