import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { Page } from '../../components/layout/Page';
import { formatNumber } from '../../domain/currency';
import { useSignOut } from '../../queries/account';
import { describeError } from '../../queries/errors';
import { useConnection, useDownloadProgress, useSyncNow } from '../../queries/sync';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimeout } from '../../utils/useTimeout';

/** A small family loads sooner than this, so its parent sees no content appear and vanish. */
const CONTENT_DELAY_MS = 600;

const FAILURE_TEXTS = {
  offline: {
    title: 'Waiting for a connection',
    message: "This device needs the internet once to load your family. We'll keep trying.",
  },
  failed: {
    title: "Your family didn't load",
    message: 'Check that this device has free space, then try again.',
  },
};

function DownloadProgress() {
  const { colors } = useTheme();
  const download = useDownloadProgress();
  if (!download) return <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />;

  // Transactions that are added during the download are not in `totalCount`.
  const { totalCount } = download;
  const receivedCount = Math.min(download.receivedCount, totalCount);
  return (
    <>
      <ProgressBar progress={receivedCount / totalCount} accessibilityLabel="History loaded" height={12} />
      <Text variant="footnote" color="textSecondary" align="center">
        {formatNumber(receivedCount)} of {formatNumber(totalCount)} entries
      </Text>
    </>
  );
}

function FirstSyncStatus() {
  const connection = useConnection();
  const syncNow = useSyncNow();

  if (connection === 'offline' || connection === 'failed') {
    return (
      <EmptyState pose="sleep" {...FAILURE_TEXTS[connection]}>
        <Button
          label="Try again"
          icon="refresh"
          isLoading={syncNow.isPending}
          onPress={() => syncNow.mutate()}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="Loading your family" message="After this, it works offline too.">
      <DownloadProgress />
    </EmptyState>
  );
}

function SignOutFooter() {
  const signOut = useSignOut();
  return (
    <>
      {signOut.error && (
        <NoticeBanner tone="danger" icon="alert-circle" message={describeError(signOut.error)} />
      )}
      <Button
        label="Sign out"
        variant="text"
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </>
  );
}

export function FirstSyncScreen() {
  const [isContentVisible, setIsContentVisible] = useState(false);
  useTimeout(() => setIsContentVisible(true), CONTENT_DELAY_MS);

  return (
    <Page footer={isContentVisible && <SignOutFooter />}>{isContentVisible && <FirstSyncStatus />}</Page>
  );
}
