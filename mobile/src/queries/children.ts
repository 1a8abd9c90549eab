import { useMemo } from 'react';
import {
  createChild,
  pauseChildren,
  recordCelebration,
  removeChild,
  restoreChild,
  resumeChildren,
  setSavingsGoal,
  updateChild,
} from '../commands/children';
import { applyQuickStart } from '../commands/quickStart';
import { readAchievements, readBalance } from '../database/childState';
import { readChildSummaries } from '../database/childSummaries';
import { children, tasks, transactions } from '../database/schema';
import type { Child } from '../domain/entities';
import { createCommandHook } from './createCommandHook';
import { useFamilyRecords } from './FamilyProvider';
import { useToday } from './time';
import { useDatabaseQuery, type SubscriptionOptions } from './useDatabaseQuery';

export type { Achievements } from '../database/childState';
export type { ChildSummary } from '../database/childSummaries';

/** Archived children included. */
export function useAllChildren(): Child[] {
  return useFamilyRecords().children;
}

export function useActiveChildren(): Child[] {
  const allChildren = useAllChildren();
  return useMemo(() => allChildren.filter((child) => !child.archived), [allChildren]);
}

/** Undefined once the child is deleted, which another device can do at any time. */
export function useChild(childId: string | undefined): Child | undefined {
  return useAllChildren().find((child) => child.id === childId);
}

export function useChildSummaries(options?: SubscriptionOptions) {
  const today = useToday();
  return useDatabaseQuery({
    ...options,
    key: ['childSummaries', today],
    tables: [children, tasks, transactions],
    read: (executor) => readChildSummaries(executor, today),
  });
}

export function useBalance(childId: string) {
  return useDatabaseQuery({
    key: ['balance', childId],
    tables: [transactions],
    read: (executor) => readBalance(executor, childId),
  });
}

export function useAchievements(childId: string) {
  const today = useToday();
  return useDatabaseQuery({
    key: ['achievements', childId, today],
    tables: [children, tasks, transactions],
    read: (executor) => readAchievements(executor, childId, today),
  });
}

export const useCreateChild = createCommandHook(createChild);
export const useUpdateChild = createCommandHook(updateChild);
export const useRemoveChild = createCommandHook(removeChild);
export const useRestoreChild = createCommandHook(restoreChild);
export const useApplyQuickStart = createCommandHook(applyQuickStart);
export const usePauseChildren = createCommandHook(pauseChildren);
export const useResumeChildren = createCommandHook(resumeChildren);
export const useSetSavingsGoal = createCommandHook(setSavingsGoal);
export const useRecordCelebration = createCommandHook(recordCelebration);
