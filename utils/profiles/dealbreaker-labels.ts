import type { IconLabel, IconName } from '@/constants/icons';
import {
  type DealbreakerField,
  type Gender,
  GENDERS,
  type ProfileFields,
} from '@/server/src/shared/profile-fields';

export const GENDER_LABELS: Record<Gender, string> = {
  woman: 'Woman',
  man: 'Man',
  nonbinary: 'Non-binary',
};

const GENDER_GROUPS: Record<Gender, IconLabel> = {
  woman: { label: 'Women', icon: 'female' },
  man: { label: 'Men', icon: 'male' },
  nonbinary: { label: 'Non-binary people', icon: 'people' },
};

export const MISSING_GENDER_NOTICE =
  'Without a gender, you’re hidden from people who chose which genders they’d live with.';

export const RESTRICTED_FIELD_NOTICES: Record<DealbreakerField, string> = {
  gender:
    'Not everyone can see your gender, so you’re hidden from people who chose which genders they’d live with.',
  smoking:
    'Not everyone can see whether you smoke, so you’re hidden from people who chose “No smokers”.',
};

export const NO_SMOKING_ICON: IconName = 'logo-no-smoking';

export type Requirements = Partial<Pick<ProfileFields, 'acceptedGenders' | 'requiresNonSmoker'>>;

export function getGenderGroupLabel(gender: Gender): string {
  return GENDER_GROUPS[gender].label;
}

function describeAcceptedGenders(acceptedGenders: Gender[]): IconLabel | undefined {
  const [first, second, third] = GENDERS.filter((gender) => acceptedGenders.includes(gender)).map(
    (gender) => GENDER_GROUPS[gender],
  );
  if (!first) return undefined;
  if (!second) return { label: `${first.label} only`, icon: first.icon };
  const label = third ? 'Any stated gender' : `${first.label} or ${second.label.toLowerCase()}`;
  return { label, icon: 'people' };
}

/** "Women only" and "No smokers". */
export function listDealbreakerLabels({
  acceptedGenders = [],
  requiresNonSmoker,
}: Requirements): IconLabel[] {
  return [
    describeAcceptedGenders(acceptedGenders),
    requiresNonSmoker ? { label: 'No smokers', icon: NO_SMOKING_ICON } : undefined,
  ].filter((label) => label !== undefined);
}

export function summarizeDealbreakers(requirements: Requirements): string {
  const labels = listDealbreakerLabels(requirements).map(({ label }) => label);
  return labels.join(' · ') || 'Choose who you’d live with';
}
