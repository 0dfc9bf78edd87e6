import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';

import { ApiError } from '../lib/api-error';
import { isDatabaseUnavailableError, isDiskFullError } from '../lib/storage-errors';
import { createBodyTooLargeError } from './body-parsers';

const STORAGE_RETRY_AFTER_SECONDS = 5;

function createStorageError(message: string): ApiError {
  return new ApiError(503, 'STORAGE_UNAVAILABLE', message, {
    retryAfterSeconds: STORAGE_RETRY_AFTER_SECONDS,
  });
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDiskFullError(error)) {
    return createStorageError(
      'We can’t save that because our server’s disk is full. Try again later.',
    );
  }
  if (isDatabaseUnavailableError(error)) {
    return createStorageError('We can’t save that right now. Try again in a moment.');
  }

  // Express and its body parser set status on the errors that a request caused.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return createBodyTooLargeError();
  return status < 500
    ? new ApiError(status, 'MALFORMED_REQUEST', 'We couldn’t read that request.')
    : new ApiError(500, 'INTERNAL_ERROR', 'Something went wrong on our side. Try again.');
}

export const handleUnknownRoute: RequestHandler = () => {
  throw new ApiError(404, 'ROUTE_NOT_FOUND', 'We couldn’t find that.');
};

/** Logs a server fault and sets Retry-After. sendError writes the status and the body. */
export function createErrorHandler(
  sendError: (error: ApiError, request: Request, response: Response) => void,
): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const apiError = convertToApiError(error);
    const { status, details } = apiError;
    if (status >= 500) {
      request.log.error({ err: error }, isDiskFullError(error) ? 'disk full' : 'request failed');
    }
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    sendError(apiError, request, response);
  };
}

export const handleError = createErrorHandler(
  ({ status, code, message, details }, _request, response) => {
    response.status(status).json({ code, message, fieldErrors: details.fieldErrors });
  },
);
