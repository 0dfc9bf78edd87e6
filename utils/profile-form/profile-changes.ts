import type { OwnProfile, ProfileChanges, ProfileInput } from '@/types/api.generated';

/** Returns the fields of input that differ from savedProfile, as the body of PATCH /me/profile. */
export function getProfileChanges(
  savedProfile: OwnProfile,
  { searchArea: { lat, lng, neighborhoodLabel, radiusKm }, ...fields }: ProfileInput,
): ProfileChanges {
  const changedFields = Object.entries(fields).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(savedProfile[name as keyof OwnProfile]),
  );
  const savedArea = savedProfile.searchArea;
  const searchArea = {
    ...((lat !== savedArea.lat || lng !== savedArea.lng) && { lat, lng, neighborhoodLabel }),
    ...(neighborhoodLabel !== savedArea.neighborhoodLabel && { neighborhoodLabel }),
    ...(radiusKm !== savedArea.radiusKm && { radiusKm }),
  };
  return {
    ...Object.fromEntries(changedFields),
    ...(Object.keys(searchArea).length > 0 && { searchArea }),
  };
}

export function applyProfileChanges(profile: OwnProfile, changes: ProfileChanges): OwnProfile {
  const neighborhoodLabel =
    changes.searchArea?.neighborhoodLabel ?? profile.searchArea.neighborhoodLabel;
  const searchArea = { ...profile.searchArea, ...changes.searchArea, neighborhoodLabel };
  return { ...profile, ...changes, searchArea };
}
