import { calculateCompatibilityScore } from '../../../shared/compatibility-score';
import { isViable } from '../../../shared/conflicts';
import { type DealbreakerProfile, passesDealbreakers } from '../../../shared/dealbreakers';
import type { VisibleProfileFields } from '../../../shared/profile-fields';

export type PairingHistory = {
  userId: string;
  partnerIds: Set<string>;
  /** The other user of each block, in either direction. */
  blockedIds: Set<string>;
  unpairedRoundCount: number;
};

/** The fields visible to everyone, and the attendee's requirements, displayed or not. */
export type PairingFields = VisibleProfileFields & DealbreakerProfile;
export type PairingAttendee = PairingHistory & { fields: PairingFields };

/** Two attendees who can still be paired, by index. */
export type CandidatePair = { firstIndex: number; secondIndex: number; value: number };

export const BEST_MATCH_COUNT = 3;

// These add to the score, which is 0 to 100. bench/pairing measures their effect.
const VIABLE_VALUE = 10_000;
/** Counts once for each attendee who has the other among their best matches. */
const BEST_MATCH_VALUE = 7000;
const NO_DEALBREAKER_VALUE = 1500;
const HOLDER_WITH_SEEKER_VALUE = 101;

function canPair(first: PairingHistory, { userId }: PairingHistory): boolean {
  return first.userId !== userId && !first.partnerIds.has(userId) && !first.blockedIds.has(userId);
}

export function hasPossiblePair(histories: PairingHistory[]): boolean {
  return histories.some((first) => histories.some((second) => canPair(first, second)));
}

/** Includes the pairs that have met, so that planning again keeps each attendee's best matches. */
function ratePairs(attendees: PairingAttendee[]) {
  return attendees.flatMap((first, firstIndex) =>
    attendees.flatMap((second, secondIndex) => {
      if (firstIndex >= secondIndex || first.blockedIds.has(second.userId)) return [];
      const score = calculateCompatibilityScore(first.fields, second.fields);
      const isPairViable = isViable(first.fields, second.fields);
      const value =
        (isPairViable ? VIABLE_VALUE : 0) +
        (passesDealbreakers(first.fields, second.fields) ? NO_DEALBREAKER_VALUE : 0) +
        (first.fields.role === second.fields.role ? 0 : HOLDER_WITH_SEEKER_VALUE) +
        score;
      const isCandidate = canPair(first, second);
      return { firstIndex, secondIndex, value, score, isViable: isPairViable, isCandidate };
    }),
  );
}

export function listCandidatePairs(attendees: PairingAttendee[]): CandidatePair[] {
  const pairs = ratePairs(attendees);
  const viablePairs = pairs
    .filter((pair) => pair.isViable)
    .sort((first, second) => second.score - first.score);
  for (const index of attendees.keys()) {
    const ownPairs = viablePairs.filter(
      (pair) => pair.firstIndex === index || pair.secondIndex === index,
    );
    for (const pair of ownPairs.slice(0, BEST_MATCH_COUNT)) pair.value += BEST_MATCH_VALUE;
  }
  return pairs.filter((pair) => pair.isCandidate);
}
