import { IconTile } from '../../components/display/IconTile';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useHasTransactions } from '../../queries/transactions';
import { useSingleSubmit } from '../../utils/useSingleSubmit';
import type { EditableRecord, RecordNoun, RecordWrite } from './types';

interface RemoveSheetProps {
  noun: RecordNoun;
  record: EditableRecord;
  remove: RecordWrite<string>;
  onRemoved: (message: string) => void;
  onClose: () => void;
}

export function RemoveSheet({ noun, record, remove, onRemoved, onClose }: RemoveSheetProps) {
  const { data: hasHistory = true, isPending } = useHasTransactions(record.id);
  const { message, confirmLabel, outcome } = describeRemoval(noun, hasHistory);
  const submitRemoval = useSingleSubmit(remove, () => onRemoved(`${record.title} ${outcome}`));
  if (isPending) return null;

  return (
    <ConfirmSheet
      isDestructive
      illustration={<IconTile icon={record.icon} size={64} />}
      title={`Remove “${record.title}”?`}
      message={message}
      confirmLabel={confirmLabel}
      isLoading={remove.isPending}
      onConfirm={() => submitRemoval(record.id)}
      onClose={onClose}
    />
  );
}

function describeRemoval(noun: RecordNoun, hasHistory: boolean) {
  if (hasHistory && noun !== 'rule') {
    return {
      message: "Children won't see it any more. Its history is kept, and you can restore it at any time.",
      confirmLabel: `Deactivate ${noun}`,
      outcome: 'is now inactive',
    };
  }
  return {
    message: hasHistory
      ? 'It will be deleted for good. Past deductions stay in the history.'
      : 'It has never been used, so it will be deleted for good.',
    confirmLabel: `Delete ${noun}`,
    outcome: 'deleted',
  };
}
