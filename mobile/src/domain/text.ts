import { formatNumber } from './currency';

/** "1 task" or "3 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Maya", "Maya and Leo" or "Maya, Leo and Sam". */
export function formatList(items: string[]): string {
  if (items.length <= 2) return items.join(' and ');
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].join(' and ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "5 tasks and 1 reward", without the kind that has none. */
export function formatTaskAndRewardCounts(taskCount: number, rewardCount: number): string {
  return formatList([
    ...(taskCount > 0 ? [formatCount(taskCount, 'task')] : []),
    ...(rewardCount > 0 ? [formatCount(rewardCount, 'reward')] : []),
  ]);
}
