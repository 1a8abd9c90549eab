import { ControlIconTile } from '../../components/display/IconTile';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { useFulfillAllRedemptions } from '../../queries/transactions';

export function MarkAllGivenSheet({ onClose }: { onClose: () => void }) {
  const { showSnackbar } = useSnackbar();
  const fulfillAll = useFulfillAllRedemptions();

  const handleSuccess = () => {
    onClose();
    showSnackbar({ message: 'Every reward is marked given' });
  };

  return (
    <ConfirmSheet
      illustration={<ControlIconTile icon="gift" hue="pink" size={56} />}
      title="Mark every reward given?"
      message="They leave this list and stay in each child's history. Balances don't change."
      confirmLabel="Yes, all given"
      isLoading={fulfillAll.isPending}
      onConfirm={() => fulfillAll.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
