import { ApiError } from '@/services/api/ApiErrors';
import type { InMemoryRouter } from '@/tests/in-memory-api/in-memory-router';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import type { FollowState, Profile } from '@/types/api.generated';
import {
  applyFollowing,
  RELATIONSHIP_FLAGS,
  type RelationshipType,
  UNCONNECTED_STATE,
} from '@/utils/connections/follow-state';

const BLOCKED_AT = '2026-01-15T17:00:00.000Z';

type ConnectionState = { profiles: Profile[]; blockedProfiles: Profile[] };

function getProfile(profiles: Profile[], userId: string): Profile {
  const profile = profiles.find((candidate) => candidate.userId === userId);
  if (profile) return profile;
  throw new ApiError(404, { code: 'PROFILE_NOT_FOUND', message: 'This profile isn’t available.' });
}

function moveProfile(userId: string, source: Profile[], destination: Profile[]): void {
  const profile = getProfile(source, userId);
  source.splice(source.indexOf(profile), 1);
  destination.push({ ...profile, ...UNCONNECTED_STATE });
}

export function addConnectionHandlers(router: InMemoryRouter, state: ConnectionState): void {
  const listConnections = (relationshipType: RelationshipType) =>
    state.profiles.filter((profile) => profile[RELATIONSHIP_FLAGS[relationshipType]]);

  function setFollowing(userId: string, isFollowing: boolean): FollowState {
    const profile = getProfile(state.profiles, userId);
    Object.assign(profile, applyFollowing(profile, isFollowing));
    if (!profile.isMutual)
      Object.assign(profile, { contactText: undefined, sharedEvent: undefined });
    return { isFollowing, isFollower: profile.isFollower, isMutual: profile.isMutual };
  }

  router.setHandler('get', '/follows', ({ query }) => ({
    items: query ? listConnections(query.relationshipType) : [],
    nextCursor: null,
    counts: {
      following: listConnections('following').length,
      followers: listConnections('followers').length,
      mutual: listConnections('mutual').length,
    },
  }));
  router.setHandler('post', '/follows', ({ body }) => setFollowing(body.followeeId, true));
  router.setHandler('delete', '/follows/{userId}', ({ path }) => setFollowing(path.userId, false));
  router.setHandler('get', '/blocks', () => ({
    items: state.blockedProfiles.map(({ userId, firstName }) => ({
      userId,
      firstName,
      blockedAt: BLOCKED_AT,
    })),
    nextCursor: null,
  }));
  router.setHandler('post', '/blocks', ({ body: { targetId } }) => {
    if (state.profiles.some(({ userId }) => userId === targetId))
      moveProfile(targetId, state.profiles, state.blockedProfiles);
    else state.blockedProfiles.push(createProfile({ userId: targetId, firstName: '' }));
  });
  router.setHandler('delete', '/blocks/{userId}', ({ path }) =>
    moveProfile(path.userId, state.blockedProfiles, state.profiles),
  );
  router.setHandler('post', '/reports', () => {});
}
