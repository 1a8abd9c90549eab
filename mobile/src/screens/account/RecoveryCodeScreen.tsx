import { Button } from '../../components/controls/Button';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { InfoCard } from '../../components/layout/InfoCard';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import type { ParentScreenProps } from '../../navigation/types';
import { useCreateRecoveryCode, useParent } from '../../queries/account';
import { PasswordField } from '../forms/credentialFields';
import { usePasswordForm } from '../forms/usePasswordForm';
import { CopyableCode } from '../settings/CopyableCode';

export function RecoveryCodeScreen({ navigation }: ParentScreenProps<'RecoveryCode'>) {
  const parent = useParent();
  const { data: recoveryCode, mutateAsync: createRecoveryCode } = useCreateRecoveryCode();
  const form = usePasswordForm(createRecoveryCode);
  const header = <PageHeader title="Recovery code" onBack={() => navigation.goBack()} />;

  if (recoveryCode !== undefined) {
    return (
      <Page
        header={header}
        footer={<Button label="I've saved it" variant="secondary" onPress={() => navigation.goBack()} />}
      >
        <InfoCard
          icon="checkmark-circle"
          hue="green"
          title="Here's your code"
          paragraphs={['Keep it somewhere safe, away from the children.']}
        >
          <CopyableCode name="Recovery code" code={recoveryCode} />
        </InfoCard>
        <NoticeBanner tone="warning" icon="eye-off-outline" message="Save it now. It's shown once." />
      </Page>
    );
  }

  return (
    <Page header={header} footer={<SubmitButton label="Create code" form={form} />}>
      <InfoCard
        icon="key"
        hue="gold"
        title="Your way back in"
        paragraphs={[
          'Tallyberry sends no email. If you forget your password, this single-use code lets you set a new one.',
        ]}
      >
        <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
      </InfoCard>
      {parent.hasRecoveryCode && (
        <NoticeBanner
          tone="warning"
          icon="swap-horizontal"
          message="A new code replaces the one you have now."
        />
      )}
    </Page>
  );
}
