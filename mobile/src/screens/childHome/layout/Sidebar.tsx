import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../../theme/createStyles';
import { WeekCard } from '../badges/WeekCard';
import { SavingsGoalSection } from '../goal/SavingsGoalSection';
import { HomeHeader } from '../header/HomeHeader';
import { ProfileLinks } from './ProfileLinks';
import { SIDEBAR_WIDTH } from './useGridLayout';

export function Sidebar({ tabBar }: { tabBar: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.sidebar}>
      <ScrollView alwaysBounceVertical={false}>
        <HomeHeader />
        <View style={styles.cards}>
          <SavingsGoalSection hasPrompt />
          <WeekCard />
          <ProfileLinks />
        </View>
      </ScrollView>
      {tabBar}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  sidebar: { width: SIDEBAR_WIDTH, height: '100%', backgroundColor: colors.surface },
  cards: { gap: spacing.md, padding: spacing.lg },
}));
