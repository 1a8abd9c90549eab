import { listBadges, type Badge } from '../domain/badges';
import { getBalance, type Balance } from '../domain/balance';
import { getWeek, listDates, toEpochDay, type LocalDate } from '../domain/calendar';
import { listRewardItems, type RewardItem } from '../domain/rewardItems';
import { RuleError } from '../domain/RuleError';
import { getStreak } from '../domain/streak';
import { listTaskItems, type TaskItem } from '../domain/taskItems';
import type { ChildDay } from '../domain/visibility';
import { sumActivityTotals, sumBalanceTotals } from './dailyTotals';
import type { Executor } from './openDatabase';
import { childRepository, rewardRepository, taskRepository } from './records';
import { listRewardUsages, listTaskUsages } from './usages';

// Commands check, and screens show, the results of the same functions, so the two cannot disagree.

export interface Achievements {
  streakDayCount: number;
  /** Monday to Sunday of the current week. */
  week: { date: LocalDate; hasCompletion: boolean }[];
  badges: Badge[];
}

async function readChildDay(executor: Executor, childId: string, date: LocalDate): Promise<ChildDay> {
  const children = await childRepository.list(executor);
  const child = children.find(({ id }) => id === childId);
  if (!child) throw new RuleError('not_found', 'This profile has been removed.');
  return { child, children, date };
}

export async function readBalance(executor: Executor, childId: string): Promise<Balance> {
  return getBalance(await sumBalanceTotals(executor, childId));
}

export async function readTaskItems(
  executor: Executor,
  childId: string,
  date: LocalDate,
): Promise<TaskItem[]> {
  const day = await readChildDay(executor, childId, date);
  const tasks = await taskRepository.list(executor);
  return listTaskItems(tasks, day, await listTaskUsages(executor, tasks, date));
}

export async function readRewardItems(
  executor: Executor,
  childId: string,
  date: LocalDate,
): Promise<RewardItem[]> {
  const { child } = await readChildDay(executor, childId, date);
  const { spendable } = await readBalance(executor, childId);
  const rewards = await rewardRepository.list(executor);
  const usages = await listRewardUsages(executor, rewards, date);
  return listRewardItems(rewards, { child, date, spendable, usages });
}

export async function readAchievements(
  executor: Executor,
  childId: string,
  today: LocalDate,
): Promise<Achievements> {
  const day = await readChildDay(executor, childId, today);
  const { completionEpochDays, ...totals } = await sumActivityTotals(executor, childId);
  const streak = getStreak(completionEpochDays, await taskRepository.list(executor), day);
  const metrics = { ...totals, longestStreak: streak.longestDayCount };

  return {
    streakDayCount: streak.currentDayCount,
    week: listDates(getWeek(today)).map((date) => ({
      date,
      hasCompletion: completionEpochDays.includes(toEpochDay(date)),
    })),
    badges: listBadges(metrics, day.child.earnedBadgeIds),
  };
}
