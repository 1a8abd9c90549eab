import { FormProvider } from 'react-hook-form';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { useUpdateFamily } from '../../queries/family';
import { EMPTY_PARENT_PIN, ParentPinFields, parentPinSchema } from '../forms/ParentPinFields';
import { useHashParentPin } from '../forms/useHashParentPin';
import { useRequestForm } from '../forms/useRequestForm';
import type { SettingsSheetProps } from './SettingsRow';

export function ParentPinSheet({ onClose }: SettingsSheetProps) {
  const hashParentPin = useHashParentPin();
  const updateFamily = useUpdateFamily({ isErrorInline: true });
  const { showSnackbar } = useSnackbar();
  const form = useRequestForm({
    schema: parentPinSchema,
    defaultValues: EMPTY_PARENT_PIN,
    onSubmit: async ({ pin }) => {
      await updateFamily.mutateAsync(await hashParentPin(pin));
      showSnackbar({ message: 'Parent PIN changed' });
    },
  });

  return (
    <FormSheet title="Change parent PIN" subtitle="All parents share one PIN" form={form} onClose={onClose}>
      <FormProvider {...form}>
        <ParentPinFields label="New PIN" onSubmit={form.submitForm} />
      </FormProvider>
    </FormSheet>
  );
}
