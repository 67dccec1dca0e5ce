import { isAxiosError } from 'axios';

interface ApiErrorDetails {
  /** Null when there was no answer. */
  status?: number | null;
  body?: Readonly<Record<string, unknown>>;
  retryAfterSeconds?: number | null;
}

/** Every request made through the API client rejects with this. */
export class ApiError extends Error {
  /** The server's error code, `offline` for no answer, or `server_error` for an answer without one. */
  readonly code: string;
  readonly status: number | null;
  /** The response body, for errors that carry more than a code. */
  readonly body: Readonly<Record<string, unknown>>;
  readonly retryAfterSeconds: number | null;

  constructor(
    code: string,
    { status = null, body = {}, retryAfterSeconds = null }: ApiErrorDetails = {},
  ) {
    super(`API request failed with code ${code} (HTTP status ${status ?? 'none'})`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return new ApiError('offline');

  const body: Record<string, unknown> =
    typeof response.data === 'object' ? { ...response.data } : {};
  return new ApiError(typeof body.code === 'string' ? body.code : 'server_error', {
    status: response.status,
    body,
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
  });
}

/** Returns `unknown` for an error that did not come from the API client. */
export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function isOfflineError(error: unknown): boolean {
  return getErrorCode(error) === 'offline';
}
