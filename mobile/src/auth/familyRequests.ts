import { createSyncTransport } from '../api/syncTransport';
import type { CreateFamilyRequest } from '../api/types';
import { formatTimestamp } from '../domain/calendar';
import type { Family } from '../domain/entities';
import type { KeyValueStore } from '../services/types';
import { createPersistedStore } from '../utils/createPersistedStore';
import type { AccountContext } from './context';

export function loadFamilyRequests(settingsStore: KeyValueStore) {
  return createPersistedStore<CreateFamilyRequest[]>(settingsStore, 'familyRequests', []);
}

/**
 * If an earlier request of this device created the family but its response was lost, replaces its values with
 * those of the last request. Each request has a random PIN salt, so no other family matches.
 */
export async function applyLastFamilyRequest(context: AccountContext, familyId: string): Promise<void> {
  const requests = context.familyRequests.getState();
  const lastRequest = requests.at(-1);
  const earlierRequests = requests.slice(0, -1);
  const { token } = context.session.store.getState();
  if (!lastRequest || earlierRequests.length === 0 || token === null) return;

  const { pull, push } = createSyncTransport({ apiUrl: context.apiUrl, token, familyId });
  const family = (await pull(null, { timeoutSeconds: 0 })).records.family as Family | undefined;
  if (!family || !earlierRequests.some(({ parentPinSalt }) => parentPinSalt === family.parentPinSalt)) return;

  // Later than the earlier requests whatever the device's clock says, but earlier than an edit on another device.
  const updatedAt = formatTimestamp(Date.parse(family.createdAt) + requests.length);
  await push([
    {
      type: 'saveFamily',
      changeId: context.generateId(),
      deviceId: context.deviceSettings.getState().deviceId,
      record: { ...family, ...lastRequest, updatedAt },
      changedFields: Object.keys(lastRequest),
    },
  ]);
}
