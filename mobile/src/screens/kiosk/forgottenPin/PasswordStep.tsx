import { z } from 'zod';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/display/Text';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { useParent, useVerifyPassword } from '../../../queries/account';
import { currentPasswordSchema } from '../../auth/credentialSchemas';
import { SubmitButton } from '../../auth/SubmitButton';
import { useRequestForm } from '../../auth/useRequestForm';
import { CHILD_MODE_PASSWORD_INPUT_PROPS } from './passwordInputProps';

const passwordFormSchema = z.object({ password: currentPasswordSchema });

interface PasswordStepProps {
  onBack: () => void;
  onUseRecoveryCode: () => void;
  onVerified: () => void;
}

export function PasswordStep({ onBack, onUseRecoveryCode, onVerified }: PasswordStepProps) {
  const { email } = useParent();
  const verifyPassword = useVerifyPassword();
  const form = useRequestForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    fieldErrors: { invalid_credentials: { name: 'password', message: 'Wrong password' } },
    onSubmit: ({ password }) => verifyPassword.mutateAsync(password, { onSuccess: onVerified }),
  });

  return (
    <Page
      header={<PageHeader title="Forgot PIN" onBack={onBack} />}
      footer={<SubmitButton label="Continue" form={form} />}
    >
      <Card>
        <Text color="textSecondary">
          Enter the password for <Text variant="label">{email}</Text>, then choose a new PIN. You need to be
          online.
        </Text>
        <FormTextField
          control={form.control}
          name="password"
          label="Account password"
          {...CHILD_MODE_PASSWORD_INPUT_PROPS}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Button label="Use recovery code instead" variant="text" size="medium" onPress={onUseRecoveryCode} />
    </Page>
  );
}
