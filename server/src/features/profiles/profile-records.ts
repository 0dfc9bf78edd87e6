import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { selectJsonRow } from '../../database/json-row';
import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import {
  neighborhoodLabels,
  privacySettings,
  profiles,
  searchAreas,
} from '../../database/schema/profiles';
import { ApiError } from '../../lib/api-error';
import type { Coordinates } from '../../shared/distance';
import type { OwnProfileFields, ProfileFields } from '../../shared/profile-fields';
import { markRestrictedFields } from '../../shared/redaction';
import { getRoomPhotoUrl } from '../../shared/room-photos';
import { IS_ACTIVE_USER } from '../accounts/users';
import { resolveNeighborhoodLabel } from '../neighborhoods/neighborhood-labels';
import { selectRoomPhotoIds } from './room-photo-records';

type DatabaseContext = { database: Database };

export type SearchArea = Coordinates & {
  radiusKm: number;
  geohash5: string;
  geohash6: string;
  neighborhoodLabel: string;
};

export type Privacy = Omit<typeof privacySettings.$inferSelect, 'userId'>;

/** Unredacted. Another user may receive it only through createProfileView. */
export type ProfileRecord = {
  userId: string;
  fields: ProfileFields;
  searchArea: SearchArea;
  privacy: Privacy;
};

const selectRecord = definePreparedQuery((database) =>
  database
    .select({
      userId: users.id,
      photoId: users.photoId,
      profile: selectJsonRow(profiles),
      searchArea: searchAreas,
      cellLabel: neighborhoodLabels,
      roomPhotoIds: selectRoomPhotoIds(users.id),
      privacy: privacySettings,
    })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .innerJoin(searchAreas, eq(searchAreas.userId, users.id))
    .innerJoin(privacySettings, eq(privacySettings.userId, users.id))
    .leftJoin(neighborhoodLabels, eq(neighborhoodLabels.geohash5, searchAreas.geohash5))
    .where(and(eq(users.id, sql.placeholder('userId')), IS_ACTIVE_USER)),
);

const selectProfileId = definePreparedQuery((database) =>
  database
    .select({ userId: profiles.userId })
    .from(profiles)
    .where(eq(profiles.userId, sql.placeholder('userId'))),
);

export function getPhotoUrl(photoId: string | null): string | null {
  return photoId === null ? null : `/photos/${photoId}`;
}

/** Returns undefined for a user who is unknown, deleted, banned or has no profile yet. */
export function findProfileRecord(
  { database }: DatabaseContext,
  userId: string,
): ProfileRecord | undefined {
  const row = selectRecord(database).get({ userId });
  if (!row) return undefined;

  const { photoId, profile, roomPhotoIds, cellLabel, privacy } = row;
  const { chosenLabel, ...searchArea } = row.searchArea;
  const neighborhoodLabel = resolveNeighborhoodLabel(searchArea.geohash5, cellLabel, chosenLabel);
  return {
    userId: row.userId,
    fields: {
      photoUrl: getPhotoUrl(photoId),
      roomPhotoUrls: roomPhotoIds.map(getRoomPhotoUrl),
      ...profile,
    },
    searchArea: { neighborhoodLabel, ...searchArea },
    privacy,
  };
}

/** Unredacted. For the viewer's side of a comparison, and both sides of passesDealbreakers. */
export function getOwnFields({ fields, privacy }: ProfileRecord): OwnProfileFields {
  return markRestrictedFields(fields, privacy.fieldVisibility);
}

export function hasProfile({ database }: DatabaseContext, userId: string): boolean {
  return selectProfileId(database).get({ userId }) !== undefined;
}

function createProfileRequiredError(): ApiError {
  return new ApiError(404, 'PROFILE_REQUIRED', 'Finish your profile first.');
}

export function assertHasProfile(context: DatabaseContext, userId: string): void {
  if (!hasProfile(context, userId)) throw createProfileRequiredError();
}

export function getProfileRecord(context: DatabaseContext, userId: string): ProfileRecord {
  const record = findProfileRecord(context, userId);
  if (!record) throw createProfileRequiredError();
  return record;
}
