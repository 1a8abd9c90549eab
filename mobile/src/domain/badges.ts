/** Figures from one child's ledger. The counts are of approved transactions. */
export interface BadgeMetrics {
  completionCount: number;
  mostCompletionsInADay: number;
  longestStreak: number;
  lifetimeEarned: number;
  redemptionCount: number;
  bonusCount: number;
}

/** The ids are stored in `Child.earnedBadgeIds`, so they never change. */
const BADGE_RULES = [
  { id: 'first-task', metric: 'completionCount', target: 1 },
  { id: 'tasks-25', metric: 'completionCount', target: 25 },
  { id: 'tasks-100', metric: 'completionCount', target: 100 },
  { id: 'tasks-500', metric: 'completionCount', target: 500 },
  { id: 'streak-3', metric: 'longestStreak', target: 3 },
  { id: 'streak-7', metric: 'longestStreak', target: 7 },
  { id: 'streak-30', metric: 'longestStreak', target: 30 },
  { id: 'five-in-a-day', metric: 'mostCompletionsInADay', target: 5 },
  { id: 'earned-250', metric: 'lifetimeEarned', target: 250 },
  { id: 'earned-2500', metric: 'lifetimeEarned', target: 2500 },
  { id: 'first-reward', metric: 'redemptionCount', target: 1 },
  { id: 'first-bonus', metric: 'bonusCount', target: 1 },
] as const satisfies { id: string; metric: keyof BadgeMetrics; target: number }[];

export type BadgeId = (typeof BADGE_RULES)[number]['id'];

export interface Badge {
  id: BadgeId;
  metric: keyof BadgeMetrics;
  target: number;
  /** From 0 to `target`. */
  progress: number;
  isEarned: boolean;
  isCelebrated: boolean;
}

/** A celebrated badge stays earned, even if an undo later lowers its metric. */
export function listBadges(metrics: BadgeMetrics, celebratedIds: string[]): Badge[] {
  return BADGE_RULES.map((rule) => {
    const isCelebrated = celebratedIds.includes(rule.id);
    const isEarned = isCelebrated || metrics[rule.metric] >= rule.target;
    return { ...rule, progress: isEarned ? rule.target : metrics[rule.metric], isEarned, isCelebrated };
  });
}
