import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { IconTile } from '../../components/display/IconTile';
import { FormTextField } from '../../components/forms/FormTextField';
import { ConfirmContent } from '../../components/sheets/ConfirmContent';
import { useSheetControls, useUnsavedChanges } from '../../components/sheets/SheetContext';
import { useSheetSubmit } from '../../components/sheets/useSheetSubmit';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { formatCredits } from '../../domain/currency';
import type { Transaction } from '../../domain/entities';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { createOptionalTextSchema } from '../../domain/validation';
import { useFamily } from '../../queries/family';
import { useRejectTransaction } from '../../queries/transactions';
import { useTransactionIcon } from '../history/useTransactionIcon';

const REJECTION_SCHEMA = z.object({ note: createOptionalTextSchema(MAX_TEXT_LENGTH.rejectionNote) });

interface RejectContentProps {
  transaction: Transaction;
  childName: string;
}

export function RejectContent({ transaction, childName }: RejectContentProps) {
  const { id, title, kind, amount } = transaction;
  const credits = formatCredits(Math.abs(amount), useFamily());
  const icon = useTransactionIcon(transaction);
  const { requestClose } = useSheetControls();
  const { showSnackbar } = useSnackbar();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(REJECTION_SCHEMA),
    defaultValues: { note: '' },
  });
  const submitRejection = useSheetSubmit(useRejectTransaction(), () =>
    showSnackbar({ message: `Rejected: ${title}`, tone: 'neutral' }),
  );
  useUnsavedChanges(formState.isDirty);

  return (
    <ConfirmContent
      isDestructive
      illustration={<IconTile icon={icon} size={56} />}
      title={`Reject “${title}”?`}
      message={
        kind === 'redeem' ? `${childName} keeps the ${credits}.` : `${childName} won't get the ${credits}.`
      }
      confirmLabel="Reject"
      onConfirm={() => void handleSubmit(({ note }) => submitRejection({ id, note }))()}
      onCancel={requestClose}
    >
      <FormTextField
        control={control}
        name="note"
        label={`Note for ${childName} (optional)`}
        placeholder={kind === 'redeem' ? 'Maybe at the weekend?' : 'What is left to do?'}
        returnKeyType="done"
      />
    </ConfirmContent>
  );
}
