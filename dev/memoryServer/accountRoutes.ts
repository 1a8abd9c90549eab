import { randomBytes, randomUUID } from 'node:crypto';
import { buildProblemResponse, type ApiResponse } from '../faults/messages';
import type { Schemas } from '../seeds/seedClient';
import { FamilyStore } from './FamilyStore';
import { type Account, issueToken, type ServerState } from './state';

function createSession(state: ServerState, account: Account): Schemas['Session'] {
  return { token: issueToken(state, account), parent: account.parent };
}

function generateInviteCode(): string {
  return randomBytes(4).toString('hex').toUpperCase();
}

function addMember(store: FamilyStore, account: Account, role: Schemas['Role']): Schemas['FamilyEnvelope'] {
  const { uid, email, displayName } = account.parent;
  const familyId = store.family.id;
  account.parent = { ...account.parent, familyId, role };
  store.addMember({ uid, email, displayName, familyId, role, joinedAt: new Date().toISOString() });
  return { family: store.family };
}

export function signUp(state: ServerState, { email, password }: Schemas['Credentials']): ApiResponse {
  if (state.accountsByEmail.has(email)) return buildProblemResponse(409, 'email_taken');

  const parent: Schemas['Parent'] = {
    uid: randomUUID(),
    email,
    displayName: '',
    familyId: null,
    role: null,
    hasRecoveryCode: false,
    createdAt: new Date().toISOString(),
  };
  const account = { parent, password };
  state.accountsByEmail.set(email, account);
  return { status: 201, body: createSession(state, account) };
}

export function signIn(state: ServerState, { email, password }: Schemas['Credentials']): ApiResponse {
  const account = state.accountsByEmail.get(email);
  if (account?.password !== password) return buildProblemResponse(401, 'invalid_credentials');
  return { status: 200, body: createSession(state, account) };
}

export function getAccount({ parent }: Account): ApiResponse {
  return { status: 200, body: { parent } satisfies Schemas['ParentEnvelope'] };
}

export function updateAccount(
  account: Account,
  { displayName }: Schemas['UpdateAccountRequest'],
): ApiResponse {
  account.parent = { ...account.parent, displayName };
  return getAccount(account);
}

export function createFamily(
  state: ServerState,
  account: Account,
  request: Schemas['CreateFamilyRequest'],
): ApiResponse {
  if (account.parent.familyId !== null) return buildProblemResponse(409, 'already_in_family');

  const createdAt = new Date().toISOString();
  const serverFields = {
    id: randomUUID(),
    inviteCode: generateInviteCode(),
    createdAt,
    updatedAt: createdAt,
  };
  const store = new FamilyStore({ ...request, ...serverFields, kioskEnabled: false });
  state.familiesById.set(store.family.id, store);
  return { status: 201, body: addMember(store, account, 'owner') };
}

export function joinFamily(
  state: ServerState,
  account: Account,
  { inviteCode }: Schemas['JoinFamilyRequest'],
): ApiResponse {
  const store = [...state.familiesById.values()].find(({ family }) => family.inviteCode === inviteCode);
  if (!store) return buildProblemResponse(404, 'invalid_invite_code');

  const { familyId } = account.parent;
  if (familyId === store.family.id) return { status: 200, body: { family: store.family } };
  if (familyId !== null) return buildProblemResponse(409, 'already_in_family');
  return { status: 200, body: addMember(store, account, 'coparent') };
}

export function regenerateInviteCode(store: FamilyStore): ApiResponse {
  store.updateFamily({ inviteCode: generateInviteCode() });
  return { status: 200, body: { family: store.family } satisfies Schemas['FamilyEnvelope'] };
}

export function deleteFamily(state: ServerState, store: FamilyStore): ApiResponse {
  for (const account of state.accountsByEmail.values()) {
    if (account.parent.familyId === store.family.id) {
      account.parent = { ...account.parent, familyId: null, role: null };
    }
  }
  state.familiesById.delete(store.family.id);
  // Ends the family's long polls, so that the next pull of each device gets 403.
  store.emit('change');
  return { status: 204 };
}
