import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { cancelEvent } from '../support/event-scenarios';
import { createDraftEvent, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const HOST_REQUESTS = [
  ['patch', '', { title: 'Another title' }],
  ['delete', '', undefined],
  ['post', '/publish', undefined],
  ['post', '/cancel', undefined],
  ['get', '/attendees', undefined],
  ['put', '/attendees/user-id', { attendance: 'checkedIn' }],
  ['post', '/rounds', { roundNumber: 1 }],
  ['get', '/rounds/current', undefined],
  ['patch', '/rounds/current', { isPaused: true }],
  ['post', '/rounds/finish', undefined],
  ['get', '/summary', undefined],
];

test.each(HOST_REQUESTS)(
  'returns 403 to another host for %s /events/{id}%s',
  async (method, suffix, body) => {
    const server = await startTestServer();
    const event = await createPublishedEvent(server);
    const otherHost = createTestUser(server, { isHost: true });

    const response = await otherHost.api[method](`${event.path}${suffix}`).send(body);

    expect(response.status).toBe(403);
  },
);

test('returns 403 for every host request after the host role is revoked', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);

  openDatabaseConsole(server).exec('UPDATE users SET is_host = 0');

  for (const [method, suffix, body] of HOST_REQUESTS) {
    const response = await event.host.api[method](`${event.path}${suffix}`).send(body);
    expect(response.status, `${method} ${suffix}`).toBe(403);
  }
});

test.each([
  ['get', ''],
  ['post', '/rsvp'],
  ['post', '/publish'],
])(
  'returns the 404 of an unknown id for %s /events/{id}%s on a draft of another host',
  async (method, suffix) => {
    const server = await startTestServer();
    const draft = await createDraftEvent(server);
    const otherHost = createTestUser(server, { isHost: true });

    const draftResponse = await otherHost.api[method](`${draft.path}${suffix}`).expect(404);
    const unknownResponse = await otherHost.api[method](`/events/unknown${suffix}`).expect(404);

    expect(draftResponse.body).toEqual(unknownResponse.body);
  },
);

test('keeps a cancelled draft hidden from other users', async () => {
  const server = await startTestServer();
  const draft = await createDraftEvent(server);
  await cancelEvent(draft).expect(200);

  const response = await createTestUser(server).api.get(draft.path);

  expect(response.status).toBe(404);
});
