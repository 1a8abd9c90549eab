/** In Unicode code points, after trimming. */
export const MAX_TEXT_LENGTH = {
  familyName: 40,
  currencyName: 12,
  displayName: 30,
  childName: 30,
  title: 40,
  reason: 80,
  rejectionNote: 200,
};

export const INTEGER_RANGE = {
  taskValue: { min: 1, max: 1000 },
  age: { min: 0, max: 99 },
  rewardCost: { min: 1, max: 10_000 },
  weeklyStock: { min: 1, max: 1000 },
  deduction: { min: 1, max: 1000 },
  bonus: { min: 1, max: 1000 },
  correctedBalance: { min: 0, max: 100_000 },
};

/** Archived children and inactive tasks and rewards do not count. */
export const MAX_RECORD_COUNT = { children: 20, tasks: 200, rewards: 200, houseRules: 100 };

/** How many days before today a parent can complete a task for. */
export const MAX_BACKDATE_DAYS = 7;

/** The largest amount, in either direction, that the server accepts in one correction of a balance. */
export const MAX_ADJUSTMENT = 100_000;

/** The server refuses a child with more pauses than this. */
export const MAX_PAUSE_COUNT = 500;
