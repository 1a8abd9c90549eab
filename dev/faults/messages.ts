import type { Problem } from '@tallyberry/mobile/src/api/types';
import type { Change, ErrorCode } from '@tallyberry/mobile/src/domain/entities';

export const PUSH_ROUTE = 'POST /sync/push';
export const PULL_ROUTE = 'GET /sync/pull';

export interface ApiRequest {
  method: string;
  url: URL;
  /** The method and the path, such as `POST /sync/push`. */
  route: string;
  token: string | undefined;
  body: unknown;
}

export interface ApiResponse {
  status: number;
  /** A string is sent as HTML, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** `signal` aborts when the response is sent or the client disconnects. */
export type RequestHandler = (request: ApiRequest, signal: AbortSignal) => ApiResponse | Promise<ApiResponse>;

export function buildProblemResponse(status: number, code: ErrorCode): ApiResponse {
  return { status, body: { type: 'about:blank', title: code, status, code, detail: code } satisfies Problem };
}

/** The page of a proxy or a captive portal. */
export function buildHtmlResponse(status: number): ApiResponse {
  return { status, body: `<html><body><h1>${status}</h1></body></html>` };
}

export function getPushedChanges({ route, body }: ApiRequest): Change[] {
  return route === PUSH_ROUTE ? (body as { changes: Change[] }).changes : [];
}

export function getTimeoutSeconds({ url }: ApiRequest): number {
  return Number(url.searchParams.get('timeoutSeconds'));
}
