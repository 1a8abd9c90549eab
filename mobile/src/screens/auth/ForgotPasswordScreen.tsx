import { z } from 'zod';
import { Text } from '../../components/display/Text';
import { buildNextFieldProps } from '../../components/forms/inputProps';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Card } from '../../components/layout/Card';
import { InfoCard } from '../../components/layout/InfoCard';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import type { AuthScreenProps } from '../../navigation/types';
import { useRecoverAccount } from '../../queries/account';
import { EmailField, NewPasswordField, RecoveryCodeField } from '../forms/credentialFields';
import { emailSchema, newPasswordSchema, recoveryCodeSchema } from '../forms/credentialSchemas';
import { useRequestForm } from '../forms/useRequestForm';

const recoverySchema = z.object({
  email: emailSchema,
  recoveryCode: recoveryCodeSchema,
  newPassword: newPasswordSchema,
});

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>) {
  const recoverAccount = useRecoverAccount();
  const form = useRequestForm({
    schema: recoverySchema,
    defaultValues: { email: route.params.email, recoveryCode: '', newPassword: '' },
    fieldErrors: { invalid_recovery_code: { name: 'recoveryCode' } },
    onSubmit: recoverAccount.mutateAsync,
  });

  return (
    <Page
      header={<PageHeader title="Forgot password" onBack={() => navigation.goBack()} />}
      footer={<SubmitButton label="Set new password" form={form} />}
    >
      <Card>
        <Text color="textSecondary">
          Enter the recovery code that you saved. It works once, and signs out your other devices.
        </Text>
        <EmailField
          control={form.control}
          name="email"
          {...buildNextFieldProps(() => form.setFocus('recoveryCode'))}
        />
        <RecoveryCodeField
          control={form.control}
          name="recoveryCode"
          {...buildNextFieldProps(() => form.setFocus('newPassword'))}
        />
        <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submitForm} />
      </Card>
      <InfoCard
        icon="help-buoy"
        hue="blue"
        title="No recovery code?"
        paragraphs={[
          "Tallyberry sends no email, so a password can't be reset without the code.",
          'If your family has another parent, ask them for the invite code in their Settings. Sign up with a different email and join with that code: everything will be there.',
          'A device of yours that is still signed in shows the invite code too.',
        ]}
      />
    </Page>
  );
}
