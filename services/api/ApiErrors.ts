import type { FieldErrors } from '@/server/src/shared/field-errors';
import type { ErrorResponse } from '@/types/api.generated';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';
const GATEWAY_STATUSES = [502, 503, 504];
const TEMPORARY_STATUSES = [401, 408, 429];

/** The server responded with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string | undefined;
  readonly fieldErrors: FieldErrors;

  /** body lacks these fields when a proxy sent the response. */
  constructor(status: number, body: Partial<ErrorResponse> | undefined) {
    super(body?.message ?? UNEXPECTED_ERROR_MESSAGE);
    this.status = status;
    this.code = body?.code;
    this.fieldErrors = body?.fieldErrors ?? {};
  }
}

/** No response arrived: there is no network, or the request timed out. */
export class OfflineError extends Error {
  constructor() {
    super('We lost the connection. Try again when you’re online.');
  }
}

/** A write was repeated without a response, so the server may or may not have applied it. */
export class UnknownOutcomeError extends Error {
  constructor() {
    super('We couldn’t confirm your last change. It may still have gone through.');
  }
}

/** True if a write that failed with error may have been applied. A proxy's response has no code. */
export function isOutcomeUnknown(error: unknown): boolean {
  if (error instanceof ApiError) return !error.code && GATEWAY_STATUSES.includes(error.status);
  return error instanceof OfflineError || error instanceof UnknownOutcomeError;
}

/** True if the same request can succeed later, which for a 401 is in the user's next session. */
export function isTemporaryFailure(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof OfflineError;
  return !error.code || error.status >= 500 || TEMPORARY_STATUSES.includes(error.status);
}

/** True if the server refused the file itself, so that sending it again cannot succeed. */
export function isUploadRefused(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 413 || error.status === 422);
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** True for a 403 or 404: the resource is gone, or the user may no longer see it. */
export function isResourceUnavailable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Returns text that is fit to show to the user. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ||
    error instanceof OfflineError ||
    error instanceof UnknownOutcomeError
    ? error.message
    : UNEXPECTED_ERROR_MESSAGE;
}
