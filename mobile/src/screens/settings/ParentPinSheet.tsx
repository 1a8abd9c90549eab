import { FormProvider } from 'react-hook-form';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { useUpdateFamily } from '../../queries/family';
import { useRequestForm } from '../auth/useRequestForm';
import { FormSheet } from './FormSheet';
import { EMPTY_PARENT_PIN, ParentPinFields, parentPinSchema } from './ParentPinFields';
import type { SettingsSheetProps } from './SettingsRow';
import { useHashParentPin } from './useHashParentPin';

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
