import { isStrongMatch } from '../../shared/strong-match';
import type { AppContext } from '../app-context';
import { findProfileRecord, getOwnFields } from '../profiles/profile-records';
import {
  createProfileSummary,
  getVisibleFields,
  type ProfileSummary,
} from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';

// A smaller count could identify an attendee.
const MIN_VISIBLE_STRONG_MATCH_COUNT = 3;

type AttendeeSummary = { strongMatchCount: number | null; mutualAttendees: ProfileSummary[] };

function countStrongMatches(context: AppContext, viewer: Viewer, userIds: string[]): number {
  const candidatesByUserId = context.candidateIndex.getCandidatesByUserId();
  const viewerFields = getOwnFields(viewer);

  /** The index lacks paused profiles, and the fields that only mutual follows see. */
  function findVisibleFields(userId: string) {
    const candidate = candidatesByUserId.get(userId);
    if (candidate && !viewer.mutualIds.has(userId)) return candidate;
    const record = findProfileRecord(context, userId);
    return record && getVisibleFields(viewer, record);
  }

  return userIds
    .map(findVisibleFields)
    .filter((fields) => fields && isStrongMatch(viewerFields, fields)).length;
}

/** Blocks do not apply: a count that changed with a block would reveal who is attending. */
export function summarizeAttendees(
  context: AppContext,
  viewer: Viewer,
  admittedIds: string[],
): AttendeeSummary {
  const userIds = admittedIds.filter((userId) => userId !== viewer.userId);
  const strongMatchCount = countStrongMatches(context, viewer, userIds);
  return {
    strongMatchCount: strongMatchCount >= MIN_VISIBLE_STRONG_MATCH_COUNT ? strongMatchCount : null,
    mutualAttendees: userIds
      .filter((userId) => viewer.mutualIds.has(userId))
      .flatMap((userId) => findProfileRecord(context, userId) ?? [])
      .map((record) => createProfileSummary(viewer, record)),
  };
}
