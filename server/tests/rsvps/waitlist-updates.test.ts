import { expect, onTestFinished, test, vi } from 'vitest';

import { SocketRegistry } from '../../src/lib/socket-registry';
import { HOUR_MS, SECOND_MS } from '../../src/shared/durations';
import { setUpFullEvent } from '../support/event-scenarios';
import { connectStream } from '../support/stream-client';

async function setUpWaitlistStreams() {
  const scenario = await setUpFullEvent({ waitlistCount: 3 });
  const streams = await Promise.all(
    scenario.waitlistedUsers.map((user) => connectStream(scenario.server, user)),
  );
  return {
    ...scenario,
    drainStreams: () => Promise.all(streams.map((stream) => stream.drainMessages())),
  };
}

test('sends waitlistMoved only to the users after the one who left', async () => {
  const { event, waitlistedUsers, drainStreams } = await setUpWaitlistStreams();

  await waitlistedUsers[1].api.delete(`${event.path}/rsvp`).expect(200);

  expect(await drainStreams()).toEqual([
    [],
    [],
    [{ type: 'waitlistMoved', eventId: event.id, waitlistPos: 2, waitlistCount: 2 }],
  ]);
});

test('sends the remaining waitlist its positions after a promotion', async () => {
  const { event, confirmedUsers, drainStreams } = await setUpWaitlistStreams();

  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);

  expect((await drainStreams()).slice(1)).toMatchObject([
    [{ waitlistPos: 1 }],
    [{ waitlistPos: 2 }],
  ]);
});

test.each([
  ['the host', ({ event }) => event.host],
  ['a waitlisted user', ({ waitlistedUsers }) => waitlistedUsers[0]],
])('sends %s one eventUpdated for a seat given up and taken again', async (_name, getUser) => {
  const scenario = await setUpFullEvent();
  const { server, event, confirmedUsers } = scenario;
  server.clock.setTime(event.startsAt, -HOUR_MS);
  const stream = await connectStream(server, getUser(scenario));
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => vi.useRealTimers());

  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);
  await confirmedUsers[0].api.post(`${event.path}/rsvp`).expect(200);

  expect(await stream.drainMessages()).toEqual([{ type: 'eventUpdated', eventId: event.id }]);
});

test('sends eventUpdated to the waitlist when the last free seat is taken', async () => {
  const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
  server.clock.setTime(event.startsAt, -HOUR_MS);
  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);
  const stream = await connectStream(server, waitlistedUsers[0]);

  await waitlistedUsers[1].api.post(`${event.path}/rsvp`).expect(200);

  expect(await stream.drainMessages()).toEqual([{ type: 'eventUpdated', eventId: event.id }]);
});

test.each([
  [1, 1],
  [50, 2],
])(
  'sendCoalesced turns %i calls within one interval into %i messages',
  (callCount, expectedCount) => {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    const registry = new SocketRegistry();
    const sendMessage = vi.fn();
    registry.addSubscriber('user', { socket: { once: vi.fn() }, sendMessage });

    for (let index = 0; index < callCount; index++) registry.sendCoalesced('user', {}, SECOND_MS);
    vi.runAllTimers();

    expect(sendMessage).toHaveBeenCalledTimes(expectedCount);
  },
);
