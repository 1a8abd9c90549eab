import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { createOptionalTextSchema } from '../../domain/validation';
import { useParent, useSetDisplayName } from '../../queries/account';
import { useRequestForm } from '../forms/useRequestForm';
import type { SettingsSheetProps } from '../settings/SettingsRow';

const displayNameSchema = z.object({ displayName: createOptionalTextSchema(MAX_TEXT_LENGTH.displayName) });

export function DisplayNameSheet({ onClose }: SettingsSheetProps) {
  const parent = useParent();
  const setDisplayName = useSetDisplayName();
  const form = useRequestForm({
    schema: displayNameSchema,
    defaultValues: { displayName: parent.displayName },
    onSubmit: ({ displayName }) => setDisplayName.mutateAsync(displayName),
  });

  return (
    <FormSheet title="Your name" subtitle="Your family sees it in the history" form={form} onClose={onClose}>
      <FormTextField
        autoFocus
        control={form.control}
        name="displayName"
        label="Name"
        placeholder="Mum, Dad, Alex…"
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
