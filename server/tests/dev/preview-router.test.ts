import { expect, test } from 'vitest';

import { signInWithDevCode, startEmptyDevServer } from './dev-server-fixture';

const EMAIL = 'ana@example.com';

test('returns the latest code that the SMTP server received', async () => {
  const server = await startEmptyDevServer();
  const firstSession = await signInWithDevCode(server, EMAIL);

  const secondSession = await signInWithDevCode(server, EMAIL);

  expect(secondSession.userId).toBe(firstSession.userId);
});

test('returns 404 for an address that has received no code', async () => {
  const { api } = await startEmptyDevServer();

  const response = await api.get(`/dev/sign-in-codes/${EMAIL}`).expect(404);

  expect(response.body.code).toBe('CODE_NOT_FOUND');
});

test.each([
  ['Origin', 'https://example.com'],
  ['Origin', 'null'],
  ['Host', 'example.com'],
])('withholds the code when the %s header is %s', async (headerName, headerValue) => {
  const { api } = await startEmptyDevServer();
  await api.post('/auth/code').send({ email: EMAIL }).expect(204);

  const response = await api.get(`/dev/sign-in-codes/${EMAIL}`).set(headerName, headerValue);

  expect(response).toMatchObject({ status: 403, body: { code: 'LOCALHOST_ONLY' } });
});

test('lets a localhost origin read responses and Retry-After', async () => {
  const { api } = await startEmptyDevServer();

  const { headers } = await api.get('/health').set('Origin', 'http://localhost:8082');

  expect(headers['access-control-allow-origin']).toBe('http://localhost:8082');
  expect(headers['access-control-expose-headers']).toContain('Retry-After');
});

test('sends no CORS header to another origin', async () => {
  const { api } = await startEmptyDevServer();

  const { headers } = await api.get('/health').set('Origin', 'https://example.com');

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
