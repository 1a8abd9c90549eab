import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { DeviceSettings } from '../runtime/deviceSettings';
import { useRuntime } from '../runtime/RuntimeContext';

export function useDeviceSettings(): DeviceSettings {
  return useStore(useRuntime().deviceSettings);
}

export function useUpdateDeviceSettings() {
  const { deviceSettings } = useRuntime();
  return useMutation({
    mutationFn: (fields: Partial<DeviceSettings>) =>
      deviceSettings.saveState({ ...deviceSettings.getState(), ...fields }),
    meta: { shouldReportError: true },
  });
}
