import { FormProvider } from 'react-hook-form';
import { Text } from '../../../components/display/Text';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Card } from '../../../components/layout/Card';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { useResetParentPin } from '../../../queries/pins';
import { EMPTY_PARENT_PIN, ParentPinFields, parentPinSchema } from '../../forms/ParentPinFields';
import { useHashParentPin } from '../../forms/useHashParentPin';
import { useRequestForm } from '../../forms/useRequestForm';
import { IdleLogout } from '../IdleLogout';

/** Times out, so that a child who finds the device unattended cannot choose the parent PIN. */
export function NewPinStep({ onClose }: { onClose: () => void }) {
  const hashParentPin = useHashParentPin();
  const resetParentPin = useResetParentPin();
  const form = useRequestForm({
    schema: parentPinSchema,
    defaultValues: EMPTY_PARENT_PIN,
    onSubmit: async ({ pin }) => resetParentPin.mutateAsync(await hashParentPin(pin)),
  });

  return (
    <IdleLogout warningTitle="Still there?" onTimeout={onClose}>
      <Page
        header={<PageHeader title="Choose a new PIN" onClose={onClose} />}
        footer={<SubmitButton label="Save PIN and unlock" form={form} />}
      >
        <Card>
          <Text color="textSecondary">It replaces the parent PIN on all of your family's devices.</Text>
          <FormProvider {...form}>
            <ParentPinFields label="New PIN" onSubmit={form.submitForm} />
          </FormProvider>
        </Card>
      </Page>
    </IdleLogout>
  );
}
