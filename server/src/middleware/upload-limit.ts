import { promisify } from 'node:util';

import type { RequestHandler } from 'express';

import { ApiError } from '../lib/api-error';
import { MAX_PHOTO_BYTES, parsePhotoBody } from './body-parsers';

const MAX_TOTAL_BYTES = 2 * MAX_PHOTO_BYTES;
const MAX_USER_BYTES = MAX_PHOTO_BYTES;
// A small file can be slow to decode, so this also bounds the queue's length, to 40.
const MIN_UPLOAD_BYTES = 512 * 1024;
const RETRY_AFTER_SECONDS = 5;

type Upload = { userId: string | undefined; byteCount: number };

const readPhotoBody = promisify(parsePhotoBody);

function sumBytes(uploads: Upload[]): number {
  return uploads.reduce((total, upload) => total + upload.byteCount, 0);
}

function assertWithinLimits(uploads: Upload[], userId: string | undefined): void {
  const userUploads = uploads.filter((upload) => upload.userId === userId);
  if (sumBytes(uploads) <= MAX_TOTAL_BYTES && sumBytes(userUploads) <= MAX_USER_BYTES) return;
  const message = 'We’re still working on other photos. Try again in a moment.';
  throw new ApiError(503, 'PHOTO_QUEUE_FULL', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/**
 * Returns a wrapper that reads a photo before a route's handler runs. The wrapped routes share one
 * limit on buffered bytes. An upload counts until its handler ends, even if its client has left.
 */
export function createUploadLimiter(): (handleRoute: RequestHandler) => RequestHandler {
  const uploads = new Set<Upload>();
  return (handleRoute) => async (request, response, next) => {
    const declaredBytes = Number(request.headers['content-length'] ?? MAX_PHOTO_BYTES);
    const upload = {
      userId: response.locals.session?.userId,
      byteCount: Math.min(Math.max(declaredBytes, MIN_UPLOAD_BYTES), MAX_PHOTO_BYTES),
    };
    assertWithinLimits([...uploads, upload], upload.userId);
    uploads.add(upload);
    try {
      await readPhotoBody(request, response);
      await handleRoute(request, response, next);
    } finally {
      uploads.delete(upload);
    }
  };
}
