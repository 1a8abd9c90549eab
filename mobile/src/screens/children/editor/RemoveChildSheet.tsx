import { ChildAvatar } from '../../../components/display/ChildAvatar';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useSnackbar } from '../../../components/snackbar/SnackbarContext';
import type { Child } from '../../../domain/entities';
import { useRemoveChild } from '../../../queries/children';
import { useFamily } from '../../../queries/family';
import { useHasTransactions } from '../../../queries/transactions';
import { useSingleSubmit } from '../../../utils/useSingleSubmit';

interface RemoveChildSheetProps {
  child: Child;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveChildSheet({ child, onRemoved, onClose }: RemoveChildSheetProps) {
  const { currencyName } = useFamily();
  const { showSnackbar } = useSnackbar();
  const { data: hasHistory = true, isPending } = useHasTransactions(child.id);
  const removeChild = useRemoveChild();
  const submitRemoval = useSingleSubmit(removeChild, ({ name, deleted }) => {
    showSnackbar({ message: `${name}'s profile was ${deleted ? 'deleted' : 'archived'}`, tone: 'neutral' });
    onRemoved();
  });

  if (isPending) return null;
  const action = hasHistory ? 'Archive' : 'Delete';

  return (
    <ConfirmSheet
      isDestructive
      illustration={<ChildAvatar child={child} size={64} />}
      title={`${action} ${child.name}'s profile?`}
      message={
        hasHistory
          ? `Their ${currencyName} and history are kept. You can restore the profile in Settings, under Children.`
          : 'There is no history to keep, so the profile is deleted for good.'
      }
      confirmLabel={action}
      isLoading={removeChild.isPending}
      onConfirm={() => submitRemoval(child.id)}
      onClose={onClose}
    />
  );
}
