import type { Badge, BadgeId } from '../../../domain/badges';
import { formatCredits, type Currency } from '../../../domain/currency';
import { formatCount } from '../../../domain/text';

export const BADGE_NAMES: Record<BadgeId, string> = {
  'first-task': 'First step',
  'tasks-25': 'Busy bee',
  'tasks-100': 'High flyer',
  'tasks-500': 'Legend',
  'streak-3': 'Bright spark',
  'streak-7': 'On fire',
  'streak-30': 'Summit',
  'five-in-a-day': 'High five',
  'earned-250': 'Collector',
  'earned-2500': 'Diamond',
  'first-reward': 'Treat time',
  'first-bonus': 'Superstar',
};

/** What earns the badge. */
export function describeBadge({ metric, target }: Badge, currency: Currency): string {
  switch (metric) {
    case 'completionCount':
      return `Do ${formatCount(target, 'task')}`;
    case 'longestStreak':
      return `${formatCount(target, 'day')} in a row`;
    case 'mostCompletionsInADay':
      return `${formatCount(target, 'task')} in a day`;
    case 'lifetimeEarned':
      return `Earn ${formatCredits(target, currency)}`;
    case 'redemptionCount':
      return `Get ${formatCount(target, 'reward')}`;
    case 'bonusCount':
      return `Earn ${formatCount(target, 'bonus', 'bonuses')}`;
  }
}
