import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ControlIconTile } from '../../components/display/IconTile';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { PasswordField } from '../forms/credentialFields';
import { usePasswordForm } from '../forms/usePasswordForm';

interface DeletionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onDelete: (password: string) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Confirms a permanent deletion with the account password. The return key does not confirm it. */
export function DeletionSheet({ message, onDelete, children, ...sheetProps }: DeletionSheetProps) {
  const form = usePasswordForm(onDelete);
  // On a small phone, the password field fits above the keyboard only without the explanation.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      illustration={!isKeyboardVisible && <ControlIconTile icon="trash" hue="coral" size={56} />}
      message={isKeyboardVisible ? undefined : message}
      isLoading={form.isSubmitting}
      error={form.formError}
      onConfirm={form.submitForm}
    >
      {children}
      <PasswordField control={form.control} name="password" returnKeyType="done" />
    </ConfirmSheet>
  );
}
