import { SqliteError } from 'better-sqlite3';
import type { ErrorRequestHandler, RequestHandler } from 'express';

import { ApiError } from '../lib/api-error';

const RECOVERABLE_SQLITE_CODE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN)/;
const STORAGE_RETRY_AFTER_SECONDS = 5;

function isStorageUnavailable(error: unknown): boolean {
  if (error instanceof SqliteError) return RECOVERABLE_SQLITE_CODE.test(error.code);
  return (error as NodeJS.ErrnoException).code === 'ENOSPC';
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isStorageUnavailable(error)) {
    return new ApiError(
      503,
      'STORAGE_UNAVAILABLE',
      'We can’t save that right now. Try again in a moment.',
      {
        retryAfterSeconds: STORAGE_RETRY_AFTER_SECONDS,
      },
    );
  }

  // Express and its body parser set status on the errors that a request caused.
  const { status = 500 } = error as { status?: number };
  if (status === 413)
    return new ApiError(413, 'BODY_TOO_LARGE', 'That’s too much to send at once.');
  if (status < 500)
    return new ApiError(status, 'MALFORMED_REQUEST', 'We couldn’t read that request.');
  return new ApiError(500, 'INTERNAL_ERROR', 'Something went wrong on our side. Try again.');
}

export const handleUnknownRoute: RequestHandler = () => {
  throw new ApiError(404, 'ROUTE_NOT_FOUND', 'We couldn’t find that.');
};

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);

  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(status).json({ code, message, fieldErrors: details.fieldErrors });
};
