import type { TextFieldProps } from '../../../components/forms/TextField';

/** Autofill is off, because it would offer the account password to the child who holds the device. */
export const CHILD_MODE_PASSWORD_INPUT_PROPS = {
  isSecret: true,
  autoComplete: 'off',
  importantForAutofill: 'no',
  // iOS offers saved passwords for a masked field of any other content type.
  textContentType: 'oneTimeCode',
  returnKeyType: 'go',
} satisfies Partial<TextFieldProps>;
