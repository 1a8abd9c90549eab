import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { logFailure } from './logFailure';

export function keepScreenAwake(): () => void {
  // With one tag per call, a late release cannot cancel a later activation.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);
  logFailure('activateKeepAwake', activation);

  return () => {
    const deactivation = activation.then(() => deactivateKeepAwake(tag));
    logFailure('deactivateKeepAwake', deactivation);
  };
}
