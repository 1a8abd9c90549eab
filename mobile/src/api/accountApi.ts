import { createHttpClient } from './httpClient';
import type {
  ChangePasswordRequest,
  CreateFamilyRequest,
  Credentials,
  ParentEnvelope,
  RecoverAccountRequest,
  RecoveryCodeEnvelope,
  SessionResponse,
} from './types';

/** The routes that take no token. */
export function createAuthApi(apiUrl: string) {
  const client = createHttpClient(apiUrl, null);
  const requestSession = async (path: string, body: object) =>
    (await client.post<SessionResponse>(path, body)).data;

  return {
    signUp: (credentials: Credentials) => requestSession('/auth/signup', credentials),
    signIn: (credentials: Credentials) => requestSession('/auth/signin', credentials),
    recoverAccount: (request: RecoverAccountRequest) => requestSession('/auth/recover', request),
    verifyPassword: (credentials: Credentials) => client.post<never>('/auth/verify', credentials),
  };
}

/** The account and family routes of one session. */
export function createAccountApi(apiUrl: string, token: string | null) {
  const client = createHttpClient(apiUrl, token);

  return {
    signOut: () => client.post<never>('/auth/signout'),
    getParent: async () => (await client.get<ParentEnvelope>('/account')).data.parent,
    setDisplayName: async (displayName: string) =>
      (await client.patch<ParentEnvelope>('/account', { displayName })).data.parent,
    changePassword: (request: ChangePasswordRequest) => client.post<never>('/account/password', request),
    createRecoveryCode: async (password: string) =>
      (await client.post<RecoveryCodeEnvelope>('/account/recovery-code', { password })).data.recoveryCode,
    deleteAccount: (password: string) => client.post<never>('/account/delete', { password }),
    createFamily: (request: CreateFamilyRequest) => client.post<unknown>('/families', request),
    joinFamily: (inviteCode: string) => client.post<unknown>('/families/join', { inviteCode }),
    regenerateInviteCode: (familyId: string) =>
      client.post<unknown>(`/families/${familyId}/invite/regenerate`),
    removeMember: (familyId: string, uid: string) =>
      client.delete<never>(`/families/${familyId}/members/${uid}`),
    deleteFamily: (familyId: string) => client.delete<never>(`/families/${familyId}`),
  };
}

export type AccountApi = ReturnType<typeof createAccountApi>;
