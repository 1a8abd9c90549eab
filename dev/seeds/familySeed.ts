import type {
  Child,
  Family,
  HouseRule,
  Member,
  Reward,
  Task,
  Transaction,
} from '@tallyberry/mobile/src/domain/entities';
import { buildFamily, buildMember } from '@tallyberry/mobile/src/testing/builders';
import { COPARENT_EMAIL, OWNER_EMAIL } from './logins';

export interface FamilySeed {
  family: Family;
  /** The owner comes first. */
  members: [Member, ...Member[]];
  children: Child[];
  tasks: Task[];
  rewards: Reward[];
  houseRules: HouseRule[];
  /** The server applies them in this order, so credits must precede what spends them. */
  transactions: Transaction[];
}

export function buildOwner(fields: Partial<Member> = {}): Member {
  return buildMember({ email: OWNER_EMAIL, displayName: 'Alex', role: 'owner', ...fields });
}

export function buildCoparent(fields: Partial<Member> = {}): Member {
  return buildMember({ email: COPARENT_EMAIL, displayName: 'Jo', role: 'coparent', ...fields });
}

/** One parent and no other records, unless `fields` has them. */
export function buildFamilySeed(fields: Partial<FamilySeed> = {}): FamilySeed {
  return {
    family: buildFamily(),
    members: [buildOwner()],
    children: [],
    tasks: [],
    rewards: [],
    houseRules: [],
    transactions: [],
    ...fields,
  };
}
