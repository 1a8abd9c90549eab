import { createAccountApi, type AccountApi } from '../api/accountApi';
import type { CreateFamilyRequest } from '../api/types';
import type { Database } from '../database/openDatabase';
import type { Parent } from '../domain/entities';
import type { DeviceSettings } from '../runtime/deviceSettings';
import type { SyncLoop } from '../sync/syncLoop';
import type { PersistedStore } from '../utils/createPersistedStore';
import type { Session } from './session';

/** What the operations that need the server work with. */
export interface AccountContext {
  apiUrl: string;
  database: Database;
  session: Session;
  syncLoop: SyncLoop;
  deviceSettings: PersistedStore<DeviceSettings>;
  /** What Family setup has submitted, oldest first, until the device enters a family. */
  familyRequests: PersistedStore<CreateFamilyRequest[]>;
  generateId: () => string;
}

export function getParent({ session }: AccountContext): Parent {
  const { parent } = session.store.getState();
  if (!parent) throw new Error('the session has no parent');
  return parent;
}

export async function callAccountApi<Result>(
  { apiUrl, session }: AccountContext,
  sendRequest: (api: AccountApi) => Promise<Result>,
): Promise<Result> {
  const { token } = session.store.getState();
  try {
    return await sendRequest(createAccountApi(apiUrl, token));
  } catch (error) {
    await session.handleRequestError(token, error);
    throw error;
  }
}
