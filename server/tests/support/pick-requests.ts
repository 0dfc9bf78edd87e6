import { setUpLiveEvent, startRound } from './event-scenarios';
import { fetchJson } from './test-users';

/** Starts round 1 of an event with four checked-in users. */
export async function setUpRunningRound(eventOptions = {}) {
  const { server, event, attendees } = await setUpLiveEvent(eventOptions);
  await startRound(event, 1).expect(200);
  const [first, second, third] = attendees;
  return { server, event, attendees, first, second, third };
}

export function createPick(event, picker, target) {
  return picker.api.put(`${event.path}/picks/${target.userId}`);
}

export function deletePick(event, picker, target) {
  return picker.api.delete(`${event.path}/picks/${target.userId}`);
}

export async function createReciprocalPicks(event, first, second) {
  await createPick(event, first, second).expect(204);
  await createPick(event, second, first).expect(204);
}

export function fetchPicks(user, event) {
  return fetchJson(user, `${event.path}/picks`);
}

export function finishRounds(event) {
  return event.host.api.post(`${event.path}/rounds/finish`).expect(200);
}
