import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { SubmitButton, type SubmittableForm } from '../forms/SubmitButton';
import { Sheet } from './Sheet';
import { useSheetControls } from './SheetContext';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  form: SubmittableForm & { isDirty: boolean; isSubmitSuccessful: boolean };
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for a `useRequestForm`. It asks before it discards what was typed, and closes after a save. */
export function FormSheet({ form, ...sheetProps }: FormSheetProps) {
  return <Sheet {...sheetProps} hasUnsavedChanges={form.isDirty} footer={<SaveButton form={form} />} />;
}

function SaveButton({ form }: Pick<FormSheetProps, 'form'>) {
  const { isSubmitting, isSubmitSuccessful } = form;
  const closeSheet = useEffectEvent(useSheetControls().closeSheet);

  useEffect(() => {
    if (isSubmitSuccessful) closeSheet();
  }, [isSubmitSuccessful]);

  // The button stays busy while the sheet slides out, so that a second press cannot save again.
  return <SubmitButton label="Save" form={{ ...form, isSubmitting: isSubmitting || isSubmitSuccessful }} />;
}
