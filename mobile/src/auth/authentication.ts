import { createAccountApi, createAuthApi } from '../api/accountApi';
import { hasErrorCode } from '../api/ApiError';
import type { Credentials, RecoverAccountRequest, SessionResponse } from '../api/types';
import { countQueuedChanges } from '../database/changeQueue';
import { getParent, type AccountContext } from './context';

/** A dismissed offer of a recovery code returns: this may be another account, or one that has used its code. */
async function startSession({ deviceSettings, session }: AccountContext, response: SessionResponse) {
  await deviceSettings.saveState({ ...deviceSettings.getState(), isRecoveryOfferDismissed: false });
  await session.startSession(response);
}

export async function signIn(context: AccountContext, credentials: Credentials): Promise<void> {
  await startSession(context, await createAuthApi(context.apiUrl).signIn(credentials));
}

/** If the response to an earlier sign-up was lost, the account exists and the same credentials sign in to it. */
export async function signUp(context: AccountContext, credentials: Credentials): Promise<void> {
  try {
    await startSession(context, await createAuthApi(context.apiUrl).signUp(credentials));
  } catch (signUpError) {
    if (!hasErrorCode(signUpError, 'email_taken')) throw signUpError;
    await signIn(context, credentials).catch((signInError: unknown) => {
      throw hasErrorCode(signInError, 'invalid_credentials') ? signUpError : signInError;
    });
  }
}

export async function recoverAccount(context: AccountContext, request: RecoverAccountRequest): Promise<void> {
  await startSession(context, await createAuthApi(context.apiUrl).recoverAccount(request));
}

/** Rejects unless `password` is that of the device's parent. It works after the session has ended, too. */
export async function verifyPassword(context: AccountContext, password: string): Promise<void> {
  await createAuthApi(context.apiUrl).verifyPassword({ email: getParent(context).email, password });
}

/** Syncs, then erases the device's data. Data with unsynced changes stays for the family's next sign-in. */
export async function signOut({ apiUrl, database, session, syncLoop }: AccountContext): Promise<void> {
  if ((await database.read(countQueuedChanges)) > 0) await syncLoop.syncOnce();
  const { token } = session.store.getState();
  await session.endSession();

  // The device has discarded the token, so offline the server's session is left to expire.
  if (token !== null) void Promise.allSettled([createAccountApi(apiUrl, token).signOut()]);
}
