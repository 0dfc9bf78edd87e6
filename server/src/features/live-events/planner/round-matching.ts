import findMaximumWeightMatching from 'edmonds-blossom-fixed';

import type { CandidatePair } from './candidate-pairs';

const PRICE_ITERATION_COUNT = 5;
const SHORTFALL_WEIGHT = 20;
const MAX_SHORTFALL = 50_000;
// Exceeds the range of the other weights' total over 30 pairs, so priority is a constraint.
const PRIORITY_WEIGHT = 2 ** 26;

/**
 * Estimates the dual prices of the b-matching in which each attendee gets roundCount partners, by
 * coordinate descent. An attendee's price settles where roundCount of their pairs have a value
 * above the two attendees' prices. Those are the pairs that the remaining rounds should hold.
 */
function estimatePrices(pairs: CandidatePair[], attendeeCount: number, roundCount: number) {
  const prices = new Float64Array(attendeeCount);
  const partnerLists = Array.from(prices, (): { index: number; value: number }[] => []);
  for (const { firstIndex, secondIndex, value } of pairs) {
    partnerLists[firstIndex]?.push({ index: secondIndex, value });
    partnerLists[secondIndex]?.push({ index: firstIndex, value });
  }

  for (let iteration = 0; iteration < PRICE_ITERATION_COUNT; iteration++) {
    for (const [attendeeIndex, partners] of partnerLists.entries()) {
      const netValues = new Float64Array(
        partners.map(({ index, value }) => value - (prices[index] ?? 0)),
      ).sort();
      const lowestSelected = netValues.at(-roundCount) ?? netValues[0] ?? 0;
      const highestUnselected = netValues.at(-roundCount - 1) ?? lowestSelected;
      prices[attendeeIndex] = Math.round((lowestSelected + highestUnselected) / 2);
    }
  }
  return prices;
}

/**
 * Selects the first of roundCount rounds. It forms as many pairs as possible, and pairs the
 * attendees of highest priority. It then avoids pairs whose value falls short of their prices,
 * and puts those of highest value first.
 */
export function matchRound(
  pairs: CandidatePair[],
  priorities: number[],
  roundCount: number,
): CandidatePair[] {
  const prices = estimatePrices(pairs, priorities.length, roundCount);
  const minPriority = Math.min(...priorities);
  const partnerIndexes = findMaximumWeightMatching(
    pairs.map(({ firstIndex, secondIndex, value }) => {
      const priority =
        (priorities[firstIndex] ?? 0) + (priorities[secondIndex] ?? 0) - 2 * minPriority;
      const price = (prices[firstIndex] ?? 0) + (prices[secondIndex] ?? 0);
      const shortfall = Math.min(Math.max(price - value, 0), MAX_SHORTFALL);
      const weight =
        priority * PRIORITY_WEIGHT + (MAX_SHORTFALL - shortfall) * SHORTFALL_WEIGHT + value;
      return [firstIndex, secondIndex, weight];
    }),
    true,
  );
  return pairs.filter((pair) => partnerIndexes[pair.firstIndex] === pair.secondIndex);
}
