import express, { type RequestHandler } from 'express';
import multer from 'multer';

import { ApiError, createValidationError } from '../lib/api-error';
import { MAX_PHOTO_MEGABYTES } from '../shared/limits';

export const parseJsonBody = express.json({ limit: '64kb' });

const readPhotoField = multer({
  limits: { fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024, files: 1, fields: 0 },
}).single('photo');

function createUploadError(error: unknown): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const message = `Choose a photo of ${MAX_PHOTO_MEGABYTES} MB or less.`;
    return new ApiError(413, 'PHOTO_TOO_LARGE', message, { fieldErrors: { photo: message } });
  }
  return createValidationError({ photo: 'The photo didn’t upload properly. Try again.' });
}

/** Reads the multipart field "photo" into request.body.photo as a Buffer. */
export const parsePhotoBody: RequestHandler = (request, response, next) => {
  void readPhotoField(request, response, (error?: unknown) => {
    if (error) return next(createUploadError(error));
    request.body = { photo: request.file?.buffer };
    next();
  });
};
