import findMaximumWeightMatching from 'edmonds-blossom-fixed';

import { calculateCompatibilityScore } from '../../shared/compatibility-score';
import { findConflicts } from '../../shared/conflicts';
import { NUMBER_RANGES } from '../../shared/limits';
import type { VisibleProfileFields } from '../../shared/profile-fields';

export type PairingAttendee = {
  userId: string;
  /** The fields visible to everyone. */
  fields: VisibleProfileFields;
  /** Earlier partners, and the other user of each block in either direction. */
  excludedUserIds: Set<string>;
  pairedRoundCount: number;
  unpairedRoundCount: number;
};

type RoundPairs = { pairs: [string, string][]; unpairedUserIds: string[] };

// Each weight exceeds the largest possible total of the weights below it, so the matching
// optimizes them in strict order: priority, then conflicts, then score.
const MAX_PAIR_COUNT = NUMBER_RANGES.capacity.max / 2;
const MAX_SCORE = 100;
const CONFLICT_FREE_WEIGHT = MAX_PAIR_COUNT * MAX_SCORE + 1;
const PRIORITY_WEIGHT = MAX_PAIR_COUNT * (CONFLICT_FREE_WEIGHT + MAX_SCORE) + 1;

function canPair(first: PairingAttendee, second: PairingAttendee): boolean {
  return (
    first !== second &&
    !first.excludedUserIds.has(second.userId) &&
    !second.excludedUserIds.has(first.userId)
  );
}

/** Orders attendees by unpairedRoundCount. A late arrival, who has had no partner, wins a tie. */
function getPairingPriority({ pairedRoundCount, unpairedRoundCount }: PairingAttendee): number {
  return 2 * unpairedRoundCount + (pairedRoundCount === 0 ? 1 : 0);
}

function calculatePairWeight(first: PairingAttendee, second: PairingAttendee): number {
  const isConflictFree = findConflicts(first.fields, second.fields).length === 0;
  return (
    (getPairingPriority(first) + getPairingPriority(second)) * PRIORITY_WEIGHT +
    (isConflictFree ? CONFLICT_FREE_WEIGHT : 0) +
    calculateCompatibilityScore(first.fields, second.fields)
  );
}

export function hasPossiblePair(attendees: PairingAttendee[]): boolean {
  return attendees.some((first) => attendees.some((second) => canPair(first, second)));
}

/** Forms as many pairs as possible, choosing among those matchings by calculatePairWeight. */
export function createRoundPairs(attendees: PairingAttendee[]): RoundPairs {
  const edges: [number, number, number][] = [];
  for (const [firstIndex, first] of attendees.entries()) {
    for (const [secondIndex, second] of attendees.entries()) {
      if (firstIndex < secondIndex && canPair(first, second)) {
        edges.push([firstIndex, secondIndex, calculatePairWeight(first, second)]);
      }
    }
  }

  const partnerIndexes = findMaximumWeightMatching(edges, true);
  const roundPairs: RoundPairs = { pairs: [], unpairedUserIds: [] };
  for (const [index, { userId }] of attendees.entries()) {
    const partnerIndex = partnerIndexes[index] ?? -1;
    const partner = attendees[partnerIndex];
    if (!partner) roundPairs.unpairedUserIds.push(userId);
    else if (index < partnerIndex) roundPairs.pairs.push([userId, partner.userId]);
  }
  return roundPairs;
}
