import { expect, test } from 'vitest';

import { createDraftEvent, createPublishedEvent } from '../support/test-events';
import { createEventInput } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

test('creates a draft with roundCount 10 and the time zone of the venue', async () => {
  const server = await startTestServer();

  const event = await createDraftEvent(server, { lat: 52.52, lng: 13.405 });

  expect(event).toMatchObject({
    status: 'draft',
    hostId: event.host.userId,
    roundCount: 10,
    timeZone: 'Europe/Berlin',
    geohash5: 'u33dc',
    confirmedCount: 0,
    rsvp: null,
  });
});

test('returns 403 when a user without the host role creates an event', async () => {
  const server = await startTestServer();

  const response = await createTestUser(server).api.post('/events').send(createEventInput(server));

  expect(response.status).toBe(403);
});

test.each([
  ['title', 'shorter than 3 characters after trimming', ' ab '],
  ['title', 'longer than 80 characters', 'x'.repeat(81)],
  ['description', 'longer than 1000 characters', 'x'.repeat(1001)],
  ['venueName', 'blank', ' '],
  ['venueAddress', 'missing', undefined],
  ['lat', 'above 90', 91],
  ['capacity', 'below 4', 3],
  ['capacity', 'above 60', 61],
  ['capacity', 'fractional', 4.5],
  ['roundMinutes', 'below 3', 2],
  ['roundMinutes', 'above 10', 11],
  ['roundCount', 'below 1', 0],
  ['startsAt', 'in the past', '2020-01-01T00:00:00Z'],
  ['startsAt', 'without a UTC offset', '2027-01-10T19:00:00'],
  ['endsAt', 'a nonexistent date', '2027-02-30T19:00:00Z'],
  ['endsAt', 'before startsAt', '2027-01-09T00:00:00Z'],
])('returns 422 when %s is %s', async (field, _description, value) => {
  const server = await startTestServer();
  const host = createTestUser(server, { isHost: true });

  const { body } = await host.api
    .post('/events')
    .send(createEventInput(server, { [field]: value }))
    .expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

test('counts the length of title in code points', async () => {
  const server = await startTestServer();

  const event = await createDraftEvent(server, { title: '🏠'.repeat(80) });

  expect(event.title).toBe('🏠'.repeat(80));
});

test('converts a timestamp with a UTC offset to UTC', async () => {
  const server = await startTestServer();

  const event = await createDraftEvent(server, { startsAt: '2027-01-10T19:00:00-05:00' });

  expect(event.startsAt).toBe('2027-01-11T00:00:00.000Z');
});

test('creates one event when the request is replayed', async () => {
  const server = await startTestServer();
  const host = createTestUser(server, { isHost: true });
  const sendRequest = () =>
    host.api.post('/events').set('Idempotency-Key', 'create-1').send(createEventInput(server));

  await sendRequest().expect(200);
  const replay = await sendRequest().expect(200);

  expect((await fetchJson(host, '/me/events')).items).toEqual([replay.body]);
});

test('deletes a draft', async () => {
  const server = await startTestServer();
  const event = await createDraftEvent(server);

  await event.host.api.delete(event.path).expect(204);

  expect((await fetchJson(event.host, '/me/events')).items).toEqual([]);
});

test('returns 409 when a published event is deleted', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);

  const { body } = await event.host.api.delete(event.path).expect(409);

  expect(body.code).toBe('EVENT_PUBLISHED');
});
