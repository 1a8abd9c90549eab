import { createStore } from 'zustand/vanilla';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { countQueuedChanges } from '../database/changeQueue';
import type { Database, Executor } from '../database/openDatabase';
import { findSyncState, resetDatabase } from '../database/syncState';
import type { Parent } from '../domain/entities';
import { createMutex } from '../utils/createMutex';
import {
  loadStoredSession,
  saveStoredSession,
  type SessionStores,
  type StoredSession,
} from './sessionStorage';

export type FamilyExitReason = 'familyLeft' | 'familyDeleted';
export type ExitReason = FamilyExitReason | 'familyAccessLost' | 'unsyncedChangesKept' | 'accountDeleted';

export interface SessionState extends StoredSession {
  /** Unsynced changes of a family other than the parent's. Until the parent discards them, nothing syncs. */
  foreignChangeCount: number;
  /** Why the device is back at Sign in or Family setup. It does not survive a restart. */
  exitReason: ExitReason | null;
}

const SIGNED_OUT: StoredSession = { parent: null, token: null };

/**
 * Empties the database for `familyId` if it holds another family's data, unless that would lose
 * unsynced changes. Returns the number of changes that prevented it.
 */
async function assignDatabase(executor: Executor, familyId: string | null): Promise<number> {
  const storedFamilyId = (await findSyncState(executor))?.familyId ?? null;
  if (storedFamilyId === familyId) return 0;

  const changeCount = await countQueuedChanges(executor);
  if (changeCount === 0) await resetDatabase(executor, familyId);
  return changeCount;
}

/** Holds who is signed in, and keeps the local database tied to that parent's family. */
export async function loadSession(stores: SessionStores, database: Database) {
  const runExclusive = createMutex();
  const store = createStore<SessionState>(() => ({
    ...SIGNED_OUT,
    foreignChangeCount: 0,
    exitReason: null,
  }));

  function assignDatabaseTo(parent: Parent | null): Promise<number> {
    return database.write((executor) => assignDatabase(executor, parent?.familyId ?? null));
  }

  async function saveSession({ parent, token }: StoredSession, reason: ExitReason | null = null) {
    await saveStoredSession(stores, { parent, token });
    const foreignChangeCount = await assignDatabaseTo(parent);
    const exitReason = parent === null && foreignChangeCount > 0 ? 'unsyncedChangesKept' : reason;
    store.setState({ parent, token, foreignChangeCount, exitReason });
  }

  /** Erases first, so that a crash between the two steps cannot leave the data behind. */
  async function eraseAndSaveSession(session: StoredSession, reason: ExitReason | null = null) {
    await database.write((executor) => resetDatabase(executor, null));
    await saveSession(session, reason);
  }

  /** Transitions run one at a time, so the state that one checks is the state that it changes. */
  function runTransition(transition: (state: SessionState) => Promise<void>): Promise<void> {
    return runExclusive(() => transition(store.getState()));
  }

  /** Skips `transition` for a late response, to a request whose `requestToken` is no longer the session's. */
  function runIfCurrent(requestToken: string | null, transition: (state: SessionState) => Promise<void>) {
    return runTransition(async (state) => {
      if (state.token !== null && state.token === requestToken) await transition(state);
    });
  }

  const storedSession = await loadStoredSession(stores);
  store.setState({ ...storedSession, foreignChangeCount: await assignDatabaseTo(storedSession.parent) });

  return {
    store,
    startSession: (session: { parent: Parent; token: string }) => runTransition(() => saveSession(session)),
    /** Erases the family's data, unless it has unsynced changes. */
    endSession: () => runTransition(() => saveSession(SIGNED_OUT)),
    discardForeignChanges: () => runTransition((state) => eraseAndSaveSession(state)),
    removeAccount: () => runTransition(() => eraseAndSaveSession(SIGNED_OUT, 'accountDeleted')),
    removeFamily: (reason: FamilyExitReason) =>
      runTransition(({ parent, token }) =>
        eraseAndSaveSession({ parent: parent && { ...parent, familyId: null, role: null }, token }, reason),
      ),
    /** Never takes the device out of its family: sync learns of that by a 403, and tells the parent why. */
    updateParent: (received: Parent) =>
      runTransition(async ({ parent, token, exitReason }) => {
        if (parent?.uid !== received.uid) return;
        const familyId = parent.familyId ?? received.familyId;
        await saveSession(
          { parent: { ...received, familyId }, token },
          familyId === null ? exitReason : null,
        );
      }),
    renewToken: (requestToken: string, token: string) =>
      runIfCurrent(requestToken, ({ parent }) => saveSession({ parent, token })),
    /** A 401 drops only the token: the data and the queue stay. Losing access to the family erases them. */
    handleRequestError: (requestToken: string | null, error: unknown) =>
      runIfCurrent(requestToken, async ({ parent }) => {
        if (error instanceof ApiError && error.status === 401) await saveSession({ parent, token: null });
        if (hasErrorCode(error, 'not_family_member'))
          await eraseAndSaveSession(SIGNED_OUT, 'familyAccessLost');
      }),
  };
}

export type Session = Awaited<ReturnType<typeof loadSession>>;
