import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { formatCount } from '../../domain/text';
import { useParentNavigation } from '../../navigation/types';
import { useSession } from '../../queries/account';
import { useConnection, useFailedChanges, useQueuedChangeCount } from '../../queries/sync';

function OfflineBanner({ detail }: { detail?: string }) {
  return (
    <NoticeBanner
      tone="warning"
      icon="cloud-offline-outline"
      message="Offline — changes saved"
      detail={detail}
    />
  );
}

function ChildBanner() {
  const { token } = useSession();
  const connection = useConnection();

  if (token === null) {
    return <NoticeBanner tone="warning" icon="key-outline" message="Ask a parent to sign in" />;
  }
  return connection === 'offline' ? <OfflineBanner /> : null;
}

function ParentBanner() {
  const navigation = useParentNavigation();
  const connection = useConnection();
  const queuedCount = useQueuedChangeCount().data ?? 0;
  const failedCount = useFailedChanges().data?.length ?? 0;

  if (connection === 'offline') {
    return <OfflineBanner detail={queuedCount > 0 ? `${queuedCount} to sync` : undefined} />;
  }
  if (connection !== 'failed' && failedCount === 0) return null;

  return (
    <NoticeBanner
      tone="danger"
      icon="alert-circle-outline"
      message={
        failedCount > 0 ? `${formatCount(failedCount, 'change')} didn't sync` : "This device can't sync"
      }
      detail="See why"
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

/** Renders nothing while sync is healthy. */
export function ConnectionBanner({ audience }: { audience: 'parent' | 'child' }) {
  return audience === 'parent' ? <ParentBanner /> : <ChildBanner />;
}
