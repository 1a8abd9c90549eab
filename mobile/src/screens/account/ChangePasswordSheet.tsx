import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormTextField';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { useChangePassword } from '../../queries/account';
import {
  buildNextFieldProps,
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../auth/credentialInputProps';
import { currentPasswordSchema, newPasswordSchema } from '../auth/credentialSchemas';
import { useRequestForm } from '../auth/useRequestForm';
import { FormSheet } from '../settings/FormSheet';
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
    <FormSheet
      title="Change password"
      subtitle="This signs you out on your other devices"
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...CURRENT_PASSWORD_INPUT_PROPS}
        {...buildNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        {...NEW_PASSWORD_INPUT_PROPS}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
