import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildNextFieldProps, NO_AUTOFILL_PROPS } from '../../components/forms/inputProps';

/** A larger form includes it with `and`, which keeps the comparison of the two entries. */
export const parentPinSchema = z
  .object({
    pin: z
      .string()
      .trim()
      .regex(/^\d{4,6}$/, 'Use 4 to 6 digits'),
    pinConfirmation: z.string().trim(),
  })
  .refine(({ pin, pinConfirmation }) => pin === pinConfirmation, {
    path: ['pinConfirmation'],
    error: "The PINs don't match",
  });

export const EMPTY_PARENT_PIN = { pin: '', pinConfirmation: '' };

const PIN_INPUT_PROPS = { isSecret: true, inputMode: 'numeric', ...NO_AUTOFILL_PROPS } as const;

/** The fields of `parentPinSchema`, for a form inside a `FormProvider`. */
export function ParentPinFields({ label, onSubmit }: { label: string; onSubmit: () => void }) {
  const { control, setFocus } = useFormContext<z.infer<typeof parentPinSchema>>();
  return (
    <>
      <FormTextField
        control={control}
        name="pin"
        label={label}
        hint="4 to 6 digits that are hard to guess"
        {...PIN_INPUT_PROPS}
        {...buildNextFieldProps(() => setFocus('pinConfirmation'))}
      />
      <FormTextField
        control={control}
        name="pinConfirmation"
        label="Repeat PIN"
        {...PIN_INPUT_PROPS}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
