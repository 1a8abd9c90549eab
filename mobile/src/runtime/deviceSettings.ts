import type { Services } from '../services/types';
import { createPersistedStore, type PersistedStore } from '../utils/createPersistedStore';

export type Appearance = 'system' | 'light' | 'dark';

/** Settings of this installation, which never sync. */
export interface DeviceSettings {
  deviceId: string;
  appearance: Appearance;
  /** The phone's time zone when the parent last answered the offer to move the family to it. */
  acknowledgedTimeZone: string | null;
  /** Lasts until the next sign-in. */
  isRecoveryOfferDismissed: boolean;
}

export async function loadDeviceSettings({
  settingsStore,
  crypto,
}: Pick<Services, 'settingsStore' | 'crypto'>): Promise<PersistedStore<DeviceSettings>> {
  const defaults: DeviceSettings = {
    deviceId: crypto.generateId(),
    appearance: 'system',
    acknowledgedTimeZone: null,
    isRecoveryOfferDismissed: false,
  };
  const store = await createPersistedStore(settingsStore, 'deviceSettings', defaults);
  await store.saveState({ ...defaults, ...store.getState() });
  return store;
}
