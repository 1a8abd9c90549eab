import { createSyncTransport } from '../api/syncTransport';
import type { Database } from '../database/openDatabase';
import type { Services } from '../services/types';
import type { SyncContext } from '../sync/context';
import type { Session, SessionState } from './session';

export function getSyncCredentials({ parent, token, foreignChangeCount }: SessionState) {
  return token !== null && parent?.familyId && foreignChangeCount === 0
    ? { token, familyId: parent.familyId }
    : null;
}

/** The context for the current session, whose transport reports 401, 403 and renewed tokens to it. */
export function createSyncContext(
  { apiUrl, clock }: Pick<Services, 'apiUrl' | 'clock'>,
  database: Database,
  session: Session,
): SyncContext | null {
  const credentials = getSyncCredentials(session.store.getState());
  if (!credentials) return null;

  const { token, familyId } = credentials;
  const onTokenRenewal = (renewedToken: string) => session.renewToken(token, renewedToken);
  const { push, pull } = createSyncTransport({ apiUrl, token, familyId, onTokenRenewal });

  async function handleError(error: unknown): Promise<never> {
    await session.handleRequestError(token, error);
    throw error;
  }

  return {
    database,
    clock,
    familyId,
    transport: {
      push: (changes) => push(changes).catch(handleError),
      pull: (since, options) => pull(since, options).catch(handleError),
    },
  };
}
