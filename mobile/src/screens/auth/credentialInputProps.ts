import type { TextFieldProps } from '../../components/forms/TextField';
import { MIN_PASSWORD_LENGTH } from './credentialSchemas';

type InputProps = Partial<TextFieldProps>;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password with a username field, not with an email field.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  isSecret: true,
  autoComplete: 'current-password',
} satisfies InputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  isSecret: true,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
} satisfies InputProps;

export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies InputProps;

/** For a field whose return key moves to the next field, without closing the keyboard in between. */
export function buildNextFieldProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies InputProps;
}
