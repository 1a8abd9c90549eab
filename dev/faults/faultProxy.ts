import { type FaultServer, startFaultServer } from './faultServer';
import { type ApiRequest, type ApiResponse, buildHtmlResponse } from './messages';

export async function forwardRequest(
  apiUrl: string,
  { method, url, token, body }: ApiRequest,
  signal?: AbortSignal,
): Promise<ApiResponse> {
  const response = await fetch(apiUrl + url.pathname + url.search, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
    signal,
  });
  const bodyText = await response.text();
  return { status: response.status, body: bodyText === '' ? undefined : JSON.parse(bodyText) };
}

/** Puts the fault switch in front of a real server. While that is down, it answers 502 as any proxy does. */
export function startFaultProxy(apiUrl: string): Promise<FaultServer> {
  return startFaultServer((request, signal) =>
    forwardRequest(apiUrl, request, signal).catch(() => buildHtmlResponse(502)),
  );
}
