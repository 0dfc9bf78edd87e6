import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { openDatabaseConsole } from '../support/database-console';
import { cancelEvent, shiftTimestamp, updateEvent } from '../support/event-scenarios';
import { createDraftEvent, createPublishedEvent } from '../support/test-events';
import { createEventInput } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

async function setUpHost(eventCount = 0, createEvent = createPublishedEvent) {
  const server = await startTestServer();
  const host = createTestUser(server, { isHost: true });
  const events = [];
  while (events.length < eventCount) {
    events.push(await createEvent(server, { host, title: `Event ${events.length}` }));
  }
  return { server, host, events };
}

test('returns 409 for a 21st draft', async () => {
  const { server, host } = await setUpHost(20, createDraftEvent);

  const { body } = await host.api.post('/events').send(createEventInput(server)).expect(409);

  expect(body.code).toBe('DRAFT_LIMIT_REACHED');
});

test.each([
  [DAY_MS - 1, 409],
  [DAY_MS, 200],
])(
  'answers an 11th publication after %i ms with %i, despite a cancellation',
  async (delayMs, expectedStatus) => {
    const { server, host, events } = await setUpHost(10);
    await cancelEvent(events[0]).expect(200);
    const draft = await createDraftEvent(server, { host });
    server.clock.advanceBy(delayMs);

    const { status } = await host.api.post(`${draft.path}/publish`);

    expect(status).toBe(expectedStatus);
  },
);

test.each([
  [DAY_MS, DAY_MS, []],
  [DAY_MS, DAY_MS + MINUTE_MS, ['endsAt']],
  [731 * DAY_MS, HOUR_MS, []],
  [732 * DAY_MS, HOUR_MS, ['startsAt']],
])(
  'a start in %i ms and a duration of %i ms have the errors %j',
  async (startsInMs, durationMs, expectedFields) => {
    const { server, host } = await setUpHost();
    const input = createEventInput(server, { startsInMs });

    const { body } = await host.api
      .post('/events')
      .send({ ...input, endsAt: shiftTimestamp(input.startsAt, durationMs) });

    expect(Object.keys(body.fieldErrors ?? {})).toEqual(expectedFields);
  },
);

describe('an event stored beyond the schedule limits', () => {
  test.each([
    ['a new title', (event) => updateEvent(event, { title: 'New title' })],
    ['an earlier end', (event) => updateEvent(event, { endsAt: '9995-01-01T00:00:00Z' })],
    ['a cancellation', cancelEvent],
  ])('accepts %s', async (_name, sendRequest) => {
    const { server, events } = await setUpHost(1);
    openDatabaseConsole(server)
      .prepare('UPDATE events SET starts_at = ?, ends_at = ?')
      .run(Date.UTC(9989, 0), Date.UTC(9999, 0));

    const { status } = await sendRequest(events[0]);

    expect(status).toBe(200);
  });
});

describe('a user with 10 future RSVPs', () => {
  async function setUpAttendee() {
    const { server, events } = await setUpHost(10);
    const user = createTestUser(server);
    for (const event of events) await user.api.post(`${event.path}/rsvp`).expect(200);
    const laterEvent = await createPublishedEvent(server, { startsInMs: 9 * DAY_MS });
    return { server, user, joinedEvent: events[0], laterEvent };
  }

  test('gets 409 for another', async () => {
    const { user, laterEvent } = await setUpAttendee();

    const { body } = await user.api.post(`${laterEvent.path}/rsvp`).expect(409);

    expect(body.code).toBe('RSVP_LIMIT_REACHED');
  });

  test('can repeat one of them', async () => {
    const { user, joinedEvent } = await setUpAttendee();

    const { body } = await user.api.post(`${joinedEvent.path}/rsvp`);

    expect(body.state).toBe('confirmed');
  });

  test.each([
    [
      'an RSVP is cancelled',
      ({ user, joinedEvent }) => user.api.delete(`${joinedEvent.path}/rsvp`),
    ],
    ['an event is cancelled', ({ joinedEvent }) => cancelEvent(joinedEvent)],
    ['an event starts', ({ server, joinedEvent }) => server.clock.setTime(joinedEvent.startsAt)],
  ])('can add another once %s', async (_name, endRsvp) => {
    const scenario = await setUpAttendee();
    await endRsvp(scenario);

    const { body } = await scenario.user.api.post(`${scenario.laterEvent.path}/rsvp`);

    expect(body.state).toBe('confirmed');
  });
});

test('refuses a 61st edit in an hour, since each can mail every attendee', async () => {
  const { host, path } = await createPublishedEvent(await startTestServer());
  const renameVenue = (index) => host.api.patch(path).send({ venueName: `Venue ${index}` });
  for (let index = 0; index < 60; index++) await renameVenue(index).expect(200);

  expect((await renameVenue(60)).status).toBe(429);
});
