import type { DealbreakerField, OwnProfileFields } from './profile-fields';

/** Unredacted, because a requirement acts even when it is not displayed. */
export type DealbreakerProfile = Partial<Pick<OwnProfileFields, DealbreakerField>> &
  Pick<OwnProfileFields, 'acceptedGenders' | 'requiresNonSmoker' | 'restrictedFields'>;

type Profile = Partial<DealbreakerProfile>;

// Each field has its own getter, because Discover tests every nearby profile and a computed key is
// slower.
function getPublicGender({ gender, restrictedFields }: Profile) {
  return restrictedFields?.includes('gender') ? undefined : gender;
}

function getPublicSmoking({ smoking, restrictedFields }: Profile) {
  return restrictedFields?.includes('smoking') ? undefined : smoking;
}

function acceptsGender({ acceptedGenders }: Profile, other: Profile): boolean {
  if (!acceptedGenders?.length) return true;
  const gender = getPublicGender(other);
  return !!gender && acceptedGenders.includes(gender);
}

function acceptsSmoking({ requiresNonSmoker }: Profile, other: Profile): boolean {
  return !requiresNonSmoker || getPublicSmoking(other) === 'no';
}

/** True when each profile meets the other's requirements. A missing or restricted value fails. */
export function passesDealbreakers(first: DealbreakerProfile, second: DealbreakerProfile): boolean {
  return (
    acceptsGender(first, second) &&
    acceptsSmoking(first, second) &&
    acceptsGender(second, first) &&
    acceptsSmoking(second, first)
  );
}

/**
 * Returns a field of other whose public value fails a requirement of owner. Either profile may be
 * redacted, so a result reveals nothing hidden, and implies that passesDealbreakers is false.
 */
export function findRejectedField(owner: Profile, other: Profile): DealbreakerField | undefined {
  if (!acceptsGender(owner, other) && getPublicGender(other)) return 'gender';
  if (!acceptsSmoking(owner, other) && getPublicSmoking(other)) return 'smoking';
  return undefined;
}
