import { View } from 'react-native';
import type { IconName } from '../../components/display/Icon';
import { ControlIconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { ListRow } from '../../components/layout/ListRow';
import { RowCard } from '../../components/layout/RowCard';
import { formatNumber } from '../../domain/currency';
import { formatElapsedTime } from '../../domain/dateText';
import type { HueName } from '../../domain/entities';
import { useFamily } from '../../queries/family';
import { useConnection, useLastSyncedAt } from '../../queries/sync';
import { useCurrentMinute } from '../../queries/time';
import { createStyles } from '../../theme/createStyles';

interface ChangeCounts {
  queuedCount: number;
  failedCount: number;
}

const SUMMARIES = {
  synced: {
    icon: 'cloud-done',
    hue: 'green',
    title: 'All up to date',
    message: "Changes reach your family's other devices as you make them.",
  },
  syncing: {
    icon: 'sync',
    hue: 'blue',
    title: 'Syncing',
    message: 'You can carry on using the app.',
  },
  refused: {
    icon: 'alert-circle',
    hue: 'coral',
    title: 'Something needs a look',
    message: 'Everything else has synced.',
  },
  offline: {
    icon: 'cloud-offline',
    hue: 'gold',
    title: 'Offline — changes saved',
    message: "They'll sync by themselves when this device can reach the server.",
  },
  failed: {
    icon: 'warning',
    hue: 'coral',
    title: "This device can't sync",
    message: 'Check that it has free space, then try again.',
  },
} satisfies Record<string, { icon: IconName; hue: HueName; title: string; message: string }>;

function useSummary({ queuedCount, failedCount }: ChangeCounts) {
  const connection = useConnection();
  if (connection === 'offline' || connection === 'failed') return SUMMARIES[connection];
  if (connection === 'connecting' || queuedCount > 0) return SUMMARIES.syncing;
  return failedCount > 0 ? SUMMARIES.refused : SUMMARIES.synced;
}

function formatChangeCount(count: number): string {
  return count === 0 ? 'None' : formatNumber(count);
}

export function SyncSummaryCard(counts: ChangeCounts) {
  const styles = useStyles();
  const { timeZone } = useFamily();
  const now = useCurrentMinute();
  const lastSyncedAt = useLastSyncedAt().data;
  const { icon, hue, title, message } = useSummary(counts);

  return (
    <RowCard>
      <View accessible aria-live="polite" style={styles.summary}>
        <ControlIconTile icon={icon} hue={hue} size={64} />
        <Text variant="sheetTitle" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <ListRow title="Last sync" value={lastSyncedAt ? formatElapsedTime(lastSyncedAt, now, timeZone) : ''} />
      <ListRow title="Waiting changes" value={formatChangeCount(counts.queuedCount)} />
    </RowCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  title: { marginTop: spacing.sm },
}));
