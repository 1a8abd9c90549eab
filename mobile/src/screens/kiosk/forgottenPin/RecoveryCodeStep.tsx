import { z } from 'zod';
import { Text } from '../../../components/display/Text';
import { buildNextFieldProps, NO_AUTOFILL_PROPS } from '../../../components/forms/inputProps';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Card } from '../../../components/layout/Card';
import { InfoCard } from '../../../components/layout/InfoCard';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { useParent, useRecoverAccount } from '../../../queries/account';
import { NewPasswordField, RecoveryCodeField } from '../../forms/credentialFields';
import { newPasswordSchema, recoveryCodeSchema } from '../../forms/credentialSchemas';
import { useRequestForm } from '../../forms/useRequestForm';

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
        <RecoveryCodeField
          control={form.control}
          name="recoveryCode"
          {...buildNextFieldProps(() => form.setFocus('newPassword'))}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          {...NO_AUTOFILL_PROPS}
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
