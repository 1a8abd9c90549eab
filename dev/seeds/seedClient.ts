import type { components } from '@tallyberry/mobile/src/api/schema';

export type Schemas = components['schemas'];

export class ProblemError extends Error {
  readonly code: Schemas['ErrorCode'];

  constructor(route: string, { code, detail }: Schemas['Problem']) {
    super(`${route} failed with ${code}: ${detail}`);
    this.code = code;
  }
}

export interface SeedClient {
  apiUrl: string;
  token?: string;
}

export async function sendRequest<ResponseBody>(
  { apiUrl, token }: SeedClient,
  method: 'GET' | 'POST' | 'PATCH',
  route: string,
  body?: object,
): Promise<ResponseBody> {
  const response = await fetch(apiUrl + route, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new ProblemError(`${method} ${route}`, (await response.json()) as Schemas['Problem']);
  }
  return (await response.json()) as ResponseBody;
}
