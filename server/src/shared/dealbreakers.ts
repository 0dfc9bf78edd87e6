import { DEALBREAKER_FIELDS, type DealbreakerField, type OwnProfileFields } from './profile-fields';

/** Unredacted, because a requirement acts even when it is not displayed. */
export type DealbreakerProfile = Partial<Pick<OwnProfileFields, DealbreakerField>> &
  Pick<OwnProfileFields, 'acceptedGenders' | 'requiresNonSmoker' | 'restrictedFields'>;

type Profile = Partial<DealbreakerProfile>;

/** Returns undefined or null for a value that is missing or not visible to everyone. */
function getPublicValue<Field extends DealbreakerField>(profile: Profile, field: Field) {
  return profile.restrictedFields?.includes(field) ? undefined : profile[field];
}

function acceptsGender({ acceptedGenders }: Profile, other: Profile): boolean {
  if (!acceptedGenders?.length) return true;
  const gender = getPublicValue(other, 'gender');
  return !!gender && acceptedGenders.includes(gender);
}

function acceptsSmoking({ requiresNonSmoker }: Profile, other: Profile): boolean {
  return !requiresNonSmoker || getPublicValue(other, 'smoking') === 'no';
}

const REQUIREMENT_CHECKS = { gender: acceptsGender, smoking: acceptsSmoking };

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
  return DEALBREAKER_FIELDS.find(
    (field) => !REQUIREMENT_CHECKS[field](owner, other) && getPublicValue(other, field),
  );
}
