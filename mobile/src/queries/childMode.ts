import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { ChildMode } from '../kiosk/childMode';
import { useRuntime } from '../runtime/RuntimeContext';
import { useUpdateFamily } from './family';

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
  const updateFamily = useUpdateFamily({ isErrorInline: true });

  async function startKiosk(): Promise<void> {
    await updateFamily.mutateAsync({ kioskEnabled: true });
    await childMode.saveState({ type: 'kiosk' });
  }

  return useMutation({ mutationFn: startKiosk, meta: { shouldReportError: true } });
}
