import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { saveStoredSession } from '../auth/sessionStorage';
import { openDatabase } from '../database/openDatabase';
import type { Family, Parent } from '../domain/entities';
import { loadChildModeStore, type ChildMode } from '../kiosk/childMode';
import type { Services } from '../services/types';
import { buildFamily, buildMember, buildParent } from './builders';
import { installMockApi } from './mockApi';
import { seedDatabase, type SeedRecords } from './seedDatabase';
import { createTestServices } from './testServices';

export interface AppOptions extends SeedRecords {
  family?: Partial<Family>;
  /** Pass `familyId: null` for Family setup. */
  parent?: Partial<Parent>;
  /** `none` is a new installation; `expired` is the state after a 401. */
  session?: 'active' | 'expired' | 'none';
  childMode?: ChildMode;
  now?: string;
  deviceTimeZone?: string;
}

async function startApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
}

/** Renders the whole app over a real in-memory database, by default with a parent signed in and synced. */
export async function renderApp({ session = 'active', childMode, now, ...options }: AppOptions = {}) {
  const services = await createTestServices(now);
  const api = installMockApi(services.network);
  const database = await openDatabase(await services.openConnection());
  const family = buildFamily(options.family);
  const parent = buildParent({ familyId: family.id, ...options.parent });
  services.getTimeZone.mockReturnValue(options.deviceTimeZone ?? family.timeZone);

  if (session !== 'none') {
    const ownMember = buildMember({ ...parent, role: 'owner', joinedAt: parent.createdAt });
    await seedDatabase(database, family, { ...options, members: [ownMember, ...(options.members ?? [])] });
    await saveStoredSession(services, { parent, token: session === 'active' ? 'test-token' : null });
  }
  if (childMode) await (await loadChildModeStore(services.settingsStore)).saveState(childMode);
  await startApp(services);

  return {
    user: userEvent.setup(),
    services,
    api,
    family,
    parent,
    /** For assertions. To change data as another device would, use `api.sendRecords`. */
    readDatabase: database.read,
    setConnected: (isConnected: boolean) => act(() => services.network.setConnected(isConnected)),
    restartApp: async () => {
      screen.unmount();
      await startApp(services);
    },
  };
}
