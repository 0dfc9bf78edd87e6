import { type Gender, GENDERS, type ProfileFields } from '../../src/shared/profile-fields';
import { MASCULINE_FIRST_NAMES, UNISEX_FIRST_NAMES } from './sample-texts';
import type { SeededRandom } from './seeded-random';

const STATED_GENDER_PROBABILITY = 0.9;
const NON_SMOKER_REQUIREMENT_PROBABILITY = 0.3;

const GENDER_REQUIREMENTS: Record<Gender, { probability: number; choices: Gender[][] }> = {
  woman: { probability: 0.35, choices: [['woman'], ['woman', 'nonbinary']] },
  man: { probability: 0.08, choices: [['man'], ['man', 'nonbinary']] },
  nonbinary: { probability: 0.25, choices: [['woman', 'nonbinary']] },
};

function generateGender(random: SeededRandom, firstName: string): Gender | null {
  if (!random.nextBoolean(STATED_GENDER_PROBABILITY)) return null;
  if (UNISEX_FIRST_NAMES.includes(firstName)) return random.pickItem(GENDERS);
  return MASCULINE_FIRST_NAMES.includes(firstName) ? 'man' : 'woman';
}

export function generateDealbreakers(
  random: SeededRandom,
  { firstName, smoking }: Pick<ProfileFields, 'firstName' | 'smoking'>,
) {
  const gender = generateGender(random, firstName);
  const requirement = gender && GENDER_REQUIREMENTS[gender];
  const hasRequirement = requirement && random.nextBoolean(requirement.probability);
  return {
    gender,
    acceptedGenders: hasRequirement ? random.pickItem(requirement.choices) : [],
    requiresNonSmoker: smoking === 'no' && random.nextBoolean(NON_SMOKER_REQUIREMENT_PROBABILITY),
  };
}
