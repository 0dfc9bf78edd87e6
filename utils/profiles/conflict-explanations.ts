import { type Conflict, isRoomAvailableTooLate } from '@/server/src/shared/conflicts';
import { findRejectedField } from '@/server/src/shared/dealbreakers';
import type { ProfileFields, VisibleProfileFields } from '@/server/src/shared/profile-fields';
import {
  formatBudget,
  formatMoveInWindow,
  formatRent,
  formatRoomDate,
} from '@/utils/profiles/format-profile';
import { GENDER_PLURALS } from '@/utils/profiles/profile-labels';

/** "women" or "non-smokers", or undefined when other visibly fails no requirement of owner. */
function describeFailedRequirement(owner: VisibleProfileFields, other: VisibleProfileFields) {
  const field = findRejectedField(owner, other);
  if (field === 'smoking') return 'non-smokers';
  return field && owner.acceptedGenders?.map((gender) => GENDER_PLURALS[gender]).join(' or ');
}

function explainDealbreaker(viewer: ProfileFields, profile: VisibleProfileFields): string {
  const viewerRequirement = describeFailedRequirement(viewer, profile);
  return viewerRequirement
    ? `You’d only live with ${viewerRequirement}.`
    : `${profile.firstName} would only live with ${describeFailedRequirement(profile, viewer)}.`;
}

function explainMoveInMismatch(viewer: ProfileFields, profile: VisibleProfileFields): string {
  const viewerDates = `your dates are ${formatMoveInWindow(viewer)}`;
  const profileDates = `${profile.firstName}’s dates are ${formatMoveInWindow(profile)}`;
  if (isRoomAvailableTooLate(profile, viewer))
    return `The room is free from ${formatRoomDate(profile)}, and ${viewerDates}.`;
  if (isRoomAvailableTooLate(viewer, profile))
    return `Your room is free from ${formatRoomDate(viewer)}, and ${profileDates}.`;
  return `${profileDates}, and ${viewerDates}.`;
}

/** Explains a conflict that findConflicts returned for viewer and profile. */
export function explainConflict(
  conflict: Conflict,
  viewer: ProfileFields,
  profile: VisibleProfileFields,
): string {
  const { firstName } = profile;
  switch (conflict) {
    case 'dealbreaker':
      return explainDealbreaker(viewer, profile);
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
    case 'moveInMismatch':
      return explainMoveInMismatch(viewer, profile);
    case 'budgetMismatch':
      return `${firstName}’s budget is ${formatBudget(profile)}, and yours is ${formatBudget(viewer)}.`;
  }
}
