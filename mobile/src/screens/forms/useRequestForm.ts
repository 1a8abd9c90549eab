import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import type { ErrorCode } from '../../domain/entities';
import { describeError, getErrorCode } from '../../queries/errors';

interface RequestFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** The field at fault for each error code of the server. Any other failure becomes `formError`. */
  fieldErrors?: Partial<Record<ErrorCode, { name: FieldPath<NoInfer<Values>>; message?: string }>>;
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>;
}

/** A form whose submission can fail. It keeps the typed values and places the failure in the form. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldErrors = {},
  onSubmit,
}: RequestFormOptions<Values>) {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  async function sendValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      const code = getErrorCode(error);
      const fieldError = code ? fieldErrors[code] : undefined;
      form.setError(fieldError?.name ?? 'root', { message: fieldError?.message ?? describeError(error) });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(sendValues)();
  }

  return { ...form, formError: errors.root?.message, isDirty, isSubmitting, isSubmitSuccessful, submitForm };
}
