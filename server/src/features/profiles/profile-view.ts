import { ApiError } from '../../lib/api-error';
import { getCellCenter } from '../../lib/geohash';
import {
  calculateDistanceKm,
  type Coordinates,
  type DistanceBand,
  getDistanceBand,
} from '../../shared/distance';
import type { VisibleProfileFields } from '../../shared/profile-fields';
import { redactProfile } from '../../shared/redaction';
import type { AppContext } from '../app-context';
import { type EventSummary, findNextSharedEvent } from '../events/event-summary';
import {
  type FollowState,
  getFollowState,
  type Relationships,
} from '../relationships/relationships';
import { findProfileRecord, type ProfileRecord } from './profile-records';
import { getPublicSearchStatus } from './search-status';
import type { Viewer } from './viewer';

export type ProfileView = VisibleProfileFields &
  FollowState & {
    userId: string;
    distanceBand: DistanceBand;
    searchStatus?: 'found';
    geohash5?: string;
    neighborhoodLabel?: string;
    contactText?: string;
    sharedEvent?: EventSummary;
  };

export function createProfileNotFoundError(): ApiError {
  return new ApiError(404, 'PROFILE_NOT_FOUND', 'This profile isn’t available.');
}

/** Throws the same 404 for a blocked, banned, deleted or unknown user. */
export function getAccessibleRecord(
  context: AppContext,
  viewer: Relationships,
  userId: string,
): ProfileRecord {
  const record = findProfileRecord(context, userId);
  if (!record || viewer.blockedIds.has(userId)) throw createProfileNotFoundError();
  return record;
}

export function getPublicFields({ fields, privacy }: ProfileRecord): VisibleProfileFields {
  return redactProfile(fields, privacy.fieldVisibility, 'everyone');
}

export function getVisibleFields(
  viewer: Relationships,
  record: ProfileRecord,
): VisibleProfileFields {
  const audience = viewer.mutualIds.has(record.userId) ? 'mutual' : 'everyone';
  return redactProfile(record.fields, record.privacy.fieldVisibility, audience);
}

/** Returns the geohash5 cell and its label, or undefined for a user who is not on the map. */
export function getMapArea({ searchArea, privacy }: ProfileRecord) {
  if (!privacy.showOnMap || privacy.isPaused) return undefined;
  return { geohash5: searchArea.geohash5, neighborhoodLabel: searchArea.neighborhoodLabel };
}

export function createProfileView(
  context: AppContext,
  viewer: Viewer,
  record: ProfileRecord,
  origin: Coordinates = viewer.searchArea,
): ProfileView {
  const followState = getFollowState(viewer, record.userId);
  const distanceKm = calculateDistanceKm(origin, getCellCenter(record.searchArea.geohash6));
  return {
    userId: record.userId,
    ...getVisibleFields(viewer, record),
    ...getMapArea(record),
    ...followState,
    distanceBand: getDistanceBand(distanceKm),
    searchStatus: getPublicSearchStatus(record),
    ...(followState.isMutual && {
      contactText: record.privacy.contactText,
      sharedEvent: findNextSharedEvent(context, viewer.userId, record.userId),
    }),
  };
}

export function getProfileView(
  context: AppContext,
  viewer: Viewer,
  userId: string,
  origin?: Coordinates,
): ProfileView {
  return createProfileView(context, viewer, getAccessibleRecord(context, viewer, userId), origin);
}

export type ProfileSummary = { userId: string; firstName: string; photoUrl?: string | null };

export function createProfileSummary(viewer: Relationships, record: ProfileRecord): ProfileSummary {
  const { firstName, photoUrl } = getVisibleFields(viewer, record);
  return { userId: record.userId, firstName, photoUrl };
}
