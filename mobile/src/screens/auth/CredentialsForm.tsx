import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { FormTextField } from '../../components/forms/FormTextField';
import { useSession, useSignIn, useSignUp } from '../../queries/account';
import {
  buildNextFieldProps,
  CURRENT_PASSWORD_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from './credentialInputProps';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from './credentialSchemas';
import { SubmitButton } from './SubmitButton';
import { useRequestForm } from './useRequestForm';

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
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        {...buildNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        {...(isSignUp ? NEW_PASSWORD_INPUT_PROPS : CURRENT_PASSWORD_INPUT_PROPS)}
        returnKeyType="go"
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
