import { FormTextField } from '../../components/forms/FormTextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useFamily, useUpdateFamily } from '../../queries/family';
import { useRequestForm } from '../forms/useRequestForm';
import { familyNameSchema } from './familySchemas';
import type { SettingsSheetProps } from './SettingsRow';

export function FamilyNameSheet({ onClose }: SettingsSheetProps) {
  const { name } = useFamily();
  const updateFamily = useUpdateFamily({ isErrorInline: true });
  const form = useRequestForm({
    schema: familyNameSchema,
    defaultValues: { name },
    onSubmit: (fields) => updateFamily.mutateAsync(fields),
  });

  return (
    <FormSheet title="Rename your family" form={form} onClose={onClose}>
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label="Family name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
