import { loadFamilyRequests } from '../auth/familyRequests';
import { loadSession } from '../auth/session';
import { createSyncContext } from '../auth/sessionSync';
import { openDatabase } from '../database/openDatabase';
import { loadChildModeStore } from '../kiosk/childMode';
import { loadPinLockout } from '../kiosk/pinLockout';
import type { Services } from '../services/types';
import { createSyncLoop } from '../sync/syncLoop';
import { loadDeviceSettings } from './deviceSettings';

type RuntimeServices = Pick<
  Services,
  'apiUrl' | 'openConnection' | 'secureStore' | 'settingsStore' | 'clock' | 'crypto' | 'deleteSharedFiles'
>;

/** Opens everything that outlives a screen. No screen renders before it, so none can ignore child mode. */
export async function createRuntime(services: RuntimeServices) {
  const database = await openDatabase(await services.openConnection());
  const session = await loadSession(services, database);
  const childMode = await loadChildModeStore(services.settingsStore);
  const pinLockout = await loadPinLockout(services);
  const deviceSettings = await loadDeviceSettings(services);
  const familyRequests = await loadFamilyRequests(services.settingsStore);
  const syncLoop = createSyncLoop({
    database,
    getContext: () => createSyncContext(services, database, session),
  });

  /** Clears what belongs to a family but is stored outside the database. */
  async function clearFamilyState(): Promise<void> {
    services.deleteSharedFiles();
    await childMode.saveState(null);
    await familyRequests.saveState([]);
  }

  // The app may have been killed between the end of a session and this step.
  if (session.store.getState().parent === null) await clearFamilyState();
  session.store.subscribe(({ parent }, { parent: previousParent }) => {
    if (parent?.uid !== previousParent?.uid || parent?.familyId !== previousParent?.familyId)
      void clearFamilyState();
  });

  return {
    apiUrl: services.apiUrl,
    generateId: services.crypto.generateId,
    database,
    session,
    syncLoop,
    childMode,
    pinLockout,
    deviceSettings,
    familyRequests,
  };
}

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;
