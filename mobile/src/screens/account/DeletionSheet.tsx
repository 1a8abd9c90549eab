import type { ReactNode } from 'react';
import { ControlIconTile } from '../../components/display/IconTile';
import { FormTextField } from '../../components/forms/FormTextField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../auth/credentialInputProps';
import { usePasswordForm } from './usePasswordForm';

interface DeletionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onDelete: (password: string) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Confirms a permanent deletion with the account password. The return key does not confirm it. */
export function DeletionSheet({ onDelete, children, ...sheetProps }: DeletionSheetProps) {
  const form = usePasswordForm(onDelete);

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      illustration={<ControlIconTile icon="trash" hue="coral" size={56} />}
      isLoading={form.isSubmitting}
      error={form.formError}
      onConfirm={form.submitForm}
    >
      {children}
      <FormTextField
        control={form.control}
        name="password"
        label="Your password"
        {...CURRENT_PASSWORD_INPUT_PROPS}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
