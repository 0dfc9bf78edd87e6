import { hasPetConflict } from './conflicts';
import type { ProfileFields } from './profile-fields';

const SCORE_WEIGHTS = {
  sleep: 15,
  cleanliness: 20,
  social: 10,
  guests: 10,
  noise: 10,
  smoking: 10,
  budget: 15,
  pets: 5,
  moveIn: 5,
} as const;

export type ScoreCategory = keyof typeof SCORE_WEIGHTS;
export const SCORE_CATEGORIES = Object.keys(SCORE_WEIGHTS) as ScoreCategory[];

export type CategoryScore = {
  category: ScoreCategory;
  weight: number;
  points: number;
  isPrivate: boolean;
};

/** A field that the viewer may not see is undefined. */
type Profile = Partial<ProfileFields>;
/** Undefined when either value is hidden, or when the budgets have different currencies. */
type Points = number | undefined;

const SCALE_SPAN = 4;
const MAX_HOUSING_POINTS = SCORE_WEIGHTS.budget + SCORE_WEIGHTS.pets + SCORE_WEIGHTS.moveIn;

function scoreScale(weight: number, first?: number, second?: number): Points {
  if (first === undefined || second === undefined) return undefined;
  return weight * (1 - Math.abs(first - second) / SCALE_SPAN);
}

/** Scores a three-step enum: full weight when equal, half when one step apart. */
function scoreSteps<Step>(weight: number, middleStep: Step, first?: Step, second?: Step): Points {
  if (first === undefined || second === undefined) return undefined;
  if (first === second) return weight;
  return first === middleStep || second === middleStep ? weight / 2 : 0;
}

function scoreBudget(first: Profile, second: Profile): Points {
  if (first.budgetMin === undefined || first.budgetMax === undefined) return undefined;
  if (second.budgetMin === undefined || second.budgetMax === undefined) return undefined;
  if (first.currency !== second.currency) return undefined;

  const overlapLength =
    Math.min(first.budgetMax, second.budgetMax) - Math.max(first.budgetMin, second.budgetMin);
  const smallerLength = Math.min(
    first.budgetMax - first.budgetMin,
    second.budgetMax - second.budgetMin,
  );
  if (overlapLength < 0) return 0;
  if (smallerLength === 0) return SCORE_WEIGHTS.budget;
  // Every other category yields an exact multiple of 0.5. Multiplying before dividing keeps this
  // one exact whenever the total ends in .5, so the total never rounds the wrong way.
  return (SCORE_WEIGHTS.budget * overlapLength) / smallerLength;
}

function scorePets(first: Profile, second: Profile): Points {
  if (first.hasPet === undefined || second.hasPet === undefined) return undefined;
  return hasPetConflict(first, second) ? 0 : SCORE_WEIGHTS.pets;
}

function scoreMoveIn(first: Profile, second: Profile): Points {
  if (first.moveInFrom === undefined || first.moveInTo === undefined) return undefined;
  if (second.moveInFrom === undefined || second.moveInTo === undefined) return undefined;
  const hasOverlap = first.moveInFrom <= second.moveInTo && second.moveInFrom <= first.moveInTo;
  return hasOverlap ? SCORE_WEIGHTS.moveIn : 0;
}

function scoreLifestyle(first: Profile, second: Profile) {
  return {
    sleep: scoreSteps(SCORE_WEIGHTS.sleep, 'normal', first.sleep, second.sleep),
    cleanliness: scoreScale(SCORE_WEIGHTS.cleanliness, first.cleanliness, second.cleanliness),
    social: scoreScale(SCORE_WEIGHTS.social, first.social, second.social),
    guests: scoreScale(SCORE_WEIGHTS.guests, first.guests, second.guests),
    noise: scoreScale(SCORE_WEIGHTS.noise, first.noise, second.noise),
    smoking: scoreSteps(SCORE_WEIGHTS.smoking, 'outside', first.smoking, second.smoking),
  };
}

function scoreHousing(first: Profile, second: Profile) {
  return {
    budget: scoreBudget(first, second),
    pets: scorePets(first, second),
    moveIn: scoreMoveIn(first, second),
  };
}

/** A private category earns half its weight. */
function getEarnedPoints(points: Points, weight: number): number {
  return points ?? weight / 2;
}

export function calculateScoreBreakdown(first: Profile, second: Profile): CategoryScore[] {
  const points = { ...scoreLifestyle(first, second), ...scoreHousing(first, second) };
  return SCORE_CATEGORIES.map((category) => ({
    category,
    weight: SCORE_WEIGHTS[category],
    points: getEarnedPoints(points[category], SCORE_WEIGHTS[category]),
    isPrivate: points[category] === undefined,
  }));
}

// The sums name each category, because Discover scores every nearby profile and a loop over keys
// is slower.
function sumLifestylePoints(first: Profile, second: Profile): number {
  const points = scoreLifestyle(first, second);
  return (
    getEarnedPoints(points.sleep, SCORE_WEIGHTS.sleep) +
    getEarnedPoints(points.cleanliness, SCORE_WEIGHTS.cleanliness) +
    getEarnedPoints(points.social, SCORE_WEIGHTS.social) +
    getEarnedPoints(points.guests, SCORE_WEIGHTS.guests) +
    getEarnedPoints(points.noise, SCORE_WEIGHTS.noise) +
    getEarnedPoints(points.smoking, SCORE_WEIGHTS.smoking)
  );
}

function sumHousingPoints(first: Profile, second: Profile): number {
  const points = scoreHousing(first, second);
  return (
    getEarnedPoints(points.budget, SCORE_WEIGHTS.budget) +
    getEarnedPoints(points.pets, SCORE_WEIGHTS.pets) +
    getEarnedPoints(points.moveIn, SCORE_WEIGHTS.moveIn)
  );
}

/** Returns an integer from 0 to 100. */
export function calculateCompatibilityScore(first: Profile, second: Profile): number {
  return Math.round(sumLifestylePoints(first, second) + sumHousingPoints(first, second));
}

/** Returns the score with full housing points, which is cheaper and never below the real score. */
export function calculateScoreUpperBound(first: Profile, second: Profile): number {
  return Math.round(sumLifestylePoints(first, second) + MAX_HOUSING_POINTS);
}

/**
 * True when, in one currency, the visible budget of other shares an amount with the viewer's, or
 * its visible rent is at most the viewer's maximum.
 */
export function hasBudgetOverlap(viewer: Profile, other: Profile): boolean {
  const { budgetMin = Infinity, budgetMax = -Infinity } = viewer;
  if (viewer.currency !== other.currency) return false;
  return (
    (other.roomRent ?? Infinity) <= budgetMax ||
    (budgetMin <= (other.budgetMax ?? -Infinity) && (other.budgetMin ?? Infinity) <= budgetMax)
  );
}
