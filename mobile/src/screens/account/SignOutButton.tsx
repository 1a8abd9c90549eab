import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { SignOutSheet } from './SignOutSheet';

/** For a screen from which Settings cannot be reached. */
export function SignOutButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Sign out" variant="text" size="medium" onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
