import { expect, test } from 'vitest';

import { loadConfig } from '../../src/config';
import { TEST_ENVIRONMENT } from '../support/test-server';

const REQUIRED_VARIABLES = { ...TEST_ENVIRONMENT, HOUSEWARM_DATA_DIRECTORY: 'data' };

test('defaults to loopback, port 4000 and no trusted proxy', () => {
  expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
    listenAddress: '127.0.0.1',
    port: 4000,
    trustedProxyCount: 0,
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('names the missing variable %s', (name) => {
  expect(() => loadConfig({})).toThrow(`${name} is required`);
});

test.each([
  ['HOUSEWARM_LISTEN_ADDRESS', 'everywhere'],
  ['HOUSEWARM_PORT', 'http'],
  ['HOUSEWARM_PORT', '65536'],
  ['HOUSEWARM_PUBLIC_URL', 'housewarm.example'],
  ['HOUSEWARM_PUBLIC_URL', 'http://housewarm.example'],
  ['HOUSEWARM_PUBLIC_URL', 'http://localhost.example'],
  ['HOUSEWARM_PUBLIC_URL', 'http://192.0.2.7'],
  ['HOUSEWARM_PUBLIC_URL', 'https://housewarm.example/api'],
  ['HOUSEWARM_PUBLIC_URL', 'https://user:password@housewarm.example'],
  ['HOUSEWARM_DATA_DIRECTORY', ' '],
  ['HOUSEWARM_SMTP_URL', 'https://mail.example.com'],
  ['HOUSEWARM_MAIL_FROM', 'Housewarm'],
  ['HOUSEWARM_SUPPORT_EMAIL', 'support'],
  ['HOUSEWARM_TRUSTED_PROXY_COUNT', 'true'],
  ['HOUSEWARM_TRUSTED_PROXY_COUNT', '-1'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test.each([
  ['https://Housewarm.example:443/', 'https://housewarm.example'],
  ['http://localhost:4000', 'http://localhost:4000'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
  ['http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['http://laptop.local:4000', 'http://laptop.local:4000'],
])('reads HOUSEWARM_PUBLIC_URL %s as %s', (value, expectedUrl) => {
  const config = loadConfig({ ...REQUIRED_VARIABLES, HOUSEWARM_PUBLIC_URL: value });

  expect(config.publicUrl).toBe(expectedUrl);
});

test('reports the length of a short secret but not its value', () => {
  const environment = { ...REQUIRED_VARIABLES, HOUSEWARM_HMAC_SECRET: 'short-secret' };

  expect(() => loadConfig(environment)).toThrow(
    /^HOUSEWARM_HMAC_SECRET must be at least 32 characters, received 12$/,
  );
});
