import { ProfileFact } from '@/components/profiles/profile-fact';
import type { OwnProfile, Profile } from '@/types/api.generated';
import { formatRentWithBills } from '@/utils/profiles/format-housing';
import { formatBudget } from '@/utils/profiles/format-profile';

/** Shows a holder's rent or a seeker's budget. */
export function PriceFact({ profile }: { profile: Profile | OwnProfile }) {
  return profile.role === 'holder' ? (
    <ProfileFact label="Rent" value={formatRentWithBills(profile)} />
  ) : (
    <ProfileFact label="Budget" value={formatBudget(profile)} />
  );
}
