import type { AccountApi } from '../api/accountApi';
import { hasErrorCode } from '../api/ApiError';
import type { CreateFamilyRequest } from '../api/types';
import type { ErrorCode } from '../domain/entities';
import { verifyPassword } from './authentication';
import { callAccountApi, getParent, type AccountContext } from './context';
import { applyLastFamilyRequest } from './familyRequests';
import type { FamilyExitReason } from './session';

type FamilyRequest = (api: AccountApi) => Promise<unknown>;

function getFamilyId(context: AccountContext): string {
  const { familyId } = getParent(context);
  if (familyId === null) throw new Error('parent.familyId is null');
  return familyId;
}

/** `repeatCode` is the server's answer when an earlier attempt succeeded but its response was lost. */
async function sendRepeatable(context: AccountContext, request: FamilyRequest, repeatCode: ErrorCode) {
  await callAccountApi(context, (api) =>
    request(api).catch((error: unknown) => {
      if (!hasErrorCode(error, repeatCode)) throw error;
    }),
  );
}

/** Enters the family that the server holds for the parent, if there is one. */
export async function refreshMembership(context: AccountContext): Promise<void> {
  const parent = await callAccountApi(context, (api) => api.getParent());
  if (parent.familyId !== null) await applyLastFamilyRequest(context, parent.familyId);
  await context.session.updateParent(parent);
}

/** Runs between sync cycles: a pull in flight would get 403 and sign the parent out. */
function exitFamily(
  context: AccountContext,
  reason: FamilyExitReason,
  request: FamilyRequest,
): Promise<void> {
  return context.syncLoop.runBetweenCycles(async () => {
    await sendRepeatable(context, request, 'not_family_member');
    await context.session.removeFamily(reason);
  });
}

export async function createFamily(context: AccountContext, request: CreateFamilyRequest): Promise<void> {
  await context.familyRequests.saveState([...context.familyRequests.getState(), request]);
  await sendRepeatable(context, (api) => api.createFamily(request), 'already_in_family');
  await refreshMembership(context);
}

export async function joinFamily(context: AccountContext, inviteCode: string): Promise<void> {
  await callAccountApi(context, (api) => api.joinFamily(inviteCode));
  await refreshMembership(context);
}

export async function regenerateInviteCode(context: AccountContext): Promise<void> {
  await callAccountApi(context, (api) => api.regenerateInviteCode(getFamilyId(context)));
  await context.syncLoop.syncOnce();
}

export async function removeParent(context: AccountContext, uid: string): Promise<void> {
  await sendRepeatable(context, (api) => api.removeMember(getFamilyId(context), uid), 'not_found');
  await context.syncLoop.syncOnce();
}

/** Fails unless the queue can be pushed first, because the family keeps this parent's transactions. */
export async function leaveFamily(context: AccountContext): Promise<void> {
  await context.syncLoop.flushQueue();
  await exitFamily(context, 'familyLeft', (api) =>
    api.removeMember(getFamilyId(context), getParent(context).uid),
  );
}

export async function deleteFamily(context: AccountContext, password: string): Promise<void> {
  await verifyPassword(context, password);
  await exitFamily(context, 'familyDeleted', (api) => api.deleteFamily(getFamilyId(context)));
}
