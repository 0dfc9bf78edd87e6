import { fetchJson } from './test-users';

export function fetchPlan(user, event) {
  return fetchJson(user, `${event.path}/plan`);
}

export async function fetchAttendees(event) {
  return (await fetchJson(event.host, `${event.path}/attendees?limit=100`)).items;
}

export function addWalkIn(event, fields = {}) {
  return event.host.api
    .post(`${event.path}/walk-ins`)
    .send({ firstName: 'Kofi', role: 'seeker', isAdult: true, ...fields });
}

export function blockUser(user, { userId }) {
  return user.api.post('/blocks').send({ targetId: userId }).expect(204);
}

export function getPairKey(userIds) {
  return userIds.toSorted().join();
}

export function listPairKeys(rounds) {
  return rounds.flatMap(({ pairs }) => pairs.map((pair) => getPairKey(pair.userIds)));
}
