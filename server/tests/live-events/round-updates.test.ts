import { expect, test } from 'vitest';

import { fetchCurrentRound, setUpLiveEvent, startRound } from '../support/event-scenarios';
import { addWalkIn } from '../support/live-event-requests';
import { finishRounds, setUpRunningRound } from '../support/pick-requests';
import { blockUser, updatePrivacy } from '../support/profile-requests';
import { connectStream } from '../support/stream-client';
import { createMutualFollow, fetchJson } from '../support/test-users';

// The response passes through its schema, so equality also shows that the message has no other field.
test('sends each attendee one message a round, equal to their own response', async () => {
  const { server, event, attendees } = await setUpLiveEvent();
  const [first, second, third, fourth] = attendees;
  await createMutualFollow(first, second);
  await updatePrivacy(second, { fieldVisibility: { budget: 'mutual' }, contactText: '@second' });
  await first.api.put(`/notes/${third.userId}`).send({ text: 'Cooks' }).expect(200);
  await blockUser(third, fourth);
  await addWalkIn(event).expect(200);
  await fetchCurrentRound(event.host, event);
  const streams = await Promise.all(attendees.map((user) => connectStream(server, user)));

  for (const roundNumber of [1, 2, 3, 4]) {
    await startRound(event, roundNumber).expect(200);

    for (const [index, attendee] of attendees.entries()) {
      const round = await fetchCurrentRound(attendee, event);
      expect(await streams[index].drainMessages()).toEqual([
        { type: 'eventUpdated', eventId: event.id, round },
      ]);
    }
  }
});

test('lists the tables so far in startedTables', async () => {
  const { event, first } = await setUpRunningRound();
  const { startedTables, nextTables } = await fetchCurrentRound(first, event);

  await startRound(event, 2).expect(200);

  expect(startedTables).toHaveLength(1);
  expect((await fetchCurrentRound(first, event)).startedTables).toEqual([
    ...startedTables,
    nextTables[0],
  ]);
});

test('gives partnerNote to its author only', async () => {
  const { event, first, second } = await setUpRunningRound({ attendeeCount: 2 });

  await first.api.put(`/notes/${second.userId}`).send({ text: 'Cooks' }).expect(200);

  expect((await fetchCurrentRound(first, event)).partnerNote).toBe('Cooks');
  expect((await fetchCurrentRound(second, event)).partnerNote).toBe('');
});

test('sets areRoundsFinished on the event from the finish until a further round', async () => {
  const { event, first } = await setUpRunningRound();

  await finishRounds(event);
  expect((await fetchJson(first, event.path)).areRoundsFinished).toBe(true);

  await startRound(event, 2).expect(200);
  expect((await fetchJson(first, event.path)).areRoundsFinished).toBe(false);
});
