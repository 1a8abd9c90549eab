import type { Services } from '../services/types';
import { createMutex } from '../utils/createMutex';
import { createPersistedStore } from '../utils/createPersistedStore';
import { matchesPinHash, type PinHash } from './pinHash';

export const PARENT_PROFILE_ID = 'parent';
export const LOCKOUT_SECONDS = 60;
const MAX_FAILURE_COUNT = 5;

/** A child, or the parents together. Each profile has its own lockout. */
export interface PinProfile extends PinHash {
  id: string;
}

interface PinFailures {
  count: number;
  lastFailureTime: number;
}

type FailuresByProfileId = Partial<Record<string, PinFailures>>;

/** Checks PINs and counts consecutive failures. The counts survive a restart. */
export async function loadPinLockout(services: Pick<Services, 'settingsStore' | 'clock' | 'crypto'>) {
  const { settingsStore, clock, crypto } = services;
  const store = await createPersistedStore<FailuresByProfileId>(settingsStore, 'pinFailures', {});
  const runExclusive = createMutex();

  function saveFailures(profileId: string, failures: PinFailures | undefined): Promise<void> {
    return store.saveState({ ...store.getState(), [profileId]: failures });
  }

  /** Returns 0 when the profile is not locked. */
  function getRemainingSeconds(profileId: string): number {
    const failures = store.getState()[profileId];
    if (failures?.count !== MAX_FAILURE_COUNT) return 0;

    const elapsedSeconds = Math.trunc((clock.now() - failures.lastFailureTime) / 1000);
    // Negative after the clock was set backwards. Waiting for it to catch up could take hours.
    return elapsedSeconds < 0 ? 0 : Math.max(0, LOCKOUT_SECONDS - elapsedSeconds);
  }

  async function checkPin(profile: PinProfile, pin: string): Promise<boolean> {
    if (getRemainingSeconds(profile.id) > 0) return false;

    const isCorrect = await matchesPinHash(crypto, pin, profile);
    // The count restarts after a lockout.
    const count = ((store.getState()[profile.id]?.count ?? 0) % MAX_FAILURE_COUNT) + 1;
    await saveFailures(profile.id, isCorrect ? undefined : { count, lastFailureTime: clock.now() });
    return isCorrect;
  }

  return {
    getRemainingSeconds,
    /** Resolves to false for any PIN while the profile is locked. */
    checkPin: (profile: PinProfile, pin: string) => runExclusive(() => checkPin(profile, pin)),
    clearFailures: (profileId: string) => runExclusive(() => saveFailures(profileId, undefined)),
  };
}
