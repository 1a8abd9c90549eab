import { useDeleteFamily } from '../../queries/account';
import { useFamily } from '../../queries/family';
import { DeletionSheet } from '../account/DeletionSheet';
import type { SettingsSheetProps } from './SettingsRow';

export function DeleteFamilySheet({ onClose }: SettingsSheetProps) {
  const { name } = useFamily();
  const deleteFamily = useDeleteFamily();

  return (
    <DeletionSheet
      title={`Delete ${name}?`}
      message="Children's profiles, tasks, rewards and history are erased for every parent. This can't be undone, so you may want to export a copy first."
      confirmLabel="Delete everything"
      onDelete={deleteFamily.mutateAsync}
      onClose={onClose}
    />
  );
}
