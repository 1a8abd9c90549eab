import { useDeleteAccount, useParent } from '../../queries/account';
import type { SettingsSheetProps } from '../settings/SettingsRow';
import { DeletionSheet } from './DeletionSheet';
import { UnsyncedChangesWarning } from './UnsyncedChangesWarning';

export function DeleteAccountSheet({ onClose }: SettingsSheetProps) {
  const parent = useParent();
  const deleteAccount = useDeleteAccount();
  const effect = parent.familyId
    ? 'The family and its history stay with the other parents.'
    : 'Your email and password are removed from the server.';

  return (
    <DeletionSheet
      title="Delete your account?"
      message={`${effect} This can't be undone.`}
      confirmLabel="Delete my account"
      onDelete={deleteAccount.mutateAsync}
      onClose={onClose}
    >
      {/* Without a family, the queued changes are another family's, which this parent cannot push. */}
      <UnsyncedChangesWarning outcome={parent.familyId ? 'sent' : 'lost'} />
    </DeletionSheet>
  );
}
