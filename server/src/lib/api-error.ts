import type { FieldErrors } from '../shared/field-errors';

type ApiErrorDetails = { fieldErrors?: FieldErrors; retryAfterSeconds?: number };

/** An expected failure. The app shows message to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

export function createValidationError(fieldErrors: FieldErrors): ApiError {
  const [message = 'Check your answers and try again.'] = Object.values(fieldErrors);
  return new ApiError(422, 'VALIDATION_FAILED', message, { fieldErrors });
}

export function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
}
