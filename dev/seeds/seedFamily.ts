import { randomUUID } from 'node:crypto';
import type { Change, Member } from '@tallyberry/mobile/src/domain/entities';
import { assignSortIndexes } from '@tallyberry/mobile/src/testing/seedDatabase';
import type { FamilySeed } from './familySeed';
import { SEED_PASSWORD } from './logins';
import { type Schemas, type SeedClient, sendRequest } from './seedClient';

const PUSH_BATCH_SIZE = 200;

export interface SeededAccount extends Required<SeedClient> {
  uid: string;
  email: string;
  password: string;
}

export interface SeededFamily {
  id: string;
  inviteCode: string;
  owner: SeededAccount;
  coparents: SeededAccount[];
}

interface SeedChange {
  type: Exclude<Change['type'], 'decideTransaction'>;
  record: object;
}

/** Creates a parent who has no family. */
export async function seedAccount(
  apiUrl: string,
  { email, displayName }: Pick<Member, 'email' | 'displayName'>,
): Promise<SeededAccount> {
  const credentials = { email, password: SEED_PASSWORD };
  const { token, parent } = await sendRequest<Schemas['Session']>(
    { apiUrl },
    'POST',
    '/auth/signup',
    credentials,
  );
  await sendRequest({ apiUrl, token }, 'PATCH', '/account', { displayName });
  return { ...credentials, apiUrl, token, uid: parent.uid };
}

/** Pushes `changes` as another device of `account` would, and throws if the server rejects one. */
export async function pushChanges(account: SeededAccount, changes: SeedChange[]): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += PUSH_BATCH_SIZE) {
    const batch = changes.slice(offset, offset + PUSH_BATCH_SIZE);
    const { results } = await sendRequest<Schemas['PushResponse']>(account, 'POST', '/sync/push', {
      changes: batch.map((change) => ({ ...change, changeId: randomUUID(), deviceId: 'seed' })),
    });
    const failedIndex = results.findIndex(({ status }) => status !== 200);
    if (failedIndex >= 0) {
      throw new Error(
        `The server rejected a change: ${JSON.stringify([results[failedIndex], batch[failedIndex]])}`,
      );
    }
  }
}

function listChanges(seed: FamilySeed, familyId: string, accounts: SeededAccount[]): SeedChange[] {
  // The server assigns each parent's uid, so those of the seed are placeholders.
  const parentUids = new Map<string | null, string | undefined>(
    seed.members.map(({ uid }, index) => [uid, accounts[index]?.uid]),
  );
  const transactions = seed.transactions.map((transaction) => ({
    ...transaction,
    parentUid: parentUids.get(transaction.parentUid) ?? null,
  }));
  const wrapRecords = (type: SeedChange['type'], records: object[]) =>
    records.map((record) => ({ type, record }));

  return [
    // An edit wins only if it is later than the family's creation, which can be in the same millisecond.
    ...wrapRecords('saveFamily', [{ ...seed.family, id: familyId, updatedAt: new Date(Date.now() + 1) }]),
    ...wrapRecords('saveChild', assignSortIndexes(seed.children)),
    ...wrapRecords('saveTask', assignSortIndexes(seed.tasks)),
    ...wrapRecords('saveReward', assignSortIndexes(seed.rewards)),
    ...wrapRecords('saveHouseRule', assignSortIndexes(seed.houseRules)),
    ...wrapRecords('createTransaction', transactions),
  ];
}

/** Creates the parents, the family and every record of `seed` through the API. */
export async function seedFamily(apiUrl: string, seed: FamilySeed): Promise<SeededFamily> {
  const [ownerMember, ...coparentMembers] = seed.members;
  const owner = await seedAccount(apiUrl, ownerMember);
  const { family } = await sendRequest<Pick<FamilySeed, 'family'>>(owner, 'POST', '/families', seed.family);

  const coparents: SeededAccount[] = [];
  for (const member of coparentMembers) {
    const coparent = await seedAccount(apiUrl, member);
    await sendRequest(coparent, 'POST', '/families/join', { inviteCode: family.inviteCode });
    coparents.push(coparent);
  }

  await pushChanges(owner, listChanges(seed, family.id, [owner, ...coparents]));
  return { id: family.id, inviteCode: family.inviteCode, owner, coparents };
}
