import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { formatCount } from '../../domain/text';
import { useLedgerExport, type ExportState } from '../../queries/ledgerExport';
import { useTheme } from '../../theme/ThemeProvider';
import { SettingsRow } from '../settings/SettingsRow';

function describeExport(state: ExportState): { hint: string } | { error: string } {
  switch (state.status) {
    case 'idle':
      return { hint: 'A spreadsheet file (CSV)' };
    case 'running':
      return { hint: `Preparing your file… ${state.percentage}%` };
    case 'finished':
      return { hint: `File made with ${formatCount(state.rowCount, 'entry', 'entries')}` };
    case 'empty':
      return { hint: 'Nothing to export yet. Complete a task first.' };
    case 'failed':
      return { error: "The export didn't work. Check for free space, then tap to try again." };
  }
}

/** Reports its state in its own subtitle, so it also works inside a sheet. */
export function ExportRow() {
  const { colors } = useTheme();
  const { exportState, startExport } = useLedgerExport();
  const isRunning = exportState.status === 'running';

  return (
    <SettingsRow
      icon="document-text"
      hue="green"
      title="Export history"
      subtitle={
        <View aria-live={isRunning ? 'off' : 'polite'}>
          <FieldMessage {...describeExport(exportState)} />
        </View>
      }
      trailing={
        isRunning ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="share-outline" color="textSecondary" />
        )
      }
      hasChevron={false}
      isDisabled={isRunning}
      onPress={startExport}
    />
  );
}
