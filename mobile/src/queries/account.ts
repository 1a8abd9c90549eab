import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
  changePassword,
  createRecoveryCode,
  deleteAccount,
  refreshParent,
  setDisplayName,
} from '../auth/account';
import { recoverAccount, signIn, signOut, signUp, verifyPassword } from '../auth/authentication';
import type { AccountContext } from '../auth/context';
import {
  createFamily,
  deleteFamily,
  joinFamily,
  leaveFamily,
  refreshMembership,
  regenerateInviteCode,
  removeParent,
} from '../auth/membership';
import type { SessionState } from '../auth/session';
import type { Parent } from '../domain/entities';
import { useRuntime } from '../runtime/RuntimeContext';

export function useSession(): SessionState {
  return useStore(useRuntime().session.store);
}

/** The device's parent, for a screen that is mounted only while there is one. */
export function useParent(): Parent {
  const { parent } = useSession();
  if (!parent) throw new Error('the session has no parent');
  return parent;
}

/** These operations need the server. The screen shows their `error` inline, through `describeError`. */
function createAccountHook<Result, Input = void>(
  operation: (context: AccountContext, input: Input) => Promise<Result>,
) {
  return function useAccountOperation() {
    const runtime = useRuntime();
    return useMutation({ mutationFn: (input: Input) => operation(runtime, input) });
  };
}

export const useSignIn = createAccountHook(signIn);
export const useSignUp = createAccountHook(signUp);
export const useSignOut = createAccountHook(signOut);
export const useRecoverAccount = createAccountHook(recoverAccount);
export const useVerifyPassword = createAccountHook(verifyPassword);
export const useDiscardForeignChanges = createAccountHook(({ session }) => session.discardForeignChanges());

export const useRefreshParent = createAccountHook(refreshParent);
export const useSetDisplayName = createAccountHook(setDisplayName);
export const useChangePassword = createAccountHook(changePassword);
export const useCreateRecoveryCode = createAccountHook(createRecoveryCode);
export const useDeleteAccount = createAccountHook(deleteAccount);

export const useRefreshMembership = createAccountHook(refreshMembership);
export const useCreateFamily = createAccountHook(createFamily);
export const useJoinFamily = createAccountHook(joinFamily);
export const useRegenerateInviteCode = createAccountHook(regenerateInviteCode);
export const useRemoveParent = createAccountHook(removeParent);
export const useLeaveFamily = createAccountHook(leaveFamily);
export const useDeleteFamily = createAccountHook(deleteFamily);
