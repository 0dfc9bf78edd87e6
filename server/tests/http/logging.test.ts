import { pino } from 'pino';
import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { sendProfile } from '../support/profile-requests';
import { requestCode, TEST_EMAIL, verifyCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const PROFILE_FIELDS = {
  firstName: 'Quillon',
  searchArea: { lat: 40.687654, lng: -73.941234, radiusKm: 5 },
};
const PERSONAL_DATA = /Quillon|40\.687654|73\.941234|maya@example\.com/;

async function startLoggingServer(options = {}) {
  const lines = [];
  const loggerOptions = { level: 'trace', base: null, timestamp: false };
  const logger = pino(loggerOptions, { write: (line) => lines.push(line) });
  const server = await startTestServer({ ...options, logger });
  async function stopAndReadLog() {
    await server.stop();
    return lines.join('');
  }
  return { server, stopAndReadLog };
}

test('logs request paths without emails, codes, tokens, names or coordinates', async () => {
  const { server, stopAndReadLog } = await startLoggingServer();
  const user = createTestUser(server, { email: TEST_EMAIL });
  const code = await requestCode(server);
  const { body: session } = await verifyCode(server, code).expect(200);
  await sendProfile(user, PROFILE_FIELDS).expect(200);
  await user.api.get('/profiles?near=40.687654,-73.941234&searchText=Quillon').expect(200);
  await user.api.put('/me/profile').type('json').send('{"firstName": "Quillon"').expect(400);

  const logText = await stopAndReadLog();

  expect(logText).toContain('"/profiles"');
  expect(logText).not.toMatch(PERSONAL_DATA);
  for (const secret of [code, session.token, user.token]) expect(logText).not.toContain(secret);
});

test('logs a failed query without its parameters', async () => {
  const { server, stopAndReadLog } = await startLoggingServer();
  const user = createTestUser(server);
  openDatabaseConsole(server).exec(`
    CREATE TRIGGER fail_update BEFORE UPDATE ON search_areas
    BEGIN SELECT RAISE(ABORT, 'injected failure'); END`);
  await sendProfile(user, PROFILE_FIELDS).expect(500);

  const logText = await stopAndReadLog();

  expect(logText).toContain('injected failure');
  expect(logText).not.toMatch(PERSONAL_DATA);
});

test('logs an SMTP failure without the recipient that its message quotes', async () => {
  const smtpError = Object.assign(new Error(`550 ${TEST_EMAIL} rejected`), { code: 'EENVELOPE' });
  const mailer = { sendMail: () => Promise.reject(smtpError) };
  const { server, stopAndReadLog } = await startLoggingServer({ mailer });
  await server.api.post('/auth/code').send({ email: TEST_EMAIL }).expect(503);

  const logText = await stopAndReadLog();

  expect(logText).toContain('EENVELOPE');
  expect(logText).not.toMatch(PERSONAL_DATA);
});
