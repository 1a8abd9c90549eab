import { Button } from '../controls/Button';
import { FieldMessage } from './FieldMessage';

export interface SubmittableForm {
  formError: string | undefined;
  isSubmitting: boolean;
  submitForm: () => void;
}

/** The main button of a `useRequestForm`, below any failure that belongs to no field. */
export function SubmitButton({ label, form }: { label: string; form: SubmittableForm }) {
  return (
    <>
      <FieldMessage error={form.formError} />
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
