import { z } from 'zod';
import { buildNextFieldProps } from '../../components/forms/inputProps';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { useChangePassword } from '../../queries/account';
import { NewPasswordField, PasswordField } from '../forms/credentialFields';
import { currentPasswordSchema, newPasswordSchema } from '../forms/credentialSchemas';
import { useRequestForm } from '../forms/useRequestForm';
import type { SettingsSheetProps } from '../settings/SettingsRow';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordSheet({ onClose }: SettingsSheetProps) {
  const changePassword = useChangePassword();
  const { showSnackbar } = useSnackbar();
  const form = useRequestForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldErrors: { wrong_password: { name: 'currentPassword' } },
    onSubmit: async (request) => {
      await changePassword.mutateAsync(request);
      showSnackbar({ message: 'Password changed' });
    },
  });

  return (
    <FormSheet title="Change password" subtitle="Signs out your other devices" form={form} onClose={onClose}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...buildNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submitForm} />
    </FormSheet>
  );
}
