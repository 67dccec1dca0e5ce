import { create, type AxiosInstance, type AxiosResponse } from 'axios';

import type { Services } from '@/services/services';

import { ApiError, toApiError } from './errors';

export type ApiClient = AxiosInstance;

export const API_PATH = '/api/v1';
export const UPLOAD_TIMEOUT_MS = 60_000;
const DEFAULT_TIMEOUT_MS = 10_000;

export interface ApiCredentials {
  token: string;
  onUnauthorized: (error: ApiError) => void;
}

/** A captive portal answers 200 with HTML, which axios returns as a string. */
function requireJson(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.data !== '') throw new ApiError('offline');
  return response;
}

/** A client is bound to one token, so one account's request can never carry another's. */
export function createApiClient(
  { apiUrl, httpAdapter }: Pick<Services, 'apiUrl' | 'httpAdapter'>,
  credentials?: ApiCredentials,
): ApiClient {
  const client = create({
    baseURL: apiUrl + API_PATH,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
    adapter: httpAdapter,
  });
  client.interceptors.response.use(requireJson, (cause: unknown) => {
    const error = toApiError(cause);
    if (error.status === 401) credentials?.onUnauthorized(error);
    throw error;
  });
  return client;
}
