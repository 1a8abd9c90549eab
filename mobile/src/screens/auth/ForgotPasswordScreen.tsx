import { z } from 'zod';
import { Text } from '../../components/display/Text';
import { FormTextField } from '../../components/forms/FormTextField';
import { Card } from '../../components/layout/Card';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import type { AuthScreenProps } from '../../navigation/types';
import { useRecoverAccount } from '../../queries/account';
import { InfoCard } from '../settings/InfoCard';
import {
  buildNextFieldProps,
  CODE_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from './credentialInputProps';
import { emailSchema, newPasswordSchema, recoveryCodeSchema } from './credentialSchemas';
import { SubmitButton } from './SubmitButton';
import { useRequestForm } from './useRequestForm';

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
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          {...EMAIL_INPUT_PROPS}
          {...buildNextFieldProps(() => form.setFocus('recoveryCode'))}
        />
        <FormTextField
          control={form.control}
          name="recoveryCode"
          label="Recovery code"
          hint="Four groups of five letters and numbers"
          {...CODE_INPUT_PROPS}
          {...buildNextFieldProps(() => form.setFocus('newPassword'))}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label="New password"
          {...NEW_PASSWORD_INPUT_PROPS}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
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
