import { type DealbreakerProfile, passesDealbreakers } from '../../shared/dealbreakers';
import { listRestrictedFields } from '../../shared/redaction';
import type { ProfileRecord } from '../profiles/profile-records';

/** Unredacted. index counts the distinct profiles from 0. */
export type InternedDealbreakerProfile = { index: number; profile: DealbreakerProfile };

const profilesByJson = new Map<string, InternedDealbreakerProfile>();

/** Only a few hundred combinations exist, so the candidates share one object for each. */
export function internDealbreakerProfile(record: ProfileRecord): InternedDealbreakerProfile {
  const { gender, smoking, acceptedGenders, requiresNonSmoker } = record.fields;
  const restrictedFields = listRestrictedFields(record.privacy.fieldVisibility);
  const profile = { gender, smoking, acceptedGenders, requiresNonSmoker, restrictedFields };
  const json = JSON.stringify(profile);
  const internedProfile = profilesByJson.get(json) ?? { index: profilesByJson.size, profile };
  profilesByJson.set(json, internedProfile);
  return internedProfile;
}

/** Returns passesDealbreakers for the viewer, memoized by combination. */
export function createDealbreakerFilter(viewer: ProfileRecord) {
  const viewerProfile = internDealbreakerProfile(viewer).profile;
  const resultsByIndex = new Array<boolean | undefined>(profilesByJson.size);
  return ({ index, profile }: InternedDealbreakerProfile): boolean =>
    (resultsByIndex[index] ??= passesDealbreakers(viewerProfile, profile));
}
