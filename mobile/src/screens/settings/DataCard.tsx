import { StatusPill } from '../../components/display/StatusPill';
import { RowCard } from '../../components/layout/RowCard';
import { formatNumber } from '../../domain/currency';
import { useParentNavigation } from '../../navigation/types';
import { useFailedChanges } from '../../queries/sync';
import { ExportRow } from '../export/ExportRow';
import { SettingsRow } from './SettingsRow';

export function DataCard() {
  const navigation = useParentNavigation();
  const failedCount = useFailedChanges().data?.length ?? 0;

  return (
    <RowCard>
      <SettingsRow
        icon="sync"
        hue="blue"
        title="Sync status"
        trailing={
          failedCount > 0 && <StatusPill label={`${formatNumber(failedCount)} failed`} tone="danger" />
        }
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <ExportRow />
      <SettingsRow
        icon="shield-checkmark"
        hue="violet"
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowCard>
  );
}
