import { isDeepStrictEqual } from 'node:util';

import { SECOND_MS } from '../../shared/durations';
import { redactProfile } from '../../shared/redaction';
import type { AppContext } from '../app-context';
import { loadRelationships, type Relationships } from '../relationships/relationships';
import { findProfileRecord } from './profile-records';
import { getMapArea, getPublicFields } from './profile-view';
import { getPublicSearchStatus } from './search-status';

// Each update makes an app refetch, so one user's edits must not use up another's request limit.
const UPDATE_INTERVAL_MS = 2 * SECOND_MS;

/** Tells recipientIds to refetch the profile of userId. The message never holds the cause. */
export function sendProfileUpdate(
  { sockets, transactions }: AppContext,
  userId: string,
  recipientIds: string[],
): void {
  transactions.runAfterCommit(() => {
    for (const recipientId of recipientIds) {
      sockets.sendCoalesced(recipientId, { type: 'profileUpdated', userId }, UPDATE_INTERVAL_MS);
    }
  });
}

export function listConnectedIds({ following, followers }: Relationships): string[] {
  return [...new Set([...following.keys(), ...followers.keys()])];
}

function findAudienceViews(context: AppContext, userId: string) {
  const record = findProfileRecord(context, userId);
  if (!record) return undefined;
  const { fieldVisibility, contactText } = record.privacy;
  const mapArea = getMapArea(record);
  const searchStatus = getPublicSearchStatus(record);
  return {
    everyone: { mapArea, searchStatus, ...getPublicFields(record) },
    mutual: {
      mapArea,
      searchStatus,
      contactText,
      ...redactProfile(record.fields, fieldVisibility, 'mutual'),
    },
  };
}

/** Runs writeChange, and sends an update only to the connections whose view of userId it changed. */
export function publishProfileChange(
  context: AppContext,
  userId: string,
  writeChange: () => void,
): void {
  const previousViews = findAudienceViews(context, userId);
  writeChange();
  const views = findAudienceViews(context, userId);

  const relationships = loadRelationships(context, userId);
  const recipientIds = listConnectedIds(relationships).filter((recipientId) => {
    const audience = relationships.mutualIds.has(recipientId) ? 'mutual' : 'everyone';
    return !isDeepStrictEqual(previousViews?.[audience], views?.[audience]);
  });
  sendProfileUpdate(context, userId, recipientIds);
}
