import { expect, test } from 'vitest';

import { PAGE_OPERATIONS } from '../../src/pages/page-routes';
import { API_ROUTES } from '../../src/routes/api-routes';
import { API_OPERATIONS, fillPath } from '../support/access-levels';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { createEventInput } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const PROTECTED_OPERATIONS = API_OPERATIONS.filter(({ access }) => access !== 'public');
const HOST_OPERATIONS = API_OPERATIONS.filter(({ access }) => access === 'host');
const EVENT_HOST_OPERATIONS = HOST_OPERATIONS.filter(({ path }) => path.includes('{id}'));

function formatOperations(operations) {
  return operations.map(({ method, path, access }) => `${method} ${path} ${access}`).sort();
}

/** Sends a request about another host's event, with a body that is valid for every host route. */
async function sendHostRequest({ method, path }, userOptions) {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const [{ userId }] = await createAttendees(server, event, 1);
  const body = {
    ...createEventInput(server),
    attendance: 'checkedIn',
    text: 'Hello',
    roundNumber: 1,
    isPaused: true,
    firstName: 'Kofi',
    role: 'seeker',
    isAdult: true,
  };
  const { api } = createTestUser(server, userOptions);
  return api[method](fillPath(path, { id: event.id, userId })).send(body);
}

test('openapi.json lists every route with its access level', () => {
  expect(formatOperations(API_OPERATIONS)).toEqual(
    formatOperations([...API_ROUTES, ...PAGE_OPERATIONS]),
  );
});

test('only health, the invitation and legal pages and sign-in are public', () => {
  const publicOperations = API_OPERATIONS.filter(({ access }) => access === 'public');

  expect(publicOperations.map(({ path }) => path).sort()).toEqual([
    '/auth/code',
    '/auth/link',
    '/auth/link/verify',
    '/auth/verify',
    '/e/{code}',
    '/health',
    '/privacy',
    '/terms',
  ]);
});

test.each(PROTECTED_OPERATIONS)(
  '$method $path refuses a missing or unknown token',
  async ({ method, path }) => {
    const { api } = await startTestServer();

    const responses = [
      await api[method](fillPath(path, {})),
      await api[method](fillPath(path, {})).auth('unknown-token', { type: 'bearer' }),
    ];

    expect(responses.map((response) => response.status)).toEqual([401, 401]);
  },
);

test.each(HOST_OPERATIONS)('$method $path refuses a user who is not a host', async (operation) => {
  const { status, body } = await sendHostRequest(operation, { isHost: false });

  expect([status, body.code]).toEqual([403, 'HOST_ROLE_REQUIRED']);
});

test.each(EVENT_HOST_OPERATIONS)('$method $path refuses another host', async (operation) => {
  const { status, body } = await sendHostRequest(operation, { isHost: true });

  expect([status, body.code]).toEqual([403, 'NOT_EVENT_HOST']);
});
