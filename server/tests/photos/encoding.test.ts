import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createImage, downloadPhoto, sendPhoto, uploadPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const EXIF_ROTATE_CLOCKWISE = 6;

async function uploadAndDownload(bytes) {
  const user = createTestUser(await startTestServer());
  const { body } = await sendPhoto(user, bytes).expect(200);
  return downloadPhoto(user, body.photoUrl);
}

async function readBrightness(jpeg, left, top) {
  const pixel = sharp(jpeg).extract({ left, top, width: 1, height: 1 });
  return (await pixel.greyscale().raw().toBuffer())[0];
}

/** Stored as 80 × 40 with a white left half, which is the top half once upright. */
function createPhonePhoto() {
  const whiteSquare = { create: { width: 40, height: 40, channels: 3, background: 'white' } };
  return createImage({ width: 80, background: 'black' })
    .composite([{ input: whiteSquare, left: 0, top: 0 }])
    .withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 41/1 14/1', GPSMapDatum: 'WGS-84' },
    })
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .jpeg()
    .toBuffer();
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

test('serves a photo with a rotation flag upright', async () => {
  const jpeg = await uploadAndDownload(await createPhonePhoto());

  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 40, height: 80 });
  expect(await readBrightness(jpeg, 20, 10)).toBeGreaterThan(240);
  expect(await readBrightness(jpeg, 20, 70)).toBeLessThan(15);
});

test('removes GPS tags and all other metadata', async () => {
  const upload = await createPhonePhoto();
  expect(upload.includes('WGS-84')).toBe(true);

  const { exif, xmp, iptc, icc, orientation } = await sharp(
    await uploadAndDownload(upload),
  ).metadata();

  expect({ exif, xmp, iptc, icc, orientation }).toEqual({});
});

test.each(['jpeg', 'png', 'webp'])('converts a large %s to an 800-pixel JPEG', async (format) => {
  const upload = await createImage({ width: 1600, height: 1200 }).toFormat(format).toBuffer();

  const metadata = await sharp(await uploadAndDownload(upload)).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
});

test.each([
  [200, MAX_PHOTO_BYTES],
  [413, MAX_PHOTO_BYTES + 1],
])('responds %i to a photo of %i bytes', async (expectedStatus, byteCount) => {
  const user = createTestUser(await startTestServer());

  const response = await sendPhoto(user, await createPaddedJpeg(byteCount));

  expect(response.status).toBe(expectedStatus);
});

test('refuses a photo above 50 megapixels from its header alone', async () => {
  const user = createTestUser(await startTestServer());
  const jpeg = await createImage().jpeg().toBuffer();
  // The SOF0 segment holds the height at offset 5 and the width at offset 7.
  const frameOffset = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(5001, frameOffset + 5);
  jpeg.writeUInt16BE(10_000, frameOffset + 7);

  const response = await sendPhoto(user, jpeg).expect(422);

  expect(response.body.fieldErrors.photo).toContain('50 megapixels');
});

test.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['text', () => Buffer.from('not an image')],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  [
    'a truncated JPEG',
    async () => (await createImage({ width: 800 }).jpeg().toBuffer()).subarray(0, -80),
  ],
])('refuses %s with 422 and keeps the current photo', async (_description, createUpload) => {
  const user = createTestUser(await startTestServer());
  const photoUrl = await uploadPhoto(user);

  const response = await sendPhoto(user, await createUpload()).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['photo']);
  expect((await fetchJson(user, '/me')).photoUrl).toBe(photoUrl);
});

test('refuses a request without the photo field with 422', async () => {
  const user = createTestUser(await startTestServer());

  const response = await user.api.put('/me/photo').send({ photo: 'text' }).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['photo']);
});
