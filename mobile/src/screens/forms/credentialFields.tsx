import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../../components/forms/FormTextField';
import type { TextFieldProps } from '../../components/forms/TextField';
import type { BoundPropName, TextBinding } from '../../components/forms/useTextBinding';
import { MIN_PASSWORD_LENGTH } from './credentialSchemas';

/** Each field has a default label and keyboard, which these props override. */
type FieldProps<Values extends FieldValues> = TextBinding<Values, Values> &
  Partial<Omit<TextFieldProps, BoundPropName>>;

const CODE_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies Partial<TextFieldProps>;

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <FormTextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with a username field, not with an email field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <FormTextField
      isSecret
      label="Your password"
      autoComplete="current-password"
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <PasswordField
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function RecoveryCodeField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <FormTextField
      label="Recovery code"
      hint="Four groups of five letters and numbers"
      {...CODE_PROPS}
      {...props}
    />
  );
}

export function InviteCodeField<Values extends FieldValues>(props: FieldProps<Values>) {
  return <FormTextField label="Invite code" hint="8 letters and numbers" {...CODE_PROPS} {...props} />;
}
