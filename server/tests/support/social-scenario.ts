import { HOUR_MS } from '../../src/shared/durations';
import { API_OPERATIONS, fillPath } from './access-levels';
import { followUser } from './profile-requests';
import { createPublishedEvent } from './test-events';
import { uploadPhoto } from './test-photos';
import { createMutualFollow, createTestUser, createTestUsers } from './test-users';

const QUERIES_BY_PATH = {
  '/profiles': [
    '',
    'limit=1',
    'role=holder',
    'hasBudgetOverlap=true',
    'isPetCompatible=true',
    'searchText=bread',
    'searchText=nurse',
    'geohash5=dr5rm',
    // From these points, each band boundary and the range boundary cross the subject's cell.
    'near=40.707,-73.94',
    'near=40.734,-73.94',
    'near=40.779,-73.94',
  ],
  '/follows': ['following', 'followers', 'mutual'].map((type) => `relationshipType=${type}`),
  '/neighborhood': ['near=40.6872,-73.9418'],
};

/**
 * Creates a subject who appears in every kind of response: with a photo, a mutual follow, a
 * one-way follow, an upcoming event, and a live event whose last round paired them with followee.
 */
export async function createSocialScenario(server, subjectOptions = {}) {
  const subject = createTestUser(server, subjectOptions);
  const [mutualUser, followee, ...otherUsers] = createTestUsers(server, 5);
  const host = createTestUser(server, { isHost: true });
  const liveEvent = await createPublishedEvent(server, { host, startsInMs: HOUR_MS });
  const upcomingEvent = await createPublishedEvent(server, { host, capacity: 10 });
  const photoUrl = await uploadPhoto(subject);
  await createMutualFollow(subject, mutualUser);
  await followUser(subject, followee);

  const attendees = [subject, followee, mutualUser];
  for (const user of attendees) await user.api.post(`${liveEvent.path}/rsvp`).expect(200);
  for (const user of [...attendees, ...otherUsers]) {
    await user.api.post(`${upcomingEvent.path}/rsvp`).expect(200);
  }

  function checkInUser({ userId }) {
    const attendeePath = `${liveEvent.path}/attendees/${userId}`;
    return host.api.put(attendeePath).send({ attendance: 'checkedIn' }).expect(204);
  }
  server.clock.setTime(liveEvent.startsAt);
  await checkInUser(subject);
  await checkInUser(followee);
  await host.api.post(`${liveEvent.path}/rounds`).send({ roundNumber: 1 }).expect(200);
  await checkInUser(mutualUser);
  await host.api.post(`${liveEvent.path}/rounds/finish`).expect(200);

  return { subject, mutualUser, followee, host, liveEvent, upcomingEvent, photoUrl };
}

function listRequestPaths(path, { subject, liveEvent, upcomingEvent, photoUrl }) {
  if (path === '/photos/{id}') return [photoUrl];
  if (path in QUERIES_BY_PATH) return QUERIES_BY_PATH[path].map((query) => `${path}?${query}`);
  return [liveEvent, upcomingEvent].map(({ id }) => fillPath(path, { id, userId: subject.userId }));
}

/** Requests every GET route in openapi.json. Returns "status body" by request path. */
export async function fetchAllResponses(viewer, scenario) {
  const requestPaths = API_OPERATIONS.filter(({ method }) => method === 'get').flatMap(({ path }) =>
    listRequestPaths(path, scenario),
  );
  const responses = {};
  for (const requestPath of new Set(requestPaths)) {
    const { status, text, body } = await viewer.api.get(requestPath);
    if (![200, 403, 404].includes(status)) throw new Error(`GET ${requestPath} returned ${status}`);
    responses[requestPath] = `${status} ${text ?? body.toString('base64')}`;
  }
  return responses;
}

/** Lists the request paths whose response to viewer holds the subject's user id. */
export async function listPathsShowingSubject(viewer, scenario) {
  const responses = await fetchAllResponses(viewer, scenario);
  return Object.keys(responses).filter((path) => responses[path].includes(scenario.subject.userId));
}
