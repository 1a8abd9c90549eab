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
  const startTimesByProfileId = new Map<string, number>();

  async function saveFailures(profileId: string, failures: PinFailures | undefined): Promise<void> {
    await store.saveState({ ...store.getState(), [profileId]: failures });
    startTimesByProfileId.delete(profileId);
  }

  /** Returns 0 when the profile is not locked. */
  function getRemainingSeconds(profileId: string): number {
    const failures = store.getState()[profileId];
    if (failures?.count !== MAX_FAILURE_COUNT) return 0;

    const now = clock.now();
    // A clock that was set to before the lockout restarts it, instead of ending it or extending it by hours.
    const startTime = Math.min(startTimesByProfileId.get(profileId) ?? failures.lastFailureTime, now);
    startTimesByProfileId.set(profileId, startTime);
    return Math.max(0, LOCKOUT_SECONDS - Math.floor((now - startTime) / 1000));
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
