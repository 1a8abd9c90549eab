import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { buildNextFieldProps } from '../../components/forms/inputProps';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useSession, useSignIn, useSignUp } from '../../queries/account';
import { EmailField, NewPasswordField, PasswordField } from '../forms/credentialFields';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from '../forms/credentialSchemas';
import { useRequestForm } from '../forms/useRequestForm';

const MODE_OPTIONS = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'Sign up' },
] as const;

type Mode = (typeof MODE_OPTIONS)[number]['value'];

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

interface CredentialsFormProps {
  onForgotPassword: (email: string) => void;
  onOpenPrivacy: () => void;
}

/** One form serves both modes, so that switching between them keeps what was typed. */
export function CredentialsForm({ onForgotPassword, onOpenPrivacy }: CredentialsFormProps) {
  const [mode, setMode] = useState<Mode>('signIn');
  const { parent } = useSession();
  const signIn = useSignIn();
  const signUp = useSignUp();
  const isSignUp = mode === 'signUp';
  const ModePasswordField = isSignUp ? NewPasswordField : PasswordField;

  const form = useRequestForm({
    schema: isSignUp ? signUpSchema : signInSchema,
    defaultValues: { email: parent?.email ?? '', password: '' },
    fieldErrors: { invalid_credentials: { name: 'password' }, email_taken: { name: 'email' } },
    onSubmit: isSignUp ? signUp.mutateAsync : signIn.mutateAsync,
  });
  const email = useWatch({ control: form.control, name: 'email' });

  function handleModeChange(newMode: Mode): void {
    setMode(newMode);
    form.clearErrors();
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Account"
        options={MODE_OPTIONS}
        value={mode}
        onChange={handleModeChange}
      />
      <EmailField
        control={form.control}
        name="email"
        {...buildNextFieldProps(() => form.setFocus('password'))}
      />
      <ModePasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={isSignUp ? 'Create account' : 'Sign in'} form={form} />
      {isSignUp ? (
        <Button
          label="Your family's privacy"
          icon="shield-checkmark-outline"
          variant="text"
          size="medium"
          onPress={onOpenPrivacy}
        />
      ) : (
        <Button
          label="Forgot password?"
          variant="text"
          size="medium"
          onPress={() => onForgotPassword(email)}
        />
      )}
    </>
  );
}
