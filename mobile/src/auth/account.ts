import type { ChangePasswordRequest } from '../api/types';
import { callAccountApi, getParent, type AccountContext } from './context';

export async function refreshParent(context: AccountContext): Promise<void> {
  await context.session.updateParent(await callAccountApi(context, (api) => api.getParent()));
}

export async function setDisplayName(context: AccountContext, displayName: string): Promise<void> {
  await context.session.updateParent(await callAccountApi(context, (api) => api.setDisplayName(displayName)));
}

export async function changePassword(context: AccountContext, request: ChangePasswordRequest): Promise<void> {
  await callAccountApi(context, (api) => api.changePassword(request));
}

export async function createRecoveryCode(context: AccountContext, password: string): Promise<string> {
  const recoveryCode = await callAccountApi(context, (api) => api.createRecoveryCode(password));
  await context.session.updateParent({ ...getParent(context), hasRecoveryCode: true });
  return recoveryCode;
}

/** Fails unless the queue can be pushed first, because the family keeps this parent's transactions. */
export async function deleteAccount(context: AccountContext, password: string): Promise<void> {
  const { session, syncLoop } = context;
  await syncLoop.flushQueue();
  await syncLoop.runBetweenCycles(async () => {
    await callAccountApi(context, (api) => api.deleteAccount(password));
    await session.removeAccount();
  });
}
