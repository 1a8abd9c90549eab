import { setTimeout as delay } from 'node:timers/promises';
import type { FaultServer } from '../faults/faultServer';
import { getTimeoutSeconds } from '../faults/messages';

const POLL_INTERVAL_MS = 5;
/** Shorter than a long poll, so that a change that arrives only by its timeout fails the test. */
const TIMEOUT_MS = 12_000;

/** Polls on real timers, also while Jest's fake timers are installed. */
export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isSatisfied())) {
    if (timeout.aborted) throw new Error(`still false after ${TIMEOUT_MS} ms: ${String(isSatisfied)}`);
    await delay(POLL_INTERVAL_MS);
  }
}

export function waitForLongPoll({ exchanges }: FaultServer): Promise<void> {
  return waitUntil(() => exchanges.some(({ request, isOpen }) => isOpen && getTimeoutSeconds(request) > 0));
}
