import type { components } from './schema';

type Schemas = components['schemas'];

export type ChangePasswordRequest = Schemas['ChangePasswordRequest'];
export type ChangeResult = Schemas['ChangeResult'];
export type CreateFamilyRequest = Schemas['CreateFamilyRequest'];
export type Credentials = Schemas['Credentials'];
export type ParentEnvelope = Schemas['ParentEnvelope'];
export type Problem = Schemas['Problem'];
export type PullResponse = Schemas['PullResponse'];
export type PushResponse = Schemas['PushResponse'];
export type Records = Schemas['Records'];
export type RecoverAccountRequest = Schemas['RecoverAccountRequest'];
export type RecoveryCodeEnvelope = Schemas['RecoveryCodeEnvelope'];
export type SessionResponse = Schemas['Session'];
