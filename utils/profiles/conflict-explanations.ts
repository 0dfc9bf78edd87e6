import type { Conflict } from '@/server/src/shared/conflicts';
import type { ProfileFields, VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatBudget, formatRent } from '@/utils/profiles/format-profile';

/** Explains a conflict that findConflicts returned for viewer and profile. */
export function explainConflict(
  conflict: Conflict,
  viewer: ProfileFields,
  profile: VisibleProfileFields,
): string {
  const { firstName } = profile;
  switch (conflict) {
    case 'pets':
      return profile.hasPet && !viewer.acceptsPets
        ? `${firstName} has a pet, and you don’t accept pets.`
        : `You have a pet, and ${firstName} doesn’t accept pets.`;
    case 'smoking':
      return profile.smoking === 'yes'
        ? `${firstName} smokes, and you don’t.`
        : `You smoke, and ${firstName} doesn’t.`;
    case 'rentAboveBudget':
      return profile.role === 'holder'
        ? `The room is ${formatRent(profile)}, and your budget is ${formatBudget(viewer)}.`
        : `Your room is ${formatRent(viewer)}, and ${firstName}’s budget is ${formatBudget(profile)}.`;
    case 'bothHaveRoom':
      return 'Each of you is looking for someone to move in.';
  }
}
