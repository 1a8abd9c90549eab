import type { components } from '../api/schema';

type Schemas = components['schemas'];

export type Parent = Schemas['Parent'];
export type Family = Required<Schemas['Family']>;
export type Member = Omit<Schemas['Member'], 'familyId'>;
/** Without the server's totals: a device sums its own ledger. */
export type Child = Omit<Schemas['Child'], 'familyId' | 'balance' | 'lifetimeEarned'>;
export type Task = Omit<Schemas['Task'], 'familyId'>;
export type Reward = Omit<Schemas['Reward'], 'familyId'>;
export type HouseRule = Omit<Schemas['HouseRule'], 'familyId'>;
export type Transaction = Omit<Schemas['Transaction'], 'familyId'>;
export type Pause = Schemas['Pause'];

export type Change = Schemas['Change'];
export type ErrorCode = Schemas['ErrorCode'];

export type Actor = Schemas['Actor'];
export type AvatarId = Schemas['AvatarId'];
export type DecisionAction = Schemas['DecisionAction'];
export type DisplayMode = Schemas['DisplayMode'];
export type Frequency = Schemas['Frequency'];
export type HueName = Schemas['HueName'];
export type StatusReason = Schemas['StatusReason'];
export type ThemeName = Schemas['ThemeName'];
export type TransactionKind = Schemas['TransactionKind'];
export type AssignmentMode = Task['assignmentMode'];
export type TimeOfDay = Task['timeOfDay'];
