import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Change, Child, ErrorCode, Family, Member, Pause, Task, Transaction } from '../domain/entities';

const defineBoolean = (name: string) => integer(name, { mode: 'boolean' }).notNull();
const defineJson = (name: string) => text(name, { mode: 'json' }).notNull();

const syncedColumns = {
  id: text('id').primaryKey(),
  /** False while a change to the row is queued. */
  synced: defineBoolean('synced'),
};

const listColumns = {
  ...syncedColumns,
  sortIndex: integer('sort_index').notNull(),
  deleted: defineBoolean('deleted'),
  updatedAt: text('updated_at').notNull(),
};

/** At most one row: a device holds the data of one family. */
export const families = sqliteTable('families', {
  ...syncedColumns,
  name: text('name').notNull(),
  currencyName: text('currency_name').notNull(),
  currencySingular: text('currency_singular'),
  theme: text('theme').$type<Family['theme']>().notNull(),
  timeZone: text('time_zone').notNull(),
  inviteCode: text('invite_code').notNull(),
  parentPinHash: text('parent_pin_hash').notNull(),
  parentPinSalt: text('parent_pin_salt').notNull(),
  kioskEnabled: defineBoolean('kiosk_enabled'),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const members = sqliteTable('members', {
  uid: text('uid').primaryKey(),
  email: text('email').notNull(),
  displayName: text('display_name').notNull(),
  role: text('role').$type<Member['role']>().notNull(),
  joinedAt: text('joined_at').notNull(),
});

export const children = sqliteTable('children', {
  ...listColumns,
  name: text('name').notNull(),
  birthYear: integer('birth_year').notNull(),
  avatarId: text('avatar_id').$type<Child['avatarId']>().notNull(),
  color: text('color').$type<Child['color']>().notNull(),
  pinHash: text('pin_hash').notNull(),
  pinSalt: text('pin_salt').notNull(),
  archived: defineBoolean('archived'),
  displayMode: text('display_mode').$type<Child['displayMode']>(),
  goalRewardId: text('goal_reward_id'),
  earnedBadgeIds: defineJson('earned_badge_ids').$type<string[]>(),
  lastCelebratedAt: text('last_celebrated_at'),
  pauses: defineJson('pauses').$type<Pause[]>(),
});

const catalogColumns = {
  ...listColumns,
  title: text('title').notNull(),
  icon: text('icon').notNull(),
  childIds: defineJson('child_ids').$type<string[]>(),
  needsApproval: defineBoolean('needs_approval'),
  active: defineBoolean('active'),
  templateId: text('template_id'),
};

export const tasks = sqliteTable('tasks', {
  ...catalogColumns,
  value: integer('value').notNull(),
  frequency: text('frequency').$type<Task['frequency']>().notNull(),
  minAge: integer('min_age'),
  maxAge: integer('max_age'),
  weekdays: defineJson('weekdays').$type<number[]>(),
  alternateWeekStart: text('alternate_week_start'),
  isOneTime: defineBoolean('is_one_time'),
  timeOfDay: text('time_of_day').$type<Task['timeOfDay']>().notNull(),
  assignmentMode: text('assignment_mode').$type<Task['assignmentMode']>().notNull(),
  createdDate: text('created_date'),
});

export const rewards = sqliteTable('rewards', {
  ...catalogColumns,
  cost: integer('cost').notNull(),
  weeklyStock: integer('weekly_stock'),
  stockPerChild: defineBoolean('stock_per_child'),
});

export const houseRules = sqliteTable('house_rules', {
  ...listColumns,
  title: text('title').notNull(),
  icon: text('icon').notNull(),
  amount: integer('amount').notNull(),
});

/** SQLite uses a partial index only for a query that repeats its condition with the same literals. */
export const IS_PENDING = sql`status = 'pending'`;
export const IS_UNFULFILLED = sql`kind = 'redeem' and status = 'approved' and fulfilled_at is null`;

export const transactions = sqliteTable(
  'transactions',
  {
    ...syncedColumns,
    childId: text('child_id').notNull(),
    kind: text('kind').$type<Transaction['kind']>().notNull(),
    refId: text('ref_id'),
    title: text('title').notNull(),
    amount: integer('amount').notNull(),
    status: text('status').$type<Transaction['status']>().notNull(),
    statusReason: text('status_reason').$type<Transaction['statusReason']>(),
    actor: text('actor').$type<Transaction['actor']>().notNull(),
    parentUid: text('parent_uid'),
    createdAt: text('created_at').notNull(),
    localDate: text('local_date').notNull(),
    decidedAt: text('decided_at'),
    fulfilledAt: text('fulfilled_at'),
    rejectionNote: text('rejection_note'),
    limitKey: text('limit_key'),
    limitCount: integer('limit_count'),
    deviceId: text('device_id').notNull(),
  },
  (table) => [
    index('transactions_by_child').on(table.childId, table.localDate, table.createdAt),
    index('transactions_by_reference').on(table.refId, table.localDate),
    index('transactions_pending').on(table.childId).where(IS_PENDING),
    index('transactions_unfulfilled').on(table.createdAt).where(IS_UNFULFILLED),
  ],
);

/**
 * The ledger summed per child and day, so that balances, streaks and charts cost little after years of use.
 * `transactionRepository` recomputes a day whenever it writes one of its transactions.
 * Every column but `pendingCompletionCount` covers approved transactions only.
 */
export const dailyTotals = sqliteTable(
  'daily_totals',
  {
    childId: text('child_id').notNull(),
    localDate: text('local_date').notNull(),
    completionCount: integer('completion_count').notNull(),
    pendingCompletionCount: integer('pending_completion_count').notNull(),
    bonusCount: integer('bonus_count').notNull(),
    redemptionCount: integer('redemption_count').notNull(),
    earned: integer('earned').notNull(),
    spent: integer('spent').notNull(),
    deducted: integer('deducted').notNull(),
    netAmount: integer('net_amount').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.childId, table.localDate] }),
    // Covers the sums of a balance, so that they read no table rows.
    index('daily_totals_balance').on(table.childId, table.netAmount, table.earned),
  ],
);

export const queuedChanges = sqliteTable('queued_changes', {
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  changeId: text('change_id').notNull().unique(),
  recordId: text('record_id').notNull(),
  change: defineJson('change').$type<Change>(),
});

export const failedChanges = sqliteTable('failed_changes', {
  changeId: text('change_id').primaryKey(),
  change: defineJson('change').$type<Change>(),
  code: text('code').$type<ErrorCode>().notNull(),
  failedAt: text('failed_at').notNull(),
});

/** At most one row. It names the family that every other row belongs to. */
export const syncStates = sqliteTable('sync_states', {
  familyId: text('family_id').primaryKey(),
  cursor: text('cursor'),
  /** Null until the first sync has pulled its last page. */
  lastSyncedAt: text('last_synced_at'),
});
