import { useMutation } from '@tanstack/react-query';
import type { Family } from '../domain/entities';
import { PARENT_PROFILE_ID, type PinProfile } from '../kiosk/pinLockout';
import { useRuntime } from '../runtime/RuntimeContext';
import { useUpdateFamily } from './family';
import { useCountdown } from './time';

/** The mutation resolves to whether the PIN unlocks `profile`. */
export function useCheckPin(profile: PinProfile) {
  const { pinLockout } = useRuntime();
  return useMutation({
    mutationFn: (pin: string) => pinLockout.checkPin(profile, pin),
    meta: { shouldReportError: true },
  });
}

/** The seconds until the profile accepts a PIN again, or 0. */
export function useLockoutSeconds(profileId: string): number {
  const { pinLockout } = useRuntime();
  return useCountdown(() => pinLockout.getRemainingSeconds(profileId));
}

/** Replaces a forgotten parent PIN and leaves child mode. The caller must have verified the account. */
export function useResetParentPin() {
  const { childMode, pinLockout } = useRuntime();
  const updateFamily = useUpdateFamily({ isErrorInline: true });

  async function resetParentPin(fields: Pick<Family, 'parentPinHash' | 'parentPinSalt'>): Promise<void> {
    await updateFamily.mutateAsync(fields);
    await pinLockout.clearFailures(PARENT_PROFILE_ID);
    await childMode.saveState(null);
  }

  return useMutation({ mutationFn: resetParentPin });
}
