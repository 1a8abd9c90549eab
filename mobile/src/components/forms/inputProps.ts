import type { TextFieldProps } from './TextField';

/** For a secret that a password manager must not offer to the child who holds the device. */
export const NO_AUTOFILL_PROPS = {
  autoComplete: 'off',
  importantForAutofill: 'no',
  // iOS offers saved passwords for a masked field of any other content type.
  textContentType: 'oneTimeCode',
} satisfies Partial<TextFieldProps>;

/** For a field whose return key moves to the next field, without closing the keyboard in between. */
export function buildNextFieldProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies Partial<TextFieldProps>;
}
