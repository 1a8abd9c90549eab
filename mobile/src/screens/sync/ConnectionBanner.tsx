import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { formatNumber } from '../../domain/currency';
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

function FailureBanner({ message }: { message: string }) {
  const navigation = useParentNavigation();
  return (
    <NoticeBanner
      tone="danger"
      icon="alert-circle-outline"
      message={message}
      detail="See why"
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

function ParentBanner() {
  const connection = useConnection();
  const queuedCount = useQueuedChangeCount().data ?? 0;
  const failedCount = useFailedChanges().data?.length ?? 0;
  const queueDetail = queuedCount > 0 ? `${formatNumber(queuedCount)} to sync` : undefined;

  if (connection === 'failed') return <FailureBanner message="This device can't sync" />;
  return (
    <>
      {connection === 'offline' && <OfflineBanner detail={queueDetail} />}
      {failedCount > 0 && <FailureBanner message={`${formatCount(failedCount, 'change')} didn't sync`} />}
    </>
  );
}

/** Renders nothing while sync is healthy. */
export function ConnectionBanner({ audience }: { audience: 'parent' | 'child' }) {
  return audience === 'parent' ? <ParentBanner /> : <ChildBanner />;
}
