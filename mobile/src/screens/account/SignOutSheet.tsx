import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useParent, useSignOut } from '../../queries/account';
import { describeError } from '../../queries/errors';
import type { SettingsSheetProps } from '../settings/SettingsRow';
import { UnsyncedChangesWarning } from './UnsyncedChangesWarning';

export function SignOutSheet({ onClose }: SettingsSheetProps) {
  const parent = useParent();
  const { mutate: signOut, isPending, error } = useSignOut();

  return (
    <ConfirmSheet
      title="Sign out?"
      message={
        parent.familyId
          ? "Your family's data leaves this device, and comes back when you sign in."
          : 'You can finish setting up when you next sign in.'
      }
      confirmLabel="Yes, sign out"
      isLoading={isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={signOut}
      onClose={onClose}
    >
      <UnsyncedChangesWarning outcome="kept" />
    </ConfirmSheet>
  );
}
