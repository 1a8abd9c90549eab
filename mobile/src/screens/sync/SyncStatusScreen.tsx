import { FlatList } from 'react-native';
import { Button } from '../../components/controls/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Page } from '../../components/layout/Page';
import { PageBannerContext } from '../../components/layout/PageBannerContext';
import { PageHeader } from '../../components/layout/PageHeader';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { usePageContentStyle } from '../../components/layout/usePageContentStyle';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { formatNumber } from '../../domain/currency';
import type { ParentScreenProps } from '../../navigation/types';
import { useFailedChanges, useQueuedChangeCount, useSyncNow } from '../../queries/sync';
import { createStyles } from '../../theme/createStyles';
import { FailedChangeCard } from './FailedChangeCard';
import { QueuedChangeList } from './QueuedChangeList';
import { SyncSummaryCard } from './SyncSummaryCard';

function SyncNowButton() {
  const { showSnackbar } = useSnackbar();
  const syncNow = useSyncNow();

  function showOutcome(hasSucceeded: boolean): void {
    showSnackbar(hasSucceeded ? { message: 'Synced' } : { message: "Still can't sync", tone: 'warning' });
  }

  return (
    <Button
      label="Sync now"
      icon="sync"
      isLoading={syncNow.isPending}
      onPress={() => syncNow.mutate(undefined, { onSuccess: showOutcome })}
    />
  );
}

function SyncDetails() {
  const styles = useStyles();
  const contentStyle = usePageContentStyle();
  const failedChanges = useFailedChanges();
  const queuedCount = useQueuedChangeCount().data ?? 0;

  return (
    <QueryContent query={failedChanges} fallbackStyle={contentStyle}>
      {(failures) => (
        <FlatList
          data={failures}
          keyExtractor={(failure) => failure.changeId}
          renderItem={({ item }) => <FailedChangeCard failure={item} />}
          ListHeaderComponent={
            <>
              <SyncSummaryCard queuedCount={queuedCount} failedCount={failures.length} />
              {failures.length > 0 && (
                <SectionHeading title="Didn't sync" detail={formatNumber(failures.length)} />
              )}
            </>
          }
          ListHeaderComponentStyle={styles.stack}
          ListFooterComponent={<QueuedChangeList queuedCount={queuedCount} />}
          ListFooterComponentStyle={styles.stack}
          contentContainerStyle={[contentStyle, styles.stack]}
        />
      )}
    </QueryContent>
  );
}

export function SyncStatusScreen({ navigation }: ParentScreenProps<'SyncStatus'>) {
  return (
    // The summary card already says what the connection banner would.
    <PageBannerContext value={null}>
      <Page
        isScrollable={false}
        header={<PageHeader title="Sync status" onBack={() => navigation.goBack()} />}
        footer={<SyncNowButton />}
      >
        <SyncDetails />
      </Page>
    </PageBannerContext>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.md },
}));
