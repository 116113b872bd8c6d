import type { ErrorBody, ErrorCode } from '@carnation/contract';

/**
 * The server's codes, plus `offline` (not sent), `unreachable` (no answer from the API) and
 * `cancelled` (the session ended during the request).
 */
export type ApiErrorCode = ErrorCode | 'offline' | 'unreachable' | 'cancelled';

interface ApiErrorOptions {
  message: string;
  status?: number;
  details?: ErrorBody['details'];
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when the API did not answer. */
  readonly status: number | null;
  readonly details: NonNullable<ErrorBody['details']>;

  constructor(code: ApiErrorCode, { message, status, details }: ApiErrorOptions) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.details = details ?? {};
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when a repetition of the request can succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'unreachable', 'internal_error', 'service_unavailable');
}
