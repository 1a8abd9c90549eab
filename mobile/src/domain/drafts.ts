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

/** Fields that are valid only together, so that two edits must never each supply a part. */
const FIELD_GROUPS = [
  ['minAge', 'maxAge'],
  ['pinHash', 'pinSalt'],
  ['parentPinHash', 'parentPinSalt'],
  ['currencyName', 'currencySingular'],
];

export function expandFieldGroups(fields: string[]): string[] {
  return [
    ...new Set(fields.flatMap((field) => FIELD_GROUPS.find((group) => group.includes(field)) ?? field)),
  ];
}

/** The fields of `edited` whose values differ from those of `original`, with the rest of their groups. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  const entries = Object.entries(edited).filter(([, value]) => value !== undefined);
  const changedEntries = entries.filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(original[field as keyof Fields]),
  );
  const changedFields = expandFieldGroups(changedEntries.map(([field]) => field));
  return Object.fromEntries(entries.filter(([field]) => changedFields.includes(field))) as Partial<Fields>;
}
