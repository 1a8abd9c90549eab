import { useState } from 'react';
import { useStore } from 'zustand';
import { formatTimestamp, type LocalDate } from '../../../domain/calendar';
import type { Reward, Transaction } from '../../../domain/entities';
import { isDayFinished } from '../../../domain/taskItems';
import { useAchievements, useBalance, useRecordCelebration } from '../../../queries/children';
import { useToday } from '../../../queries/time';
import { useUncelebratedEarnings } from '../../../queries/transactions';
import { useServices } from '../../../services/ServicesContext';
import { useChildHome } from '../ChildHomeProvider';
import { useSavingsGoal } from '../goal/useSavingsGoal';
import { useTodayTasks } from '../tasks/useTodayTasks';
import { sumAmounts, type Celebration } from './celebrationMessage';

/** Whether `condition` is true now, and was false for the same `key` earlier on this visit. */
function useHasBecomeTrue(key: string | undefined, condition: boolean | undefined): boolean {
  const [keyWhenFalse, setKeyWhenFalse] = useState<string>();
  if (condition === false && keyWhenFalse !== key) setKeyWhenFalse(key);
  return condition === true && keyWhenFalse === key;
}

/** The goal, if the child reached it on this visit or through `earnings`. */
function useReachedGoal(earnings: Transaction[]): Reward | undefined {
  const { goal, savedAmount = 0 } = useSavingsGoal() ?? {};
  // Includes reserved credits, so that a withdrawn or rejected request is not celebrated.
  const balance = useBalance(useChildHome().child.id).data?.current ?? 0;
  const wasReachedOnVisit = useHasBecomeTrue(goal?.id, goal && balance >= goal.cost);
  if (!goal || savedAmount < goal.cost) return undefined;

  const wasReachedByEarnings = savedAmount - sumAmounts(earnings) < goal.cost;
  return wasReachedOnVisit || wasReachedByEarnings ? goal : undefined;
}

/**
 * Derives the celebration from the ledger instead of queueing events, so that simultaneous
 * achievements form one celebration, and an undo cancels the one that it had caused.
 */
export function useCelebration() {
  const { child, overlayStore } = useChildHome();
  const { clock } = useServices();
  const today = useToday();
  const recordCelebration = useRecordCelebration();
  const lastCompletion = useStore(overlayStore, (state) => state.lastCompletion);
  const [openedAt] = useState(() => formatTimestamp(clock.now()));
  // Dates, and the ids of badges, transactions and rewards. They hide the celebration before its write ends.
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const isUndismissed = ({ id }: { id: string }) => !dismissedKeys.includes(id);

  const { query, progress } = useTodayTasks();
  const hasFinishedDay = useHasBecomeTrue(today, query.data && isDayFinished(progress));
  const earnings = (useUncelebratedEarnings(child).data ?? []).filter(isUndismissed);
  const goal = useReachedGoal(earnings);
  const allBadges = useAchievements(child.id).data?.badges ?? [];

  const celebration: Celebration = {
    isDayFinished: hasFinishedDay && !dismissedKeys.includes(today),
    reachedGoal: goal && isUndismissed(goal) ? goal : undefined,
    badges: allBadges.filter((badge) => badge.isEarned && !badge.isCelebrated && isUndismissed(badge)),
    earnings,
    wasAway: earnings.some(({ decidedAt }) => decidedAt !== null && decidedAt < openedAt),
    lastCompletion,
  };
  const keys = listCelebrationKeys(celebration, today);

  function dismissCelebration() {
    setDismissedKeys([...dismissedKeys, ...keys]);
    overlayStore.getState().setLastCompletion(null);
    recordCelebration.mutate({
      childId: child.id,
      badgeIds: celebration.badges.map(({ id }) => id),
      lastCelebratedAt: earnings.at(-1)?.decidedAt ?? undefined,
    });
  }

  return { celebration: keys.length > 0 ? celebration : undefined, dismissCelebration };
}

function listCelebrationKeys(celebration: Celebration, today: LocalDate): string[] {
  const { reachedGoal, badges, earnings } = celebration;
  const keys = [...badges, ...earnings].map(({ id }) => id);
  if (reachedGoal) keys.push(reachedGoal.id);
  if (celebration.isDayFinished) keys.push(today);
  return keys;
}
