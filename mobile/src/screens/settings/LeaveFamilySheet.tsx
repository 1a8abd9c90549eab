import { ControlIconTile } from '../../components/display/IconTile';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useLeaveFamily } from '../../queries/account';
import { describeError } from '../../queries/errors';
import { useFamily } from '../../queries/family';
import { UnsyncedChangesWarning } from '../account/UnsyncedChangesWarning';
import type { SettingsSheetProps } from './SettingsRow';

export function LeaveFamilySheet({ onClose }: SettingsSheetProps) {
  const { name } = useFamily();
  const { mutate: leaveFamily, isPending, error } = useLeaveFamily();

  return (
    <ConfirmSheet
      isDestructive
      illustration={<ControlIconTile icon="exit" hue="coral" size={56} />}
      title={`Leave ${name}?`}
      message="The family's data is erased from your devices. To come back, you'll need a new invite code."
      confirmLabel="Yes, leave"
      isLoading={isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={leaveFamily}
      onClose={onClose}
    >
      <UnsyncedChangesWarning outcome="sent" />
    </ConfirmSheet>
  );
}
