import sharp from 'sharp';

import { createValidationError } from '../../lib/api-error';
import { MAX_PHOTO_MEGAPIXELS } from '../../shared/limits';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_SIDE_PIXELS = 800;
// optimiseCoding buffers the whole image, and the allocator of each thread retains that memory.
const JPEG_OPTIONS = { quality: 82, optimiseCoding: false };

// The operation cache would hold decoded uploads in memory, and no upload is decoded twice.
sharp.cache(false);

function throwUnreadablePhotoError(): never {
  throw createValidationError({
    photo: 'We couldn’t read that photo. Choose a JPEG, PNG or WebP.',
  });
}

/** Returns an upright, resized JPEG without metadata. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throwUnreadablePhotoError();

  // metadata() reads only the header, so an oversized image is refused before it is decoded.
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(throwUnreadablePhotoError);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadablePhotoError();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw createValidationError({
      photo: `Choose a photo of ${MAX_PHOTO_MEGAPIXELS} megapixels or less.`,
    });
  }

  return image
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(throwUnreadablePhotoError);
}
