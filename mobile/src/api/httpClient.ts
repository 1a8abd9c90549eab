import axios, { AxiosError, isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { ApiError } from './ApiError';
import type { Problem } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

/** A captive portal or a misconfigured proxy answers 200 with a web page. That counts as no response. */
function requireJsonBody(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (response.status === 204 || typeof response.data === 'object') return response;
  const message = `the body of a ${response.status} response is not JSON`;
  throw new ApiError(new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, response.config));
}

/** Every failed request rejects with an `ApiError`. */
export function createHttpClient(apiUrl: string, token: string | null): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
  });
  client.interceptors.response.use(requireJsonBody, (error: unknown) => {
    throw isAxiosError<Problem>(error) ? new ApiError(error) : error;
  });
  return client;
}
