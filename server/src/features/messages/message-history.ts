import type { AppContext } from '../app-context';
import { findEventSummary } from '../events/event-summary';
import { getAccessibleRecord } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { findSourceEventId } from '../relationships/relationships';
import { findMember } from './conversation-members';
import { listLatestMessages } from './message-records';

/** cursor is a sequence number, below which the page starts. */
export function listMessages(
  context: AppContext,
  viewer: Viewer,
  otherUserId: string,
  { cursor, limit }: { cursor?: number; limit: number },
) {
  getAccessibleRecord(context, viewer, otherUserId);
  const member = findMember(context, viewer.userId, otherUserId);
  const items = member ? listLatestMessages(context, member, limit, cursor) : [];
  const oldestSequence = items.at(-1)?.sequence ?? 1;
  const sourceEventId = findSourceEventId(viewer, otherUserId);
  return {
    items,
    nextCursor: oldestSequence > 1 ? String(oldestSequence) : null,
    sourceEvent: sourceEventId ? findEventSummary(context, sourceEventId) : undefined,
  };
}
