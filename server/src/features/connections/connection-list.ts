import { mapPage, type Page, type PageRequest, selectPage } from '../../lib/pagination';
import type { AppContext } from '../app-context';
import { type EventSummary, findEventSummary } from '../events/event-summary';
import { listMembers } from '../messages/conversation-members';
import { getProfileView, type ProfileView } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { findSourceEventId } from '../relationships/relationships';

export const RELATIONSHIP_TYPES = ['following', 'followers', 'mutual'] as const;

type RelationshipType = (typeof RELATIONSHIP_TYPES)[number];
type Connection = ProfileView & { sourceEvent?: EventSummary };

export function listConnections(
  context: AppContext,
  viewer: Viewer,
  query: PageRequest & { relationshipType: RelationshipType },
): Page<Connection> & { counts: Record<RelationshipType, number> } {
  const { following, followers, mutualIds } = viewer;
  const userIds = [...{ following, followers, mutual: mutualIds }[query.relationshipType].keys()];

  const members = query.relationshipType === 'mutual' ? listMembers(context, viewer.userId) : [];
  const messageTimes = new Map(members.map((member) => [member.otherUserId, member.lastMessageAt]));

  const page = selectPage(userIds, query, (userId) => {
    const latestActivityAt = Math.max(
      following.get(userId)?.createdAt ?? 0,
      followers.get(userId)?.createdAt ?? 0,
      messageTimes.get(userId) ?? 0,
    );
    return { sortValue: -latestActivityAt, id: userId };
  });

  function createConnection(userId: string): Connection {
    const sourceEventId = findSourceEventId(viewer, userId);
    return {
      ...getProfileView(context, viewer, userId),
      sourceEvent: sourceEventId ? findEventSummary(context, sourceEventId) : undefined,
    };
  }

  return {
    ...mapPage(page, createConnection),
    counts: { following: following.size, followers: followers.size, mutual: mutualIds.size },
  };
}
