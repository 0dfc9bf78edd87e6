const FULL = [1, 1];
const HALF = [1, 2];
const NONE = [0, 1];

function scoreScale(first, second) {
  return second === undefined ? HALF : [4 - Math.abs(first - second), 4];
}

function scoreSteps(steps, first, second) {
  if (second === undefined) return HALF;
  return [2 - Math.abs(steps.indexOf(first) - steps.indexOf(second)), 2];
}

function scoreBudget(viewer, other) {
  if (other.budgetMin === undefined || viewer.currency !== other.currency) return HALF;
  const lowerBound = Math.max(viewer.budgetMin, other.budgetMin);
  const upperBound = Math.min(viewer.budgetMax, other.budgetMax);
  if (lowerBound > upperBound) return NONE;
  const smallerLength = Math.min(
    viewer.budgetMax - viewer.budgetMin,
    other.budgetMax - other.budgetMin,
  );
  return smallerLength === 0 ? FULL : [upperBound - lowerBound, smallerLength];
}

function scorePets(viewer, other) {
  if (other.hasPet === undefined) return HALF;
  return (viewer.hasPet && !other.acceptsPets) || (other.hasPet && !viewer.acceptsPets)
    ? NONE
    : FULL;
}

function scoreMoveIn(viewer, other) {
  if (other.moveInFrom === undefined) return HALF;
  return viewer.moveInTo < other.moveInFrom || other.moveInTo < viewer.moveInFrom ? NONE : FULL;
}

/** The score in exact rational arithmetic, rounded half up. Only other may have hidden fields. */
export function calculateReferenceScore(viewer, other) {
  const weightedFractions = [
    [15, ...scoreSteps(['early', 'normal', 'late'], viewer.sleep, other.sleep)],
    [20, ...scoreScale(viewer.cleanliness, other.cleanliness)],
    [10, ...scoreScale(viewer.social, other.social)],
    [10, ...scoreScale(viewer.guests, other.guests)],
    [10, ...scoreScale(viewer.noise, other.noise)],
    [10, ...scoreSteps(['no', 'outside', 'yes'], viewer.smoking, other.smoking)],
    [15, ...scoreBudget(viewer, other)],
    [5, ...scorePets(viewer, other)],
    [5, ...scoreMoveIn(viewer, other)],
  ];
  let totalNumerator = 0n;
  let totalDenominator = 1n;
  for (const weightedFraction of weightedFractions) {
    const [weight, numerator, denominator] = weightedFraction.map(BigInt);
    totalNumerator = totalNumerator * denominator + weight * numerator * totalDenominator;
    totalDenominator *= denominator;
  }
  return Number((2n * totalNumerator + totalDenominator) / (2n * totalDenominator));
}
