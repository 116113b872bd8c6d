import type { ErrorRequestHandler } from 'express';
import { isUnavailableError } from '../core/availability';
import { ApiError, NotFoundError } from '../core/errors';
import type { Logger } from '../core/logger';
import { getDatabaseErrorCode, UNIQUE_VIOLATION } from '../db/database';

const FOREIGN_KEY_VIOLATION = '23503';

/** Maps any exception to what the client receives, and logs those that are not the client's fault. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const code = getDatabaseErrorCode(error) ?? '';
  // A foreign key fails when another request deletes the target after this one's access check.
  if (error instanceof URIError || code === FOREIGN_KEY_VIOLATION) {
    return new NotFoundError();
  }
  if (code === UNIQUE_VIOLATION) {
    return new ApiError('conflict', 'the resource already exists');
  }
  logger.error({ error }, 'request failed');
  return isUnavailableError(error)
    ? new ApiError('service_unavailable', 'a dependency of the server is unavailable')
    : new ApiError('internal_error', 'the server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = toApiError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details?.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response.status(status).json({ code, message, details });
  };
}
