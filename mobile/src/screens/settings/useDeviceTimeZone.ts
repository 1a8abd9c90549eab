import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { findZone } from './timeZones';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The phone's zone, read again whenever the app returns. Null for one of no country, such as "GMT+05:30". */
export function useDeviceTimeZone(): string | null {
  const timeZone = useSyncExternalStore(subscribeToAppState, useServices().getTimeZone);
  return findZone(timeZone) ? timeZone : null;
}
