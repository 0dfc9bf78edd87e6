import sharp, { type Metadata } from 'sharp';

import { createValidationError } from '../../lib/api-error';
import { MAX_PHOTO_MEGAPIXELS } from '../../shared/limits';
import { hasAcceptedSignature, removeCompressedPngMetadata } from './upload-format';

const PROFILE_PHOTO_SIDE_PIXELS = 800;
const MAX_DECODED_BYTES = 50_000_000;
// The resizer buffers whole rows. A JPEG's rows are scaled down before they reach it.
const MAX_JPEG_SIDE_PIXELS = 16_384;
const MAX_OTHER_SIDE_PIXELS = 8192;
// optimiseCoding buffers the whole image, and the allocator of each thread retains that memory.
const JPEG_OPTIONS = { quality: 82, optimiseCoding: false };

// The operation cache would hold decoded uploads in memory, and no upload is decoded twice.
sharp.cache(false);
// Each worker thread has its own buffers.
sharp.concurrency(1);

let queueTail: Promise<unknown> = Promise.resolve();

function throwUnreadablePhotoError(): never {
  throw createValidationError({
    photo: 'We couldn’t read that photo. Choose a JPEG, PNG or WebP.',
  });
}

/** An upper bound on the full-size image that the decoder holds in memory. */
function calculateDecodedBytes(metadata: Metadata): number {
  const { format, channels, depth } = metadata;
  const pixelCount = metadata.width * metadata.height;
  if (format === 'jpeg') {
    // A baseline JPEG is scaled down row by row. A progressive one keeps 16 bits per sample.
    return metadata.isProgressive ? pixelCount * channels * 2 : 0;
  }
  if (format === 'webp') return pixelCount * 4;
  return pixelCount * channels * (depth === 'ushort' ? 2 : 1);
}

function assertWithinLimits(metadata: Metadata): void {
  const { format, width, height } = metadata;
  const maxSidePixels = format === 'jpeg' ? MAX_JPEG_SIDE_PIXELS : MAX_OTHER_SIDE_PIXELS;
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw createValidationError({
      photo: `Choose a photo of ${MAX_PHOTO_MEGAPIXELS} megapixels or less.`,
    });
  }
  if (
    Math.max(width, height) > maxSidePixels ||
    calculateDecodedBytes(metadata) > MAX_DECODED_BYTES
  ) {
    throw createValidationError({
      photo: `At ${width} × ${height} pixels, that photo is too large. Choose a smaller copy.`,
    });
  }
}

async function convertToJpeg(upload: Buffer, maxSidePixels: number): Promise<Buffer> {
  if (!hasAcceptedSignature(upload)) throwUnreadablePhotoError();

  // metadata() reads only the header, so an oversized image is refused before it is decoded.
  const image = sharp(removeCompressedPngMetadata(upload), {
    limitInputPixels: false,
    failOn: 'error',
  });
  assertWithinLimits(await image.metadata().catch(throwUnreadablePhotoError));

  return image
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(throwUnreadablePhotoError);
}

/**
 * Returns an upright, resized JPEG without metadata. The process decodes one photo at a time, which
 * bounds its memory and leaves the rest of the thread pool to file reads and compression.
 */
export function encodePhoto(
  upload: Buffer,
  maxSidePixels = PROFILE_PHOTO_SIDE_PIXELS,
): Promise<Buffer> {
  const jpegPromise = queueTail.then(() => convertToJpeg(upload, maxSidePixels));
  queueTail = jpegPromise.catch(() => undefined);
  return jpegPromise;
}
