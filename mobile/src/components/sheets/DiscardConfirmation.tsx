import { ConfirmContent } from './ConfirmContent';

interface DiscardConfirmationProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardConfirmation({ onDiscard, onCancel }: DiscardConfirmationProps) {
  return (
    <ConfirmContent
      isDestructive
      title="Discard your changes?"
      message="They haven't been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
