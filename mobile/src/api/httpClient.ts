import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { ApiError } from './ApiError';
import type { Problem } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Every failed request rejects with an `ApiError`. */
export function createHttpClient(apiUrl: string, token: string | null): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
  });
  client.interceptors.response.use(null, (error: unknown) => {
    throw isAxiosError<Problem>(error) ? new ApiError(error) : error;
  });
  return client;
}
