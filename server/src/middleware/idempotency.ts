import { randomUUID } from 'node:crypto';

import type { Request } from 'express';

import type { AppContext } from '../features/app-context';
import { findIdempotencyKey, recordIdempotencyKey } from '../features/auth/idempotency-keys';
import { ApiError, createValidationError } from '../lib/api-error';
import { calculateHmac } from '../lib/hashing';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';
export const MAX_IDEMPOTENCY_KEY_LENGTH = 128;

/**
 * Runs effect in a transaction that also records the request's Idempotency-Key, and skips it when
 * the key is already recorded. resourceId is a new UUID for an effect that creates a resource. The
 * return value is the resourceId of the first execution.
 */
export type WriteOnce = (effect: (resourceId: string) => void) => string;

export function createWriteOnce(context: AppContext, userId: string, request: Request): WriteOnce {
  return (effect) =>
    context.transactions.run(() => {
      const resourceId = randomUUID();
      const recordedResourceId = claimIdempotencyKey(context, userId, request, resourceId);
      if (recordedResourceId === resourceId) effect(resourceId);
      return recordedResourceId;
    });
}

function serializeRequest({ method, path, rawBody }: Request): string {
  return [method, path, rawBody?.toString('base64')].join(' ');
}

/** Returns the resourceId recorded for the request's key, which is the given one on first use. */
function claimIdempotencyKey(
  context: AppContext,
  userId: string,
  request: Request,
  resourceId: string,
): string {
  const key = request.get(IDEMPOTENCY_HEADER);
  if (!key) return resourceId;
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw createValidationError({
      [IDEMPOTENCY_HEADER]: `Use ${MAX_IDEMPOTENCY_KEY_LENGTH} characters or fewer.`,
    });
  }

  const requestHmac = calculateHmac(context.hmacSecret, serializeRequest(request));
  const recordedKey = findIdempotencyKey(context, userId, key);
  if (!recordedKey) {
    recordIdempotencyKey(context, { userId, key, requestHmac, resourceId });
    return resourceId;
  }
  if (recordedKey.requestHmac !== requestHmac) {
    throw new ApiError(409, 'IDEMPOTENCY_KEY_REUSED', 'That didn’t go through. Try again.');
  }
  return recordedKey.resourceId;
}
