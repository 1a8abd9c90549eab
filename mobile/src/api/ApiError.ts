import { isCancel, type AxiosError } from 'axios';
import type { ErrorCode } from '../domain/entities';
import type { Problem } from './types';

export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  /** Null when the response is not a problem document, as from a proxy. */
  readonly code: ErrorCode | null;
  readonly retryAfterSeconds: number | null;
  readonly isCancellation: boolean;

  constructor(cause: AxiosError<Partial<Problem> | undefined>) {
    super(`request to ${String(cause.config?.url)} failed: ${cause.message}`, { cause });
    this.name = 'ApiError';
    this.status = cause.response?.status ?? null;
    this.code = cause.response?.data?.code ?? null;
    this.retryAfterSeconds = Number(cause.response?.headers['retry-after']) || null;
    this.isCancellation = isCancel(cause);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
