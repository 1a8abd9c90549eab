interface LedgerSums {
  /** The sum of approved amounts. Negative only while a conflict between devices is still syncing. */
  approvedSum: number;
  /** The cost of the redemptions that wait for approval. */
  reservedSum: number;
  earnedSum: number;
}

export interface Balance {
  current: number;
  /** What is left once every pending redemption is paid for. */
  spendable: number;
  lifetimeEarned: number;
}

export function getBalance({ approvedSum, reservedSum, earnedSum }: LedgerSums): Balance {
  return {
    current: Math.max(0, approvedSum),
    spendable: Math.max(0, approvedSum - reservedSum),
    lifetimeEarned: earnedSum,
  };
}
