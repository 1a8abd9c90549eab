import { ConfirmContent, type ConfirmContentProps } from './ConfirmContent';
import { useSheetControls } from './SheetContext';
import { SheetFrame } from './SheetFrame';

type QuestionProps = Omit<ConfirmContentProps, 'onCancel'>;

interface ConfirmSheetProps extends QuestionProps {
  /** Called when the user cancels or dismisses the sheet, but not after `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({ onClose, ...questionProps }: ConfirmSheetProps) {
  return (
    <SheetFrame onClose={onClose}>
      <DismissibleQuestion {...questionProps} />
    </SheetFrame>
  );
}

function DismissibleQuestion(props: QuestionProps) {
  const { requestClose } = useSheetControls();
  return <ConfirmContent {...props} onCancel={requestClose} />;
}
