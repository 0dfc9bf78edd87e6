import { eq } from 'drizzle-orm';

import { privacySettings, profiles } from '../../database/schema/profiles';
import { assertNoFieldErrors } from '../../lib/api-error';
import { formatTimestamp } from '../../lib/clock';
import { validatePublicTexts } from '../../lib/text-filter';
import { HOUR_MS } from '../../shared/durations';
import { EMPTY_ROOM, type OwnProfileFields } from '../../shared/profile-fields';
import { MISSING_ANSWER_MESSAGES } from '../../shared/profile-messages';
import { validateProfile } from '../../shared/profile-validation';
import type { AppContext } from '../app-context';
import { getOwnFields, getProfileRecord, hasProfile, type SearchArea } from './profile-records';
import { deleteRoomPhotoRecord, listRoomPhotos } from './room-photo-records';
import { saveSearchArea, type SearchAreaInput, validateRoomArea } from './search-area';
import { cancelAutoPause, getOwnSearchStatus, type OwnSearchStatus } from './search-status';

// No time zone has an earlier date than UTC−12, so every user's "today" is accepted.
const EARLIEST_UTC_OFFSET_MS = -12 * HOUR_MS;

/** A column with a default is optional. */
type ProfileValues = Omit<typeof profiles.$inferInsert, 'userId' | 'termsAcceptedAt'>;

export type ProfileInput = ProfileValues & {
  searchArea: SearchAreaInput;
  acceptsTerms?: boolean;
  showOnMap?: boolean;
};

type ProfileChanges = Partial<ProfileValues> & { searchArea?: Partial<SearchAreaInput> };
type OwnProfile = OwnProfileFields & OwnSearchStatus & { userId: string; searchArea: SearchArea };

export function getOwnProfile(context: AppContext, userId: string): OwnProfile {
  const record = getProfileRecord(context, userId);
  return {
    ...getOwnFields(record),
    ...getOwnSearchStatus(record),
    userId,
    searchArea: record.searchArea,
  };
}

export function getEarliestToday({ clock }: AppContext): string {
  return formatTimestamp(clock.now() + EARLIEST_UTC_OFFSET_MS).slice(0, 10);
}

function clearSeekerRoom(fields: ProfileValues): ProfileValues {
  return fields.role === 'holder' ? fields : { ...fields, ...EMPTY_ROOM };
}

function createProfile(context: AppContext, userId: string, input: ProfileInput): void {
  const { database, clock } = context;
  const { searchArea, acceptsTerms, showOnMap, ...fields } = input;
  assertNoFieldErrors({
    ...validateProfile(fields, { today: getEarliestToday(context) }),
    ...validateRoomArea(context, fields, searchArea),
    ...validatePublicTexts(clearSeekerRoom(fields)),
    ...(!acceptsTerms && { acceptsTerms: MISSING_ANSWER_MESSAGES.acceptsTerms }),
  });

  database
    .insert(profiles)
    .values({ ...clearSeekerRoom(fields), userId, termsAcceptedAt: clock.now() })
    .run();
  saveSearchArea(context, userId, searchArea);
  database.insert(privacySettings).values({ userId, showOnMap }).onConflictDoNothing().run();
}

/** An omitted field keeps its value. The rules are checked on the profile that would result. */
export function updateProfile(context: AppContext, userId: string, changes: ProfileChanges): void {
  const { searchArea, ...changedFields } = changes;
  const record = getProfileRecord(context, userId);
  const fields = { ...record.fields, ...changedFields };
  const changedArea = { ...record.searchArea, neighborhoodLabel: undefined, ...searchArea };
  assertNoFieldErrors({
    ...validateProfile(fields, { today: getEarliestToday(context), savedProfile: record.fields }),
    ...validateRoomArea(context, fields, changedArea, record.fields.roomAreaLabel),
    ...validatePublicTexts(clearSeekerRoom(fields), record.fields),
  });

  context.database
    .update(profiles)
    .set(clearSeekerRoom(fields))
    .where(eq(profiles.userId, userId))
    .run();
  if (fields.moveInTo !== record.fields.moveInTo) cancelAutoPause(context, record);
  if (searchArea) saveSearchArea(context, userId, changedArea, record.searchArea);
  if (fields.role === 'seeker') {
    for (const photo of listRoomPhotos(context, userId)) deleteRoomPhotoRecord(context, photo);
  }
}

export function saveProfile(context: AppContext, userId: string, input: ProfileInput): void {
  if (hasProfile(context, userId)) updateProfile(context, userId, input);
  else createProfile(context, userId, input);
}
