import { HOUR_MS } from '../../src/shared/durations';
import { API_OPERATIONS, fillPath } from './access-levels';
import { followUser } from './profile-requests';
import { createPublishedEvent } from './test-events';
import { uploadPhoto } from './test-photos';
import { createMutualFollow, createTestUser, createTestUsers } from './test-users';

const LOWEST_SCORING_FIELDS = {
  sleep: 'late',
  cleanliness: 1,
  social: 1,
  guests: 1,
  noise: 1,
  smoking: 'yes',
  budgetMin: 1,
  budgetMax: 2,
  moveInFrom: '2099-12-01',
  moveInTo: '2099-12-31',
};

const QUERIES_BY_PATH = {
  '/profiles': [
    '',
    'limit=1',
    'role=holder',
    'hasBudgetOverlap=true',
    'isPetCompatible=true',
    'isViable=true',
    'isViable=true&searchText=bread',
    'searchText=bread',
    'searchText=nurse',
    'geohash5=dr5rm',
    // 2, 5 and 10 km from the center of the subject's cell, so that a band boundary crosses it.
    'near=40.7031,-73.9435',
    'near=40.7301,-73.9435',
    'near=40.7750,-73.9435',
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
  // The host ranks last in Discover, so a cursor, which holds a score, follows the subject.
  const host = createTestUser(server, { isHost: true, ...LOWEST_SCORING_FIELDS });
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

function listRequestPaths(
  path,
  { subject, liveEvent, upcomingEvent, photoUrl, roomPhotoUrls = [] },
) {
  if (path === '/photos/{id}') return [photoUrl];
  if (path === '/room-photos/{id}') {
    return roomPhotoUrls.flatMap((url) => [url, `${url}?size=small`]);
  }
  if (path in QUERIES_BY_PATH) return QUERIES_BY_PATH[path].map((query) => `${path}?${query}`);
  return [liveEvent, upcomingEvent].map(({ id }) => fillPath(path, { id, userId: subject.userId }));
}

/** Requests every page of every GET route in openapi.json. Returns "status body" by request path. */
export async function fetchAllResponses(viewer, scenario) {
  const requestPaths = API_OPERATIONS.filter(({ method }) => method === 'get').flatMap(({ path }) =>
    listRequestPaths(path, scenario),
  );
  const responses = {};
  const pendingPaths = new Set(requestPaths);
  for (const requestPath of pendingPaths) {
    const { status, text, body } = await viewer.api.get(requestPath);
    if (![200, 403, 404].includes(status)) throw new Error(`GET ${requestPath} returned ${status}`);
    responses[requestPath] = `${status} ${text ?? body.toString('base64')}`;
    if (body.nextCursor) {
      pendingPaths.add(`${requestPath.split('&cursor=')[0]}&cursor=${body.nextCursor}`);
    }
  }
  return responses;
}

/** Lists the request paths whose response to viewer holds the subject's user id. */
export async function listPathsShowingSubject(viewer, scenario) {
  const responses = await fetchAllResponses(viewer, scenario);
  return Object.keys(responses).filter((path) => responses[path].includes(scenario.subject.userId));
}
