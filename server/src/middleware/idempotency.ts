import type { Request } from 'express';

import type { AppContext } from '../features/app-context';
import { findIdempotencyKey, recordIdempotencyKey } from '../features/auth/idempotency-keys';
import { ApiError, createValidationError } from '../lib/api-error';
import { calculateHmac } from '../lib/hashing';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';
export const MAX_IDEMPOTENCY_KEY_LENGTH = 128;
const NO_RESOURCE_ID = '';

/**
 * Each function runs its argument in a transaction that also records the request's
 * Idempotency-Key, and skips it when that key is already recorded.
 */
export type IdempotentWriter = {
  writeOnce(this: void, write: () => void): void;
  /** create returns the id of a new resource. A repeated request gets the first execution's id. */
  createOnce(this: void, create: () => string): string;
};

function serializeRequest({ method, path, rawBody }: Request): string {
  return [method, path, rawBody?.toString('base64')].join(' ');
}

/** Returns the resourceId that write returned when the request's key was first used. */
function runUnlessRecorded(
  context: AppContext,
  userId: string,
  request: Request,
  write: () => string,
): string {
  const key = request.get(IDEMPOTENCY_HEADER);
  if (!key) return write();
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw createValidationError({
      [IDEMPOTENCY_HEADER]: `Use ${MAX_IDEMPOTENCY_KEY_LENGTH} characters or fewer.`,
    });
  }

  const requestHmac = calculateHmac(context.hmacSecret, serializeRequest(request));
  const recordedKey = findIdempotencyKey(context, userId, key);
  if (!recordedKey) {
    const resourceId = write();
    recordIdempotencyKey(context, { userId, key, requestHmac, resourceId });
    return resourceId;
  }
  if (recordedKey.requestHmac !== requestHmac) {
    throw new ApiError(409, 'IDEMPOTENCY_KEY_REUSED', 'That didn’t go through. Try again.');
  }
  return recordedKey.resourceId;
}

export function createIdempotentWriter(
  context: AppContext,
  userId: string,
  request: Request,
): IdempotentWriter {
  function createOnce(create: () => string): string {
    return context.transactions.run(() => runUnlessRecorded(context, userId, request, create));
  }

  function writeOnce(write: () => void): void {
    createOnce(() => {
      write();
      return NO_RESOURCE_ID;
    });
  }

  return { writeOnce, createOnce };
}
