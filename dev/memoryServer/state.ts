import { randomUUID } from 'node:crypto';
import type { Change, ErrorCode, Parent } from '@tallyberry/mobile/src/domain/entities';
import type { FamilyStore } from './FamilyStore';

export interface Account {
  parent: Parent;
  password: string;
}

export interface ChangeRefusal {
  type: Change['type'];
  status: number;
  code: ErrorCode;
}

export interface ServerState {
  accountsByEmail: Map<string, Account>;
  accountsByToken: Map<string, Account>;
  familiesById: Map<string, FamilyStore>;
  /** Each applies once, to the next change of its type. */
  changeRefusals: ChangeRefusal[];
  shouldRenewToken: boolean;
}

export function issueToken(state: ServerState, account: Account): string {
  const token = randomUUID();
  state.accountsByToken.set(token, account);
  return token;
}
