import { z } from 'zod';
import { Text } from '../../../components/display/Text';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { useParent, useRecoverAccount } from '../../../queries/account';
import {
  buildNextFieldProps,
  CODE_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../auth/credentialInputProps';
import { newPasswordSchema, recoveryCodeSchema } from '../../auth/credentialSchemas';
import { SubmitButton } from '../../auth/SubmitButton';
import { useRequestForm } from '../../auth/useRequestForm';
import { InfoCard } from '../../settings/InfoCard';
import { CHILD_MODE_PASSWORD_INPUT_PROPS } from './passwordInputProps';

const recoveryFormSchema = z.object({ recoveryCode: recoveryCodeSchema, newPassword: newPasswordSchema });

interface RecoveryCodeStepProps {
  onBack: () => void;
  onVerified: () => void;
}

export function RecoveryCodeStep({ onBack, onVerified }: RecoveryCodeStepProps) {
  const { email } = useParent();
  const recoverAccount = useRecoverAccount();
  const form = useRequestForm({
    schema: recoveryFormSchema,
    defaultValues: { recoveryCode: '', newPassword: '' },
    fieldErrors: { invalid_recovery_code: { name: 'recoveryCode', message: 'Wrong recovery code' } },
    onSubmit: (values) => recoverAccount.mutateAsync({ email, ...values }, { onSuccess: onVerified }),
  });

  return (
    <Page
      header={<PageHeader title="Use recovery code" onBack={onBack} />}
      footer={<SubmitButton label="Continue" form={form} />}
    >
      <Card>
        <Text color="textSecondary">
          The code works once. It sets a new password for <Text variant="label">{email}</Text> and signs out
          your other devices.
        </Text>
        <FormTextField
          control={form.control}
          name="recoveryCode"
          label="Recovery code"
          {...CODE_INPUT_PROPS}
          {...buildNextFieldProps(() => form.setFocus('newPassword'))}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label="New password"
          hint={NEW_PASSWORD_INPUT_PROPS.hint}
          {...CHILD_MODE_PASSWORD_INPUT_PROPS}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <InfoCard
        icon="help-buoy"
        hue="blue"
        title="No recovery code?"
        paragraphs={[
          'Any parent can change the PIN in Settings on their own phone. It works here as soon as this device is online.',
        ]}
      />
    </Page>
  );
}
