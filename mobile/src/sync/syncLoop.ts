import { getTableName } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
import type { PullOptions } from '../api/syncTransport';
import type { PullResponse } from '../api/types';
import type { Database } from '../database/openDatabase';
import { queuedChanges } from '../database/schema';
import { createMutex } from '../utils/createMutex';
import { getRetryDelay, waitForDelay } from './backoff';
import { FamilyMismatchError, type SyncContext } from './context';
import { pullPage } from './pullPage';
import { pushChanges } from './pushChanges';

const LONG_POLL_SECONDS = 15;

interface SyncLoopState {
  /** `offline` covers both no network and an unreachable server. `failed` is an error on the device. */
  connection: 'connecting' | 'online' | 'offline' | 'failed';
  /** The transactions of a pull that started with no cursor. */
  download: { receivedCount: number; totalCount: number } | null;
}

interface SyncLoopOptions {
  database: Database;
  /** Null while there is nothing to sync, such as when no parent is signed in. */
  getContext: () => SyncContext | null;
}

const INITIAL_STATE: SyncLoopState = { connection: 'connecting', download: null };

function getDownload(download: SyncLoopState['download'], page: PullResponse): SyncLoopState['download'] {
  if (!page.hasMore) return null;
  const pageCount = page.records.transactions.length;
  if (page.remainingCount !== null) {
    return { receivedCount: pageCount, totalCount: pageCount + page.remainingCount };
  }
  return download && { ...download, receivedCount: download.receivedCount + pageCount };
}

/** Pushes until the queue is empty, then pulls, with one request in flight at a time. */
export function createSyncLoop({ database, getContext }: SyncLoopOptions) {
  const store = createStore(() => INITIAL_STATE);
  const runExclusive = createMutex();
  let shouldRun = false;
  let isRunning = false;
  let pollController = new AbortController();
  let delayController = new AbortController();
  let failureCount = 0;

  function reportFailure(error: unknown): void {
    // The session ended or changed family during the cycle, which says nothing about the connection.
    if (error instanceof FamilyMismatchError || !getContext()) return;
    if (!(error instanceof ApiError)) console.error('sync cycle failed on the device', error);
    store.setState({ connection: error instanceof ApiError ? 'offline' : 'failed' });
  }

  /** Returns whether the loop can go on without a delay. */
  async function runCycle(pullOptions: PullOptions): Promise<boolean> {
    const context = getContext();
    if (!context) return false;
    try {
      await pushChanges(context);
      const page = await pullPage(context, pullOptions);
      store.setState(({ download }) => ({ connection: 'online', download: getDownload(download, page) }));
      return true;
    } catch (error) {
      if (error instanceof ApiError && error.isCancellation) return true;
      reportFailure(error);
      return false;
    }
  }

  function runPollingCycle(): Promise<boolean> {
    // Until a request has succeeded, a pull must answer at once, or the offline state would linger.
    const isOnline = store.getState().connection === 'online';
    return runCycle({ timeoutSeconds: isOnline ? LONG_POLL_SECONDS : 0, signal: pollController.signal });
  }

  async function runLoop(): Promise<void> {
    isRunning = true;
    while (shouldRun) {
      pollController = new AbortController();
      delayController = new AbortController();
      failureCount = (await runExclusive(runPollingCycle)) ? 0 : failureCount + 1;
      if (failureCount > 0) {
        await waitForDelay(getRetryDelay(failureCount, Math.random()), delayController.signal);
      }
    }
    isRunning = false;
  }

  /** Ends the long poll or the backoff delay, so that the next cycle starts now. */
  function interruptWait(): void {
    failureCount = 0;
    pollController.abort();
    delayController.abort();
  }

  /** Runs `operation` as soon as no sync request is in flight, and starts none until it ends. */
  function runBetweenCycles<Result>(operation: () => Promise<Result>): Promise<Result> {
    interruptWait();
    return runExclusive(operation);
  }

  /** Pushes every queued change. Unlike `syncOnce`, it rejects if a request fails. */
  function flushQueue(): Promise<void> {
    return runBetweenCycles(async () => {
      const context = getContext();
      if (context) await pushChanges(context);
    });
  }

  database.subscribe((changedTableNames) => {
    if (changedTableNames.has(getTableName(queuedChanges))) pollController.abort();
  });

  return {
    store,
    /** A loop that was stopped but has not finished its cycle continues, so two never run together. */
    start(): void {
      shouldRun = true;
      if (!isRunning) void runLoop();
    },
    stop(): void {
      shouldRun = false;
      interruptWait();
    },
    resetState: () => store.setState(INITIAL_STATE),
    runBetweenCycles,
    flushQueue,
    /** Runs one cycle, whether or not the loop is started, and returns whether it succeeded. */
    syncOnce: () => runBetweenCycles(() => runCycle({ timeoutSeconds: 0 })),
    handleNetworkChange(isConnected: boolean): void {
      if (!isConnected) store.setState({ connection: 'offline' });
      interruptWait();
    },
  };
}

export type SyncLoop = ReturnType<typeof createSyncLoop>;
