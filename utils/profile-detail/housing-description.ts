import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatBudget } from '@/utils/profiles/format-profile';
import { formatCalendarDay } from '@/utils/time/calendar-date';

function describePetPolicy({ acceptsPets }: VisibleProfileFields): string | undefined {
  if (acceptsPets === undefined) return undefined;
  return acceptsPets ? 'Pets allowed' : 'No pets';
}

/** "From Feb 1 · Pets allowed" for a holder, and "From Feb 1 · $800–1,200" for a seeker. */
export function describeHousing(profile: VisibleProfileFields): string {
  const isHolder = profile.role === 'holder';
  const startDate = isHolder ? profile.roomAvailable : profile.moveInFrom;
  const facts = [
    startDate && `From ${formatCalendarDay(startDate)}`,
    isHolder ? describePetPolicy(profile) : formatBudget(profile),
  ];
  return facts.filter(Boolean).join(' · ') || 'Details are private';
}
