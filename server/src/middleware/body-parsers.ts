import express, { type RequestHandler } from 'express';
import multer from 'multer';

import { ApiError, createValidationError } from '../lib/api-error';
import { MAX_PHOTO_MEGABYTES } from '../shared/limits';

const MAX_JSON_BYTES = 64 * 1024;
const MAX_FORM_BYTES = 16 * 1024;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

declare module 'http' {
  interface IncomingMessage {
    /** The bytes of the JSON body or of the uploaded photo. */
    rawBody?: Buffer;
  }
}

export function createBodyTooLargeError(): ApiError {
  return new ApiError(413, 'BODY_TOO_LARGE', 'That’s too much to send at once.');
}

function createPhotoTooLargeError(): ApiError {
  const message = `Choose a photo of ${MAX_PHOTO_MEGABYTES} MB or less.`;
  return new ApiError(413, 'PHOTO_TOO_LARGE', message, { fieldErrors: { photo: message } });
}

function createUploadError(error: unknown): ApiError {
  return error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? createPhotoTooLargeError()
    : createValidationError({ photo: 'The photo didn’t upload properly. Try again.' });
}

/**
 * Refuses a body as soon as its declared or received size exceeds maxBytes. express.json and multer
 * report their own limits only after the last byte has arrived.
 */
function limitBodySize(
  parseBody: RequestHandler,
  maxBytes: number,
  createError: () => ApiError,
): RequestHandler {
  return (request, response, next) => {
    if (Number(request.headers['content-length']) > maxBytes) return next(createError());

    new Promise<unknown>((resolve) => {
      let receivedBytes = 0;
      request.on('data', (chunk: Buffer) => {
        receivedBytes += chunk.length;
        if (receivedBytes > maxBytes) resolve(createError());
      });
      void parseBody(request, response, resolve);
    }).then(next, next);
  };
}

const readJson = express.json({
  // This limit counts the bytes after decompression.
  limit: MAX_JSON_BYTES,
  verify(request, _response, rawBody) {
    request.rawBody = rawBody;
  },
});

const readMultipart = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 },
}).single('photo');

const readPhoto: RequestHandler = (request, response, next) => {
  void readMultipart(request, response, (error?: unknown) => {
    if (error) return next(createUploadError(error));
    request.rawBody = request.file?.buffer;
    request.body = { photo: request.rawBody };
    next();
  });
};

export const parseJsonBody = limitBodySize(readJson, MAX_JSON_BYTES, createBodyTooLargeError);

export const parseFormBody = limitBodySize(
  express.urlencoded({ limit: MAX_FORM_BYTES }),
  MAX_FORM_BYTES,
  createBodyTooLargeError,
);

/** Reads the multipart field "photo" into request.body.photo as a Buffer. */
export const parsePhotoBody = limitBodySize(
  readPhoto,
  MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES,
  createPhotoTooLargeError,
);
