import { privacySettings, profiles, searchAreas } from '../../database/schema/profiles';
import { assertNoFieldErrors } from '../../lib/api-error';
import { formatTimestamp } from '../../lib/clock';
import { encodeGeohash } from '../../lib/geohash';
import type { Coordinates } from '../../shared/distance';
import { HOUR_MS } from '../../shared/durations';
import type { ProfileFields } from '../../shared/profile-fields';
import { MISSING_ANSWER_MESSAGES } from '../../shared/profile-messages';
import { validateProfile } from '../../shared/profile-validation';
import type { AppContext } from '../app-context';
import { storeNeighborhoodLabel } from '../neighborhoods/neighborhood-labels';
import { findProfileRecord, getProfileRecord, type SearchArea } from './profile-records';

// No time zone has an earlier date than UTC−12, so every user's "today" is accepted.
const EARLIEST_UTC_OFFSET_MS = -12 * HOUR_MS;

export type ProfileInput = Omit<ProfileFields, 'photoUrl'> & {
  searchArea: Coordinates & { radiusKm: number };
  acceptsTerms?: boolean;
  showOnMap?: boolean;
};

type OwnProfile = ProfileFields & { userId: string; searchArea: SearchArea };

export function getOwnProfile(context: AppContext, userId: string): OwnProfile {
  const { fields, searchArea } = getProfileRecord(context, userId);
  return { ...fields, userId, searchArea };
}

export function saveProfile(context: AppContext, userId: string, input: ProfileInput): void {
  const { database, clock } = context;
  const { searchArea, acceptsTerms, showOnMap, ...fields } = input;
  const savedProfile = findProfileRecord(context, userId)?.fields;

  const today = formatTimestamp(clock.now() + EARLIEST_UTC_OFFSET_MS).slice(0, 10);
  const fieldErrors = validateProfile(fields, { today, savedProfile });
  if (!savedProfile && !acceptsTerms)
    fieldErrors.acceptsTerms = MISSING_ANSWER_MESSAGES.acceptsTerms;
  assertNoFieldErrors(fieldErrors);

  const profileRow =
    fields.role === 'holder' ? fields : { ...fields, roomRent: null, roomAvailable: null };
  const searchAreaRow = {
    ...searchArea,
    geohash5: encodeGeohash(searchArea, 5),
    geohash6: encodeGeohash(searchArea, 6),
  };
  storeNeighborhoodLabel(context, searchAreaRow.geohash5);

  database
    .insert(profiles)
    .values({ ...profileRow, userId, termsAcceptedAt: clock.now() })
    .onConflictDoUpdate({ target: profiles.userId, set: profileRow })
    .run();
  database
    .insert(searchAreas)
    .values({ ...searchAreaRow, userId })
    .onConflictDoUpdate({ target: searchAreas.userId, set: searchAreaRow })
    .run();
  database.insert(privacySettings).values({ userId, showOnMap }).onConflictDoNothing().run();
}
