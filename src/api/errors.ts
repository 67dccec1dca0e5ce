import { isAxiosError } from 'axios';

/** Every request made through the API client rejects with this. */
export class ApiError extends Error {
  /** The server's error code, `offline` for no answer, or `unknown` for an answer without one. */
  readonly code: string;
  /** Null when there was no answer. */
  readonly status: number | null;
  /** When a rate limit ends. */
  readonly retryAt: Date | null;
  /** The response body, for errors that carry more than a code. */
  readonly body: Readonly<Record<string, unknown>>;

  constructor(code: string, status: number | null = null, body: Record<string, unknown> = {}) {
    super(`API request failed with code ${code} (HTTP status ${status ?? 'none'})`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAt = typeof body.retryAt === 'string' ? new Date(body.retryAt) : null;
    this.body = body;
  }
}

export function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return new ApiError('offline');

  const body: Record<string, unknown> =
    typeof response.data === 'object' ? { ...response.data } : {};
  return new ApiError(typeof body.code === 'string' ? body.code : 'unknown', response.status, body);
}

/** Returns `unknown` for an error that did not come from the API client. */
export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function isOfflineError(error: unknown): boolean {
  return getErrorCode(error) === 'offline';
}
