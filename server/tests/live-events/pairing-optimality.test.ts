import findMaximumWeightMatching from 'edmonds-blossom-fixed';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRoundPairs } from '../../src/features/live-events/round-pairing';
import { calculateCompatibilityScore } from '../../src/shared/compatibility-score';
import { findConflicts } from '../../src/shared/conflicts';
import { profileFieldsArbitrary } from './pairing-arbitraries';

const MAX_VERTEX_COUNT = 10;
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500, unbiased: true };

/** Generates the edges of a graph as [firstVertex, secondVertex], in ascending order. */
const edgesArbitrary = fc.integer({ min: 2, max: MAX_VERTEX_COUNT }).chain((vertexCount) => {
  const vertices = [...Array(vertexCount).keys()];
  return fc.subarray(
    vertices.flatMap((first) => vertices.slice(first + 1).map((second) => [first, second])),
  );
});

/** Enumerates every set of edges without a shared vertex. */
function listMatchings(edges) {
  if (edges.length === 0) return [[]];
  const [edge, ...otherEdges] = edges;
  const isCovered = (vertex) => vertex === edge[0] || vertex === edge[1];
  const disjointEdges = otherEdges.filter(
    ([first, second]) => !isCovered(first) && !isCovered(second),
  );
  const matchingsWithEdge = listMatchings(disjointEdges).map((matching) => [edge, ...matching]);
  return [...matchingsWithEdge, ...listMatchings(otherEdges)];
}

/** Returns the total of each objective over the edges of matching. */
function calculateTotals(matching, objectives) {
  return objectives.map((getValue) => matching.reduce((total, edge) => total + getValue(edge), 0));
}

/** Returns the lexicographically greatest totals of any matching, by exhaustive search. */
function findOptimalTotals(edges, objectives) {
  return listMatchings(edges)
    .map((matching) => calculateTotals(matching, objectives))
    .reduce((bestTotals, totals) => {
      const index = totals.findIndex(
        (total, objectiveIndex) => total !== bestTotals[objectiveIndex],
      );
      return index !== -1 && totals[index] > bestTotals[index] ? totals : bestTotals;
    });
}

test.each([3, 100, 2 ** 40])(
  'findMaximumWeightMatching equals exhaustive search for weights up to %i',
  (maxWeight) => {
    const weightArbitrary = fc.integer({ min: 0, max: maxWeight });
    const graphArbitrary = edgesArbitrary.chain((edges) =>
      fc.tuple(...edges.map((edge) => weightArbitrary.map((weight) => [...edge, weight]))),
    );
    const objectives = [() => 1, ([, , weight]) => weight];

    fc.assert(
      fc.property(graphArbitrary, (edges) => {
        const mates = findMaximumWeightMatching(edges, true);

        const matching = edges.filter(
          ([first, second]) => mates[first] === second && mates[second] === first,
        );
        expect(calculateTotals(matching, objectives)).toEqual(findOptimalTotals(edges, objectives));
      }),
      PROPERTY_OPTIONS,
    );
  },
);

/** userId is the attendee's index. Two attendees exclude each other unless an edge joins them. */
function createAttendees(histories, edges) {
  const userIds = [...histories.keys()];
  const hasEdge = (first, second) =>
    edges.some((edge) => edge.includes(first) && edge.includes(second));
  return histories.map((history, userId) => ({
    ...history,
    userId,
    excludedUserIds: new Set(userIds.filter((otherId) => !hasEdge(userId, otherId))),
  }));
}

const PAIR_OBJECTIVES = [
  () => 1,
  (first, second) => first.unpairedRoundCount + second.unpairedRoundCount,
  (first, second) => Number(first.pairedRoundCount === 0) + Number(second.pairedRoundCount === 0),
  (first, second) => Number(findConflicts(first.fields, second.fields).length === 0),
  (first, second) => calculateCompatibilityScore(first.fields, second.fields),
];

test('createRoundPairs maximizes pair count, fairness, late arrivals, conflict-free pairs, then score', () => {
  const historiesArbitrary = fc.array(
    fc.record({
      fields: profileFieldsArbitrary,
      pairedRoundCount: fc.nat(2),
      unpairedRoundCount: fc.constantFrom(0, 0, 0, 1, 1, 29),
    }),
    { minLength: MAX_VERTEX_COUNT, maxLength: MAX_VERTEX_COUNT },
  );

  fc.assert(
    fc.property(historiesArbitrary, edgesArbitrary, (histories, edges) => {
      const attendees = createAttendees(histories, edges);
      const objectives = PAIR_OBJECTIVES.map(
        (getValue) => (edge) => getValue(attendees[edge[0]], attendees[edge[1]]),
      );

      const { pairs } = createRoundPairs(attendees);

      expect(edges).toEqual(expect.arrayContaining(pairs));
      expect(calculateTotals(pairs, objectives)).toEqual(findOptimalTotals(edges, objectives));
    }),
    PROPERTY_OPTIONS,
  );
});
