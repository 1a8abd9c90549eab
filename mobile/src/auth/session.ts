import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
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

export type SignOutReason = 'familyAccessLost' | 'unsyncedChangesKept' | 'accountDeleted';

export interface SessionState extends StoredSession {
  /** Unsynced changes of a family other than the parent's. Until the parent discards them, nothing syncs. */
  foreignChangeCount: number;
  /** What the sign-in screen explains. It does not survive a restart. */
  signOutReason: SignOutReason | null;
}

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

  async function buildState(
    session: StoredSession,
    signOutReason: SignOutReason | null,
  ): Promise<SessionState> {
    const familyId = session.parent?.familyId ?? null;
    const foreignChangeCount = await database.write((executor) => assignDatabase(executor, familyId));
    return { parent: session.parent, token: session.token, foreignChangeCount, signOutReason };
  }

  const initialState = await buildState(await loadStoredSession(stores), null);
  const store = createStore(() => initialState);

  function saveSession(
    fields: Partial<StoredSession>,
    signOutReason: SignOutReason | null = null,
  ): Promise<void> {
    return runExclusive(async () => {
      const session = { ...store.getState(), ...fields };
      await saveStoredSession(stores, session);
      store.setState(await buildState(session, signOutReason));
    });
  }

  const eraseDatabase = () => database.write((executor) => resetDatabase(executor, null));
  const endSession = (reason: SignOutReason | null) => saveSession({ parent: null, token: null }, reason);

  /** Does nothing if the session has changed since a request was sent with `requestToken`. */
  async function replaceToken(requestToken: string | null, token: string | null): Promise<void> {
    if (store.getState().token === requestToken) await saveSession({ token });
  }

  return {
    store,
    startSession: (session: { parent: Parent; token: string }) => saveSession(session),
    updateParent: (parent: Parent) => saveSession({ parent }),
    endSession,
    eraseDatabase,
    replaceToken,
    discardForeignChanges: async (): Promise<void> => {
      await eraseDatabase();
      await saveSession({});
    },
    /** Drops the token after a 401. The parent, the data and the queue stay for the next sign-in. */
    handleRequestError: async (requestToken: string | null, error: unknown): Promise<void> => {
      if (error instanceof ApiError && error.status === 401) await replaceToken(requestToken, null);
    },
  };
}

export type Session = Awaited<ReturnType<typeof loadSession>>;
