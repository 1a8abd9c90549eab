import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import type { Member } from '../../domain/entities';
import { useRemoveParent } from '../../queries/account';
import { describeError } from '../../queries/errors';
import { ParentAvatar } from '../account/ParentAvatar';
import { getParentName } from '../account/parentName';

export function RemoveParentSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { mutate: removeParent, isPending, error } = useRemoveParent();
  const { showSnackbar } = useSnackbar();
  const name = getParentName(member);

  function handleRemoved(): void {
    onClose();
    showSnackbar({ message: `${name} was removed` });
  }

  return (
    <ConfirmSheet
      isDestructive
      illustration={<ParentAvatar name={name} size={56} />}
      title={`Remove ${name}?`}
      message="They lose access at once, along with anything they haven't synced. Their past entries stay, and the invite code changes."
      confirmLabel="Remove parent"
      isLoading={isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={() => removeParent(member.uid, { onSuccess: handleRemoved })}
      onClose={onClose}
    />
  );
}
