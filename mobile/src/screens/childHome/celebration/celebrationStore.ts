import { createStore } from 'zustand';
import type { Transaction } from '../../../domain/entities';

/** The short animation over a tile. `x` and `y` are its centre, in window coordinates. */
export interface Burst {
  transaction: Transaction;
  x: number;
  y: number;
}

interface CelebrationState {
  bursts: Burst[];
  /** The child's latest completion on this visit, unless it was undone or has been celebrated. */
  lastCompletion: Transaction | null;
  addBurst: (burst: Burst) => void;
  removeBurst: (burst: Burst) => void;
  setLastCompletion: (transaction: Transaction | null) => void;
}

/** Tiles write to this store without subscribing to it, so a burst re-renders none of them. */
export function createCelebrationStore() {
  return createStore<CelebrationState>((set) => ({
    bursts: [],
    lastCompletion: null,
    addBurst: (burst) => set(({ bursts }) => ({ bursts: [...bursts, burst] })),
    removeBurst: (burst) => set(({ bursts }) => ({ bursts: bursts.filter((other) => other !== burst) })),
    setLastCompletion: (lastCompletion) => set({ lastCompletion }),
  }));
}

export type CelebrationStore = ReturnType<typeof createCelebrationStore>;
