import { expect, test } from 'vitest';

import { SERVER_TIME_HEADER } from '../../src/shared/server-time';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

test.each(['/me', '/events/unknown'])('sends the time in milliseconds for %s', async (path) => {
  const server = await startTestServer();
  server.clock.advanceBy(123);

  const { headers } = await createTestUser(server).api.get(path);

  expect(headers[SERVER_TIME_HEADER]).toBe(String(server.clock.now()));
});
