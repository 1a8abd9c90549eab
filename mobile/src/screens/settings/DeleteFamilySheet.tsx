import { RowCard } from '../../components/layout/RowCard';
import { useDeleteFamily } from '../../queries/account';
import { useFamily } from '../../queries/family';
import { DeletionSheet } from '../account/DeletionSheet';
import { ExportRow } from '../export/ExportRow';
import type { SettingsSheetProps } from './SettingsRow';

export function DeleteFamilySheet({ onClose }: SettingsSheetProps) {
  const { name } = useFamily();
  const deleteFamily = useDeleteFamily();

  return (
    <DeletionSheet
      title={`Delete ${name}?`}
      message="Profiles, tasks, rewards and history are erased for everyone, for good."
      confirmLabel="Delete everything"
      onDelete={deleteFamily.mutateAsync}
      onClose={onClose}
    >
      <RowCard>
        <ExportRow />
      </RowCard>
    </DeletionSheet>
  );
}
