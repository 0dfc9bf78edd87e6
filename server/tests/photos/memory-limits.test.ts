import { once } from 'node:events';

import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { encodePhoto } from '../../src/features/photos/photo-encoding';
import { removeCompressedPngMetadata } from '../../src/features/photos/upload-format';
import { startPartialRequest } from '../support/partial-request';
import { createImage, sendPhoto, uploadPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';
import { createTestUser, createTestUsers } from '../support/test-users';

/** Resolves once the server waits for the body of a 10 MB upload. */
async function startStalledUpload(server, user) {
  const { request, responsePromise } = startPartialRequest(`${server.url}/me/photo`, user, {
    headers: {
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': 10 * 1024 * 1024,
      Expect: '100-continue',
    },
  });
  responsePromise.catch(() => undefined);
  await once(request, 'continue');
  return request;
}

test.each([
  [
    'a 16-bit PNG',
    2501,
    2501,
    (image) => image.ensureAlpha().toColourspace('rgb16').png({ compressionLevel: 1 }),
  ],
  ['a progressive JPEG', 2890, 2890, (image) => image.jpeg({ progressive: true })],
  ['a WebP', 3540, 3540, (image) => image.webp({ effort: 0 })],
  ['a PNG', 8193, 1, (image) => image.png()],
])('refuses %s of %i × %i pixels', async (_description, width, height, setFormat) => {
  const upload = await setFormat(createImage({ width, height })).toBuffer();

  await expect(encodePhoto(upload)).rejects.toThrow(`At ${width} × ${height} pixels`);
});

test('accepts the baseline JPEG of a 48-megapixel camera', async () => {
  const upload = await createImage({ width: 8064, height: 6048 })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  const jpeg = await encodePhoto(upload, 1600);

  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1600, height: 1200 });
});

test('removes the compressed text of a PNG and keeps its color profile and pixels', async () => {
  const upload = await createImage().withIccProfile('p3').withXmp('<x:xmpmeta/>').png().toBuffer();
  expect(upload.toString('latin1')).toMatch(/[iz]TXt/);

  const png = removeCompressedPngMetadata(upload);

  expect(png.toString('latin1')).not.toMatch(/[iz]TXt/);
  expect((await sharp(png).metadata()).hasProfile).toBe(true);
  expect(await sharp(png).raw().toBuffer()).toEqual(await sharp(upload).raw().toBuffer());
});

test('decodes one photo at a time, also after a failure', async () => {
  const upload = await createImage().jpeg().toBuffer();
  const readMetadata = vi.spyOn(sharp.prototype, 'metadata');
  onTestFinished(() => readMetadata.mockRestore());

  const uploads = [upload.subarray(0, 20), ...Array(8).fill(upload)];
  const [failingPromise, ...jpegPromises] = uploads.map((bytes) => encodePhoto(bytes));

  await expect(failingPromise).rejects.toThrow('couldn’t read');
  expect(readMetadata.mock.calls.length).toBeLessThanOrEqual(2);
  expect(await Promise.all(jpegPromises)).toHaveLength(8);
});

test('refuses an upload while 20 MB are buffered, until a client disconnects', async () => {
  const server = await startTestServer();
  const [user, ...otherUsers] = createTestUsers(server, 3);
  const [request] = await Promise.all(otherUsers.map((other) => startStalledUpload(server, other)));

  const response = await sendPhoto(user, await createImage().jpeg().toBuffer());
  request.destroy();

  expect([response.status, response.body.code]).toEqual([503, 'PHOTO_QUEUE_FULL']);
  await vi.waitFor(() => uploadPhoto(user), { timeout: 10_000, interval: 400 });
});

test('limits one user to 10 MB of the buffer', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  await startStalledUpload(server, user);

  await sendPhoto(user, await createImage().jpeg().toBuffer()).expect(503);
  await uploadPhoto(createTestUser(server));
});
