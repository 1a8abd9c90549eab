import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { buildLedgerCsv } from '../database/ledgerExport';
import { useRuntime } from '../runtime/RuntimeContext';
import { useServices } from '../services/ServicesContext';
import { useFamilyRecords } from './FamilyProvider';
import { useToday } from './time';

export type ExportState =
  | { status: 'idle' | 'empty' | 'failed' }
  | { status: 'running'; percentage: number }
  | { status: 'finished'; rowCount: number };

/** Builds the ledger's CSV file and opens the share sheet with it. */
export function useLedgerExport() {
  const { database } = useRuntime();
  const { shareFile } = useServices();
  const records = useFamilyRecords();
  const fileName = `tallyberry-${useToday()}.csv`;
  const [percentage, setPercentage] = useState(0);

  const buildCsv = useMutation({ mutationFn: () => buildLedgerCsv(database, records, setPercentage) });
  const shareCsv = useMutation({
    mutationFn: (contents: string) => shareFile({ fileName, mimeType: 'text/csv', contents }),
  });

  function startExport(): void {
    setPercentage(0);
    shareCsv.reset();
    // A callback of `mutate` is skipped after an unmount, so the share sheet never opens in child mode.
    buildCsv.mutate(undefined, {
      onSuccess: ({ contents, rowCount }) => {
        if (rowCount > 0) shareCsv.mutate(contents);
      },
    });
  }

  function getExportState(): ExportState {
    if (buildCsv.isPending || shareCsv.isPending) return { status: 'running', percentage };
    if (buildCsv.isError || shareCsv.isError) return { status: 'failed' };
    if (!buildCsv.data) return { status: 'idle' };
    const { rowCount } = buildCsv.data;
    return rowCount === 0 ? { status: 'empty' } : { status: 'finished', rowCount };
  }

  return { exportState: getExportState(), startExport };
}
