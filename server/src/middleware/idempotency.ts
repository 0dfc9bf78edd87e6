import { createHmac } from 'node:crypto';

import type { Request } from 'express';

import type { AppContext } from '../features/app-context';
import { findIdempotencyKey, recordIdempotencyKey } from '../features/auth/idempotency-keys';
import { ApiError, createValidationError } from '../lib/api-error';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';
export const MAX_IDEMPOTENCY_KEY_LENGTH = 128;
// A multiple of 3, so that only the last chunk has padding.
const BASE64_CHUNK_BYTES = 48 * 1024;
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

/** Encodes rawBody in chunks, so that a 10 MB photo is never held as one string. */
function calculateRequestHmac(secret: string, { method, path, rawBody }: Request): string {
  const hmac = createHmac('sha256', secret).update(`${method} ${path} `);
  for (let offset = 0; rawBody && offset < rawBody.length; offset += BASE64_CHUNK_BYTES) {
    hmac.update(rawBody.toString('base64', offset, offset + BASE64_CHUNK_BYTES));
  }
  return hmac.digest('hex');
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

  const requestHmac = calculateRequestHmac(context.hmacSecret, request);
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
