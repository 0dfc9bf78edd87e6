import type { CandidatePair } from './candidate-pairs';

function sumValues(pairs: CandidatePair[]): number {
  return pairs.reduce((total, pair) => total + pair.value, 0);
}

/** Divides pairs into rounds by the circle method, the round of highest value first. */
export function createRoundRobin(pairs: CandidatePair[], attendeeCount: number): CandidatePair[][] {
  const roundCount = attendeeCount % 2 === 0 ? attendeeCount - 1 : attendeeCount;
  const rounds = Array.from({ length: roundCount }, (): CandidatePair[] => []);
  for (const pair of pairs) {
    // The last attendee of an even count meets whoever the others' rotation leaves unpaired.
    const secondIndex = pair.secondIndex === roundCount ? pair.firstIndex : pair.secondIndex;
    rounds[(pair.firstIndex + secondIndex) % roundCount]?.push(pair);
  }
  return rounds
    .filter((round) => round.length > 0)
    .sort((first, second) => sumValues(second) - sumValues(first));
}
