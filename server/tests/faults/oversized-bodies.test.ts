import { gzipSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import { MAX_PHOTO_MEGABYTES } from '../../src/shared/limits';
import { startPartialRequest } from '../support/partial-request';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const BODY_TYPES = [
  {
    requestPath: '/me/privacy',
    contentType: 'application/json',
    bodyPrefix: '{"contactText":"',
    oversizedByteCount: 65 * KILOBYTE,
    expectedCode: 'BODY_TOO_LARGE',
  },
  {
    requestPath: '/me/photo',
    contentType: 'multipart/form-data; boundary=boundary',
    bodyPrefix: '--boundary\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n',
    oversizedByteCount: (MAX_PHOTO_MEGABYTES + 1) * MEGABYTE,
    expectedCode: 'PHOTO_TOO_LARGE',
  },
];

// These requests never end, so a response proves that the server did not wait for the whole body.
describe.each(BODY_TYPES)('PUT $requestPath', (bodyType) => {
  const expectedResponse = { status: 413, body: { code: bodyType.expectedCode } };

  async function startUpload(headers) {
    const server = await startTestServer();
    return startPartialRequest(server.url + bodyType.requestPath, createTestUser(server), {
      headers: { 'Content-Type': bodyType.contentType, Connection: 'keep-alive', ...headers },
    });
  }

  test('returns 413 for an oversized Content-Length before the body is sent', async () => {
    const { responsePromise } = await startUpload({
      'Content-Length': bodyType.oversizedByteCount,
    });

    expect(await responsePromise).toMatchObject(expectedResponse);
  });

  test('returns 413 for an unfinished chunked body that exceeds the limit', async () => {
    const { request, responsePromise } = await startUpload({ 'Transfer-Encoding': 'chunked' });

    request.write(bodyType.bodyPrefix + 'x'.repeat(bodyType.oversizedByteCount));

    expect(await responsePromise).toMatchObject(expectedResponse);
  });
});

test.each([
  { byteCount: 64 * KILOBYTE, expectedStatus: 200 },
  { byteCount: 64 * KILOBYTE + 1, expectedStatus: 413 },
])(
  'returns $expectedStatus for $byteCount bytes of JSON',
  async ({ byteCount, expectedStatus }) => {
    const user = createTestUser(await startTestServer());

    const body = '{"isPaused":true}'.padEnd(byteCount);
    const response = await user.api.put('/me/privacy').type('json').send(body);

    expect(response.status).toBe(expectedStatus);
  },
);

test('returns 413 for a small gzip body that decompresses past the limit', async () => {
  const server = await startTestServer();
  const { request, responsePromise } = startPartialRequest(
    `${server.url}/me/privacy`,
    createTestUser(server),
    { headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' } },
  );

  request.end(gzipSync('{}'.padEnd(10 * MEGABYTE)));

  expect(await responsePromise).toMatchObject({ status: 413, body: { code: 'BODY_TOO_LARGE' } });
});
