import { createProfileInput } from './test-inputs';
import { fetchJson } from './test-users';

export const ROOM_FIELDS = { role: 'holder', roomRent: 1100, roomAvailable: '2099-02-01' };

export function sendProfile(user, overrides = {}) {
  return user.api.put('/me/profile').send(createProfileInput(overrides));
}

export function patchProfile(user, changes) {
  return user.api.patch('/me/profile').send(changes);
}

export function updatePrivacy(user, changes) {
  return user.api.put('/me/privacy').send(changes).expect(200);
}

export function followUser(follower, followee) {
  return follower.api.post('/follows').send({ followeeId: followee.userId }).expect(200);
}

export function unfollowUser(follower, followee) {
  return follower.api.delete(`/follows/${followee.userId}`).expect(200);
}

export function blockUser(blocker, target) {
  return blocker.api.post('/blocks').send({ targetId: target.userId }).expect(204);
}

export function reportUser(reporter, target, reason = 'Asked for a deposit up front.') {
  return reporter.api.post('/reports').send({ targetId: target.userId, reason }).expect(204);
}

export function fetchProfile(viewer, user) {
  return fetchJson(viewer, `/profiles/${user.userId}`);
}

/** Returns the user ids on one page of a list of profiles. */
export async function fetchUserIds(viewer, requestPath = '/profiles') {
  const { items } = await fetchJson(viewer, requestPath);
  return items.map((profile) => profile.userId);
}
