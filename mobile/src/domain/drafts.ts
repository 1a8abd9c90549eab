import { ALL_WEEKDAYS } from './calendar';
import type { Child, Family, HouseRule, Reward, Task } from './entities';

/** A draft holds the fields of a record that a parent edits. */
type ManagedField = 'id' | 'sortIndex' | 'deleted' | 'updatedAt';

export type FamilyDraft = Omit<Family, ManagedField | 'inviteCode' | 'createdAt'>;
export type TaskDraft = Omit<Task, ManagedField | 'active' | 'createdDate'>;
export type RewardDraft = Omit<Reward, ManagedField | 'active'>;
export type HouseRuleDraft = Omit<HouseRule, ManagedField>;
export type ChildDraft = Pick<
  Child,
  'name' | 'birthYear' | 'avatarId' | 'color' | 'pinHash' | 'pinSalt' | 'displayMode'
>;

export const TASK_DEFAULTS: Omit<TaskDraft, 'title' | 'icon' | 'childIds'> = {
  value: 5,
  frequency: 'daily',
  needsApproval: false,
  minAge: null,
  maxAge: null,
  templateId: null,
  weekdays: ALL_WEEKDAYS,
  alternateWeekStart: null,
  isOneTime: false,
  timeOfDay: 'any',
  assignmentMode: 'perChild',
};

export const REWARD_DEFAULTS: Omit<RewardDraft, 'title' | 'icon'> = {
  cost: 20,
  weeklyStock: null,
  stockPerChild: false,
  childIds: [],
  needsApproval: false,
  templateId: null,
};

/** The fields of `edited` whose values differ from those of `original`. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(original[field as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
