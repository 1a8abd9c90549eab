import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/display/Text';
import { NO_AUTOFILL_PROPS } from '../../../components/forms/inputProps';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Card } from '../../../components/layout/Card';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { useParent, useVerifyPassword } from '../../../queries/account';
import { PasswordField } from '../../forms/credentialFields';
import { usePasswordForm } from '../../forms/usePasswordForm';

interface PasswordStepProps {
  onBack: () => void;
  onUseRecoveryCode: () => void;
  onVerified: () => void;
}

export function PasswordStep({ onBack, onUseRecoveryCode, onVerified }: PasswordStepProps) {
  const { email } = useParent();
  const verifyPassword = useVerifyPassword();
  const form = usePasswordForm((password) => verifyPassword.mutateAsync(password, { onSuccess: onVerified }));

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
        <PasswordField
          control={form.control}
          name="password"
          label="Account password"
          {...NO_AUTOFILL_PROPS}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Button label="Use recovery code instead" variant="text" size="medium" onPress={onUseRecoveryCode} />
    </Page>
  );
}
