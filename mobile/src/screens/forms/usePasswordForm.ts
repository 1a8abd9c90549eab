import { z } from 'zod';
import { currentPasswordSchema } from './credentialSchemas';
import { useRequestForm } from './useRequestForm';

const passwordFormSchema = z.object({ password: currentPasswordSchema });

/** A form whose only field is the account password, which `sendRequest` checks with the server. */
export function usePasswordForm(sendRequest: (password: string) => Promise<unknown>) {
  return useRequestForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    fieldErrors: {
      wrong_password: { name: 'password' },
      // Its usual message also blames the email, which was not typed here.
      invalid_credentials: { name: 'password', message: 'Wrong password' },
    },
    onSubmit: ({ password }) => sendRequest(password),
  });
}
