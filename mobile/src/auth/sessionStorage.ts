import type { Parent } from '../domain/entities';
import type { KeyValueStore, Services } from '../services/types';

const PARENT_KEY = 'parent';
const TOKEN_KEY = 'sessionToken';

export type SessionStores = Pick<Services, 'secureStore' | 'settingsStore'>;

/** A `parent` without a `token` is a session that the server has ended. */
export interface StoredSession {
  parent: Parent | null;
  token: string | null;
}

/** iOS keeps the secure store across a reinstall but not the settings, so a token alone is no session. */
export async function loadStoredSession({
  secureStore,
  settingsStore,
}: SessionStores): Promise<StoredSession> {
  const parentJson = await settingsStore.getItem(PARENT_KEY);
  if (parentJson === null) {
    await secureStore.removeItem(TOKEN_KEY);
    return { parent: null, token: null };
  }
  return { parent: JSON.parse(parentJson) as Parent, token: await secureStore.getItem(TOKEN_KEY) };
}

function saveItem(store: KeyValueStore, key: string, value: string | null): Promise<void> {
  return value === null ? store.removeItem(key) : store.setItem(key, value);
}

/** Saves the parent first, so that a crash between the two stores cannot pair one parent with another's token. */
export async function saveStoredSession(
  stores: SessionStores,
  { parent, token }: StoredSession,
): Promise<void> {
  await saveItem(stores.settingsStore, PARENT_KEY, parent && JSON.stringify(parent));
  await saveItem(stores.secureStore, TOKEN_KEY, token);
}
