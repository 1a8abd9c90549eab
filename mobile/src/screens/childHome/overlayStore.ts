import { createStore } from 'zustand';
import type { Reward, Transaction } from '../../domain/entities';

/** The short animation over a tile. `x` and `y` are its centre, in window coordinates. */
export interface Burst {
  transaction: Transaction;
  x: number;
  y: number;
}

type ChildSheet =
  | { type: 'savingsGoal' }
  | { type: 'redeem'; reward: Reward; onRedeemed?: (transaction: Transaction) => void };

interface OverlayState {
  bursts: Burst[];
  sheet: ChildSheet | null;
  /** The child's latest completion on this visit, unless it was undone or has been celebrated. */
  lastCompletion: Transaction | null;
  addBurst: (burst: Burst) => void;
  removeBurst: (burst: Burst) => void;
  setSheet: (sheet: ChildSheet | null) => void;
  setLastCompletion: (transaction: Transaction | null) => void;
}

/** What is shown above the child's screens. Tiles write to it without subscribing, so it re-renders none of them. */
export function createOverlayStore() {
  return createStore<OverlayState>((set) => ({
    bursts: [],
    sheet: null,
    lastCompletion: null,
    addBurst: (burst) => set(({ bursts }) => ({ bursts: [...bursts, burst] })),
    removeBurst: (burst) => set(({ bursts }) => ({ bursts: bursts.filter((other) => other !== burst) })),
    setSheet: (sheet) => set({ sheet }),
    setLastCompletion: (lastCompletion) => set({ lastCompletion }),
  }));
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;
