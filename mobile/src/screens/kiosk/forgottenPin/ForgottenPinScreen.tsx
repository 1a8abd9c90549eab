import { useState } from 'react';
import type { ChildModeScreenProps } from '../../../navigation/types';
import { NewPinStep } from './NewPinStep';
import { PasswordStep } from './PasswordStep';
import { RecoveryCodeStep } from './RecoveryCodeStep';

/** The steps are local state instead of routes, so that leaving the screen also ends the verification. */
export function ForgottenPinScreen({ navigation }: ChildModeScreenProps<'ForgottenPin'>) {
  const [step, setStep] = useState<'password' | 'recoveryCode' | 'newPin'>('password');
  const closeScreen = () => navigation.goBack();
  const handleVerified = () => setStep('newPin');

  if (step === 'newPin') return <NewPinStep onClose={closeScreen} />;
  if (step === 'recoveryCode') {
    return <RecoveryCodeStep onBack={() => setStep('password')} onVerified={handleVerified} />;
  }
  return (
    <PasswordStep
      onBack={closeScreen}
      onUseRecoveryCode={() => setStep('recoveryCode')}
      onVerified={handleVerified}
    />
  );
}
