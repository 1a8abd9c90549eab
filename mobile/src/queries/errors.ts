import { ApiError } from '../api/ApiError';
import type { ErrorCode } from '../domain/entities';
import { RuleError } from '../domain/RuleError';
import { formatCount } from '../domain/text';

const API_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_credentials: 'Wrong email or password',
  wrong_password: 'Wrong password',
  invalid_recovery_code: 'Wrong email or recovery code',
  invalid_invite_code: "That code doesn't match a family",
  email_taken: 'This email already has an account. Sign in instead.',
  already_in_family: 'This account already has a family. Sign out and sign in again to open it.',
  last_parent: "You're the only parent. Delete the family first.",
  limit_exceeded: 'This family already has 10 parents',
  unauthenticated: 'Sign in again to carry on',
  not_family_member: "You're no longer part of this family",
  invalid_request: "That doesn't look right. Check it and try again.",
};

/** The server's code for a failed request, for placing a message beside the field at fault. */
export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

function describeApiError({ code, status, retryAfterSeconds }: ApiError): string {
  if (status === 429) {
    const minuteCount = Math.ceil((retryAfterSeconds ?? 60) / 60);
    return `Too many tries. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return (code && API_ERROR_MESSAGES[code]) ?? "Can't reach server, try again";
}

/** What to tell the user about a failed command or request. */
export function describeError(error: unknown): string {
  if (error instanceof RuleError) return error.userMessage;
  if (error instanceof ApiError) return describeApiError(error);
  return "That couldn't be saved. Check that this device has free space, then try again.";
}
