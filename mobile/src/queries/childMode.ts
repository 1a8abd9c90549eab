import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ChildMode } from '../kiosk/childMode';
import { createIdleTimer, IDLE_WARNING_SECONDS } from '../kiosk/idleTimer';
import { useRuntime } from '../runtime/RuntimeContext';
import { useServices } from '../services/ServicesContext';
import { useUpdateFamily } from './family';
import { FAMILY_RECORDS_KEY } from './FamilyProvider';
import { useCountdown } from './time';

export function useChildMode(): ChildMode | null {
  return useStore(useRuntime().childMode);
}

/** Passing null leaves child mode: the caller must have checked the parent PIN. */
export function useSetChildMode() {
  const { childMode } = useRuntime();
  return useMutation({ mutationFn: childMode.saveState, meta: { shouldReportError: true } });
}

/** Allows kiosk for the family and starts it on this device only. */
export function useStartKiosk() {
  const { childMode } = useRuntime();
  const queryClient = useQueryClient();
  const updateFamily = useUpdateFamily({ isErrorInline: true });

  async function startKiosk(): Promise<void> {
    await updateFamily.mutateAsync({ kioskEnabled: true });
    // With the previous family record, the kiosk would open as switched off.
    await queryClient.refetchQueries({ queryKey: FAMILY_RECORDS_KEY });
    await childMode.saveState({ type: 'kiosk' });
  }

  return useMutation({ mutationFn: startKiosk, meta: { shouldReportError: true } });
}

/** Starts each time `isEnabled` becomes true. `warningSeconds` is null until the warning, and 0 at the timeout. */
export function useIdleTimer(isEnabled: boolean) {
  const { clock } = useServices();
  const timer = useMemo(() => (isEnabled ? createIdleTimer(clock) : undefined), [clock, isEnabled]);

  const warningSeconds = useCountdown(() => {
    const remainingSeconds = timer?.getRemainingSeconds() ?? Infinity;
    return remainingSeconds <= IDLE_WARNING_SECONDS ? remainingSeconds : null;
  });

  return { warningSeconds, recordActivity: () => timer?.recordActivity() };
}
