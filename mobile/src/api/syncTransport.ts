import type { Change } from '../domain/entities';
import { createHttpClient, REQUEST_TIMEOUT_MS } from './httpClient';
import type { PullResponse, PushResponse } from './types';

export interface PullOptions {
  /** Above 0, the server waits this long for a change. */
  timeoutSeconds: number;
  signal?: AbortSignal;
}

export interface SyncTransport {
  push: (changes: Change[]) => Promise<PushResponse>;
  pull: (since: string | null, options: PullOptions) => Promise<PullResponse>;
}

interface TransportOptions {
  apiUrl: string;
  token: string;
  familyId: string;
  onTokenRenewal?: (renewedToken: string) => Promise<void>;
}

export function createSyncTransport({
  apiUrl,
  token,
  familyId,
  onTokenRenewal,
}: TransportOptions): SyncTransport {
  const client = createHttpClient(apiUrl, token);

  return {
    async push(changes) {
      const response = await client.post<PushResponse>('/sync/push', { changes }, { params: { familyId } });
      return response.data;
    },
    async pull(since, { timeoutSeconds, signal }) {
      const response = await client.get<PullResponse>('/sync/pull', {
        params: { familyId, since, timeoutSeconds },
        timeout: REQUEST_TIMEOUT_MS + timeoutSeconds * 1000,
        signal,
      });
      const renewedToken: unknown = response.headers['renewed-token'];
      if (typeof renewedToken === 'string' && renewedToken !== '') await onTokenRenewal?.(renewedToken);
      return response.data;
    },
  };
}
