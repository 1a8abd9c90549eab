import type { KeyValueStore } from '../services/types';
import { createPersistedStore, type PersistedStore } from '../utils/createPersistedStore';

/** A state of one device. While it is set, no parent screen is mounted. */
export type ChildMode = { type: 'kiosk' } | { type: 'handOver'; childId: string };

export type ChildModeStore = PersistedStore<ChildMode | null>;

export function loadChildModeStore(settingsStore: KeyValueStore): Promise<ChildModeStore> {
  return createPersistedStore<ChildMode | null>(settingsStore, 'childMode', null);
}
