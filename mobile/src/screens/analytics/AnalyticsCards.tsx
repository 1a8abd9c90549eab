import { View } from 'react-native';
import type { Analytics } from '../../domain/analytics';
import { createStyles } from '../../theme/createStyles';
import { CompletionsCard } from './CompletionsCard';
import { CreditsCard } from './CreditsCard';
import { RankingCard } from './RankingCard';

export function AnalyticsCards({ analytics: { days, topTasks, topRewards } }: { analytics: Analytics }) {
  const styles = useStyles();
  return (
    <>
      {/* The key clears a selected column, whose index would mean another day in the new range. */}
      <View key={days.length} style={styles.row}>
        <CompletionsCard days={days} />
        <CreditsCard days={days} />
      </View>
      <View style={styles.row}>
        <RankingCard
          title="Top tasks"
          items={topTasks}
          emptyMessage={`No tasks done in the last ${days.length} days.`}
        />
        <RankingCard
          title="Top rewards"
          items={topRewards}
          emptyMessage={`No rewards redeemed in the last ${days.length} days.`}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
}));
