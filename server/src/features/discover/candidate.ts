import type { VisibleProfileFields } from '../../shared/profile-fields';
import { normalizeSearchText } from '../../shared/text';
import type { ProfileRecord } from '../profiles/profile-records';
import { getMapArea } from '../profiles/profile-view';

/** What Discover and the map need to rank, filter and count one profile. */
export type Candidate = {
  userId: string;
  fields: VisibleProfileFields;
  radiusKm: number;
  /** Undefined for a user who is not on the map. */
  geohash5: string | undefined;
  searchText: string;
};

export function createCandidate(record: ProfileRecord, fields: VisibleProfileFields): Candidate {
  const mapArea = getMapArea(record);
  return {
    userId: record.userId,
    fields,
    radiusKm: record.searchArea.radiusKm,
    geohash5: mapArea?.geohash5,
    searchText: normalizeSearchText(
      [fields.firstName, fields.bio, mapArea?.neighborhoodLabel].join(' '),
    ),
  };
}
