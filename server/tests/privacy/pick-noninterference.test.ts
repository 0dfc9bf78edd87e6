import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import { createPick, fetchPicks, finishRounds, setUpRunningRound } from '../support/pick-requests';
import { reportUser } from '../support/profile-requests';
import { connectStream } from '../support/stream-client';

const EVENT_SUBPATHS = [
  '',
  '/picks',
  '/plan',
  '/rounds/current',
  '/attendees',
  '/met-profiles',
  '/summary',
];

async function readResponses(observers, event, picker) {
  const requestPaths = [
    ...EVENT_SUBPATHS.map((subpath) => event.path + subpath),
    ...['/me/export', '/me/events', '/notifications', '/profiles', '/conversations'],
    `/profiles/${picker.userId}`,
  ];
  const responses = [];
  for (const observer of observers) {
    for (const requestPath of requestPaths) {
      const { status, text } = await observer.api.get(requestPath);
      responses.push({ requestPath, status, text });
    }
  }
  return responses;
}

test.each([
  ['during a round', () => {}],
  ['after the finish', ({ event }) => finishRounds(event)],
  ['after the end', ({ server, event }) => server.clock.setTime(event.endsAt, DAY_MS + HOUR_MS)],
])('a one-sided pick %s changes nothing that another user receives', async (_name, arrange) => {
  const scenario = await setUpRunningRound();
  const { server, event, first, second, third } = scenario;
  const observers = [second, third, event.host];
  await createPick(event, second, third).expect(204);
  await arrange(scenario);
  await server.runJobs();
  const expectedResponses = await readResponses(observers, event, first);
  const expectedMailCount = server.mailer.sentMessages.length;
  const streams = await Promise.all(observers.map((user) => connectStream(server, user)));

  await createPick(event, first, second).expect(204);
  await server.runJobs();

  expect(await readResponses(observers, event, first)).toEqual(expectedResponses);
  for (const stream of streams) expect(await stream.drainMessages()).toEqual([]);
  expect(server.mailer.sentMessages).toHaveLength(expectedMailCount);
});

test('a reciprocated pick changes nothing for the first picker before the finish', async () => {
  const { server, event, first, second } = await setUpRunningRound();
  await createPick(event, second, first).expect(204);
  await server.runJobs();
  const expectedResponses = await readResponses([second, event.host], event, first);

  await createPick(event, first, second).expect(204);
  await server.runJobs();

  expect(await readResponses([second, event.host], event, first)).toEqual(expectedResponses);
});

test('a report leaves the picks of its target unchanged', async () => {
  const { event, first, second } = await setUpRunningRound();
  await createPick(event, second, first).expect(204);

  await reportUser(first, second);

  expect((await fetchPicks(second, event)).pendingUserIds).toEqual([first.userId]);
});
