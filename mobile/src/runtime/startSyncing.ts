import { AppState } from 'react-native';
import { getSyncCredentials } from '../auth/sessionSync';
import type { NetworkMonitor, Unsubscribe } from '../services/types';
import type { Runtime } from './createRuntime';

/** Runs the sync loop while a parent is signed in and the app is in the foreground, and once as it leaves. */
export function startSyncing({ session, syncLoop }: Runtime, network: NetworkMonitor): Unsubscribe {
  let isInBackground = AppState.currentState === 'background';

  function updateLoop(): void {
    const canSync = getSyncCredentials(session.store.getState()) !== null;
    if (canSync && !isInBackground) syncLoop.start();
    else syncLoop.stop();
    if (!canSync) syncLoop.resetState();
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    isInBackground = appState === 'background';
    updateLoop();
    if (isInBackground) void syncLoop.syncOnce();
  });
  const unsubscribeFromSession = session.store.subscribe(updateLoop);
  const unsubscribeFromNetwork = network.subscribe((isConnected) =>
    syncLoop.handleNetworkChange(isConnected),
  );
  updateLoop();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromSession();
    unsubscribeFromNetwork();
    syncLoop.stop();
  };
}
