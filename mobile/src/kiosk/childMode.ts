import type { Child, Family } from '../domain/entities';
import type { KeyValueStore } from '../services/types';
import { createPersistedStore, type PersistedStore } from '../utils/createPersistedStore';

/** A state of one device. While it is set, no parent screen is mounted. */
export type ChildMode = { type: 'kiosk' } | { type: 'handOver'; childId: string };

type ChildModeStore = PersistedStore<ChildMode | null>;

export function loadChildModeStore(settingsStore: KeyValueStore): Promise<ChildModeStore> {
  return createPersistedStore<ChildMode | null>(settingsStore, 'childMode', null);
}

/** In the last two, the device shows only the parent PIN pad. */
export type ChildModeStatus = 'kiosk' | 'handOver' | 'kioskDisabled' | 'childRemoved';

export function getChildModeStatus(
  childMode: ChildMode,
  family: Pick<Family, 'kioskEnabled'>,
  activeChildren: Pick<Child, 'id'>[],
): ChildModeStatus {
  if (childMode.type === 'kiosk') return family.kioskEnabled ? 'kiosk' : 'kioskDisabled';
  return activeChildren.some(({ id }) => id === childMode.childId) ? 'handOver' : 'childRemoved';
}
