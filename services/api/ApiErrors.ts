import type { FieldErrors } from '@/server/src/shared/field-errors';
import type { ErrorResponse } from '@/types/api.generated';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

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

/** True for a 403 or 404: the resource is gone, or the user may no longer see it. */
export function isResourceUnavailable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Returns text that is fit to show to the user. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof OfflineError
    ? error.message
    : UNEXPECTED_ERROR_MESSAGE;
}
