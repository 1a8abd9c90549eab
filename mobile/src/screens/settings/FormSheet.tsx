import type { ReactNode } from 'react';
import { Sheet } from '../../components/sheets/Sheet';
import { SubmitButton, type SubmittableForm } from '../auth/SubmitButton';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  form: SubmittableForm & { isDirty: boolean };
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for a `useRequestForm`, which asks before it discards what was typed. */
export function FormSheet({ form, ...sheetProps }: FormSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton label="Save" form={form} />}
    />
  );
}
