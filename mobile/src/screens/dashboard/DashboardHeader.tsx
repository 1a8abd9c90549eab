import { DateTime } from 'luxon';
import { PageHeader } from '../../components/layout/PageHeader';
import { resolveTimeZone } from '../../domain/calendar';
import { formatDate } from '../../domain/dateText';
import { useFamily } from '../../queries/family';
import { useConnection, useQueuedChangeCount } from '../../queries/sync';
import { useCurrentMinute, useToday } from '../../queries/time';
import { useIsCompact } from '../../theme/useIsCompact';
import { KioskButton } from './KioskButton';

function getGreeting(now: number, timeZone: string): string {
  const { hour } = DateTime.fromMillis(now, { zone: resolveTimeZone(timeZone) });
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

/** Null while there is no connection: the banner says so. */
function useSyncLabel(): string | null {
  const connection = useConnection();
  const { data: queuedCount } = useQueuedChangeCount();
  if (connection !== 'online' || queuedCount === undefined) return null;
  return queuedCount > 0 ? 'Syncing…' : 'Synced';
}

export function DashboardHeader() {
  const greeting = getGreeting(useCurrentMinute(), useFamily().timeZone);
  const date = formatDate(useToday(), useIsCompact() ? 'ccc d LLL' : 'cccc d LLLL');
  const syncLabel = useSyncLabel();
  return (
    <PageHeader
      title={greeting}
      subtitle={syncLabel ? `${date} · ${syncLabel}` : date}
      action={<KioskButton />}
    />
  );
}
