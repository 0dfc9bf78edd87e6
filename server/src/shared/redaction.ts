import {
  DEALBREAKER_FIELDS,
  type DealbreakerField,
  type OwnProfileFields,
  type ProfileFields,
  type VisibleProfileFields,
} from './profile-fields';

export const VISIBILITY_LEVELS = ['everyone', 'mutual', 'hidden'] as const;
export const VISIBILITY_KEYS = [
  'birthYear',
  'gender',
  'photo',
  'bio',
  'sleep',
  'cleanliness',
  'social',
  'smoking',
  'guests',
  'noise',
  'budget',
  'moveIn',
  'pets',
  'room',
] as const;

export type VisibilityLevel = (typeof VISIBILITY_LEVELS)[number];
export type VisibilityKey = (typeof VISIBILITY_KEYS)[number];
/** A missing key means 'everyone'. */
export type FieldVisibility = Partial<Record<VisibilityKey, VisibilityLevel>>;
export type Audience = 'everyone' | 'mutual';

export function listRestrictedFields(fieldVisibility: FieldVisibility): DealbreakerField[] {
  return DEALBREAKER_FIELDS.filter(
    (field) => (fieldVisibility[field] ?? 'everyone') !== 'everyone',
  );
}

export function markRestrictedFields(
  profile: ProfileFields,
  fieldVisibility: FieldVisibility,
): OwnProfileFields {
  return { restrictedFields: listRestrictedFields(fieldVisibility), ...profile };
}

export function redactProfile(
  profile: ProfileFields,
  fieldVisibility: FieldVisibility,
  audience: Audience,
): VisibleProfileFields {
  function keepIfVisible<Value>(key: VisibilityKey, value: Value): Value | undefined {
    const level = fieldVisibility[key] ?? 'everyone';
    return level === 'everyone' || level === audience ? value : undefined;
  }

  const roomRent = keepIfVisible('room', profile.roomRent);
  const restrictedFields = DEALBREAKER_FIELDS.filter(
    (field) => audience === 'mutual' && fieldVisibility[field] === 'mutual',
  );
  return {
    firstName: profile.firstName,
    role: profile.role,
    birthYear: keepIfVisible('birthYear', profile.birthYear),
    gender: keepIfVisible('gender', profile.gender),
    acceptedGenders: keepIfVisible('gender', profile.acceptedGenders),
    photoUrl: keepIfVisible('photo', profile.photoUrl),
    bio: keepIfVisible('bio', profile.bio),
    sleep: keepIfVisible('sleep', profile.sleep),
    cleanliness: keepIfVisible('cleanliness', profile.cleanliness),
    social: keepIfVisible('social', profile.social),
    smoking: keepIfVisible('smoking', profile.smoking),
    requiresNonSmoker: keepIfVisible('smoking', profile.requiresNonSmoker),
    guests: keepIfVisible('guests', profile.guests),
    noise: keepIfVisible('noise', profile.noise),
    budgetMin: keepIfVisible('budget', profile.budgetMin),
    budgetMax: keepIfVisible('budget', profile.budgetMax),
    // currency is the unit of both the budget and roomRent, so either one reveals it.
    currency:
      typeof roomRent === 'number' ? profile.currency : keepIfVisible('budget', profile.currency),
    moveInFrom: keepIfVisible('moveIn', profile.moveInFrom),
    moveInTo: keepIfVisible('moveIn', profile.moveInTo),
    hasPet: keepIfVisible('pets', profile.hasPet),
    acceptsPets: keepIfVisible('pets', profile.acceptsPets),
    roomRent,
    roomAvailable: keepIfVisible('room', profile.roomAvailable),
    roomDescription: keepIfVisible('room', profile.roomDescription),
    roomBills: keepIfVisible('room', profile.roomBills),
    roomDeposit: keepIfVisible('room', profile.roomDeposit),
    roomMinStayMonths: keepIfVisible('room', profile.roomMinStayMonths),
    roomHousemateCount: keepIfVisible('room', profile.roomHousemateCount),
    isRoomFurnished: keepIfVisible('room', profile.isRoomFurnished),
    roomAreaLabel: keepIfVisible('room', profile.roomAreaLabel),
    roomPhotoUrls: keepIfVisible('room', profile.roomPhotoUrls),
    restrictedFields: restrictedFields.length > 0 ? restrictedFields : undefined,
  };
}
