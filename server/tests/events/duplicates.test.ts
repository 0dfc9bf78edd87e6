import { expect, test } from 'vitest';

import { cancelEvent } from '../support/event-scenarios';
import { createDraftEvent, createPublishedEvent } from '../support/test-events';
import { createEventInput } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

test('returns the existing event for a repeated id', async () => {
  const server = await startTestServer();
  const { id, host } = await createPublishedEvent(server);

  const { body } = await host.api.post('/events').send(createEventInput(server, { id }));

  expect((await fetchJson(host, '/me/events')).items).toEqual([body]);
});

test('returns 409 for the id of another host’s event', async () => {
  const server = await startTestServer();
  const { id } = await createDraftEvent(server);
  const otherHost = createTestUser(server, { isHost: true });

  const { body } = await otherHost.api
    .post('/events')
    .send(createEventInput(server, { id }))
    .expect(409);

  expect(body.code).toBe('EVENT_ID_TAKEN');
});

test('returns 422 for a draft with the title, start and venue of a published event', async () => {
  const server = await startTestServer();
  const { host } = await createPublishedEvent(server);

  const { body } = await host.api.post('/events').send(createEventInput(server)).expect(422);

  expect(body.fieldErrors.title).toMatch(/already published/);
});

test('returns 422 for publishing the second of two equal drafts', async () => {
  const server = await startTestServer();
  const { host, path } = await createDraftEvent(server);
  await createPublishedEvent(server, { host });

  const { body } = await host.api.post(`${path}/publish`).expect(422);

  expect(body.fieldErrors.title).toMatch(/already published/);
});

test('publishes an event that equals a cancelled one', async () => {
  const server = await startTestServer();
  const cancelledEvent = await createPublishedEvent(server);
  await cancelEvent(cancelledEvent).expect(200);

  const event = await createPublishedEvent(server, { host: cancelledEvent.host });

  expect(event.status).toBe('published');
});
