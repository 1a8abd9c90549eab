import { createHash, randomUUID } from 'node:crypto';
import { REWARD_DEFAULTS, TASK_DEFAULTS } from '../domain/drafts';
import type { Child, Family, HouseRule, Member, Parent, Reward, Task, Transaction } from '../domain/entities';
import { getRewardLimit, getTaskLimit } from '../domain/usageLimits';

/** A Wednesday. */
export const TODAY = '2027-01-06';
export const NOW = `${TODAY}T09:00:00.000Z`;

export const PARENT_PIN = '2468';
export const CHILD_PIN = '1234';

const CREATED_AT = '2026-01-01T00:00:00.000Z';
const PIN_SALT = 'test-salt';

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

function buildListFields() {
  return { id: randomUUID(), sortIndex: 0, deleted: false, updatedAt: CREATED_AT };
}

export function buildFamily(fields: Partial<Family> = {}): Family {
  return {
    id: randomUUID(),
    name: 'The Parkers',
    currencyName: 'stars',
    currencySingular: 'star',
    theme: 'berry',
    timeZone: 'UTC',
    inviteCode: 'ABCD2345',
    parentPinHash: hashText(PIN_SALT + PARENT_PIN),
    parentPinSalt: PIN_SALT,
    kioskEnabled: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildParent(fields: Partial<Parent> = {}): Parent {
  return {
    uid: randomUUID(),
    email: 'alex@example.com',
    displayName: 'Alex',
    familyId: null,
    role: 'owner',
    hasRecoveryCode: true,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    uid: randomUUID(),
    email: 'jo@example.com',
    displayName: 'Jo',
    role: 'coparent',
    joinedAt: NOW,
    ...fields,
  };
}

/** Aged 8 on `TODAY`. */
export function buildChild(fields: Partial<Child> = {}): Child {
  return {
    ...buildListFields(),
    name: 'Maya',
    birthYear: 2019,
    avatarId: 'cat',
    color: 'violet',
    pinHash: hashText(PIN_SALT + CHILD_PIN),
    pinSalt: PIN_SALT,
    archived: false,
    displayMode: null,
    goalRewardId: null,
    earnedBadgeIds: [],
    lastCelebratedAt: null,
    pauses: [],
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    ...buildListFields(),
    ...TASK_DEFAULTS,
    title: 'Reading time',
    icon: 'book-open-page-variant',
    childIds: [],
    active: true,
    createdDate: null,
    ...fields,
  };
}

export function buildReward(fields: Partial<Reward> = {}): Reward {
  return {
    ...buildListFields(),
    ...REWARD_DEFAULTS,
    title: 'Movie pick',
    icon: 'movie-open',
    active: true,
    ...fields,
  };
}

export function buildHouseRule(fields: Partial<HouseRule> = {}): HouseRule {
  return { ...buildListFields(), title: 'Shouting', icon: 'bullhorn', amount: 2, ...fields };
}

/** An approved bonus of 5, created at 08:00 UTC on its `localDate`, unless `fields` says otherwise. */
export function buildTransaction(child: Pick<Child, 'id'>, fields: Partial<Transaction> = {}): Transaction {
  const { localDate = TODAY, createdAt = `${localDate}T08:00:00.000Z`, status = 'approved' } = fields;
  return {
    id: randomUUID(),
    childId: child.id,
    kind: 'earn',
    refId: null,
    title: 'Helped Grandma',
    amount: 5,
    status,
    statusReason: null,
    actor: 'parent',
    parentUid: null,
    createdAt,
    localDate,
    decidedAt: status === 'pending' ? null : createdAt,
    fulfilledAt: null,
    rejectionNote: null,
    limitKey: null,
    limitCount: null,
    deviceId: 'test-device',
    ...fields,
  };
}

/** A correction that gives `child` a balance without counting as earned, so it triggers no celebration. */
export function buildOpeningBalance(child: Child, amount: number): Transaction {
  return buildTransaction(child, {
    kind: 'adjust',
    title: 'Opening balance',
    amount,
    localDate: '2026-01-01',
  });
}

export function buildCompletion(child: Child, task: Task, fields: Partial<Transaction> = {}): Transaction {
  const limit = getTaskLimit(task, child.id, fields.localDate ?? TODAY);
  const { id: refId, title, value: amount } = task;
  return buildTransaction(child, { actor: 'child', refId, title, amount, ...limit, ...fields });
}

export function buildRedemption(
  child: Child,
  reward: Reward,
  fields: Partial<Transaction> = {},
): Transaction {
  const limit = getRewardLimit(reward, child.id, fields.localDate ?? TODAY);
  const { id: refId, title, cost } = reward;
  return buildTransaction(child, {
    actor: 'child',
    kind: 'redeem',
    refId,
    title,
    amount: -cost,
    ...limit,
    ...fields,
  });
}
